import WorkoutCorrection from '../screens/workouts/correction/WorkoutCorrection';
import WorkoutDetail from '../screens/workouts/history/WorkoutDetail';
import WorkoutLogger from '../screens/workouts/logger/WorkoutLogger';
import ExercisePicker from '../screens/workouts/picker/ExercisePicker';
import ProgramDetail from '../screens/workouts/programs/ProgramDetail';
import ExerciseProgress from '../screens/workouts/records/ExerciseProgress';
import WorkoutSummary from '../screens/workouts/summary/WorkoutSummary';
import Workouts from '../screens/workouts/Workouts';
import {CHART_SCREEN_OPTIONS, Stack} from './stack';

/** In each tab's stack. */
export const workoutScreens = (
  <>
    <Stack.Screen name="Workouts" component={Workouts} />
    <Stack.Screen name="Program" component={ProgramDetail} />
    <Stack.Screen name="WorkoutDetail" component={WorkoutDetail} />
    <Stack.Screen
      name="ExerciseProgress"
      component={ExerciseProgress}
      options={CHART_SCREEN_OPTIONS}
    />
  </>
);

/** In the root stack, covering the tab bar. */
export const loggerScreens = (
  <>
    <Stack.Screen
      name="WorkoutLogger"
      component={WorkoutLogger}
      options={{animation: 'slide_from_bottom'}}
    />
    <Stack.Screen name="WorkoutCorrection" component={WorkoutCorrection} />
    <Stack.Screen name="ExercisePicker" component={ExercisePicker} />
    <Stack.Screen name="WorkoutSummary" component={WorkoutSummary} />
  </>
);
