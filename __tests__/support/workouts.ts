import {workoutRoutes} from '@chalkspot/core/workouts/contract';
import {
  copyEntries,
  createBlankDraft,
} from '@chalkspot/core/workouts/draftCreation';
import {summarizeResults} from '@chalkspot/core/workouts/records';
import {listResults} from '@chalkspot/core/workouts/results';
import {fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {FakeHttpError} from '../../dev/fakes/fakeApi';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {buildWorkoutFixture} from '../../dev/fakes/fixtures/workouts';
import {buildTestWorkout} from '../../dev/harness/workouts';
import {
  advanceTime,
  renderApp,
  restartRuntime,
  startSignedInRuntime,
} from './app';

// The preset's TextInput lacks this method of the native one.
TextInput.prototype.setSelection = jest.fn();

/** Presses the control with the accessibility label or the text `name`. Role queries are too slow on a full logger. */
export const pressControl = async name => {
  fireEvent.press(
    screen.queryAllByLabelText(name).at(-1) ?? screen.getByText(name),
  );
  await advanceTime();
};

export const typeInField = async (label, text) => {
  while (!screen.queryByLabelText(label)) {
    await pressControl(new RegExp(`^${label}:`));
  }
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
};

export const listWeights = () =>
  screen
    .queryAllByLabelText(/ weight(:|$)/)
    .map(({props}) => props.value ?? props.accessibilityLabel.split(': ')[1]);

/** Returns services whose API reads hold `workouts`. */
export const createServicesWithHistory = workouts => {
  const services = createFakeServices();
  const results = workouts.flatMap(listResults);
  const setItems = (route, items) =>
    services.api.setResponder(route, () => ({
      items,
      nextCursor: null,
      revision: 0,
      earlierBestLifts: [],
    }));
  setItems(
    workoutRoutes.listWorkouts,
    workouts.map(workout => buildWorkoutFixture(workout)),
  );
  setItems(
    workoutRoutes.listTrendWorkouts,
    workouts.map(workout => buildWorkoutFixture(workout)),
  );
  setItems(workoutRoutes.listExerciseSummaries, summarizeResults(results));
  setItems(workoutRoutes.listExerciseResults, results);
  setItems(workoutRoutes.listExerciseProgress, results);
  services.api.setResponder(workoutRoutes.getWorkout, ({params}) =>
    buildWorkoutFixture(workouts.find(({id}) => id === params.id)),
  );
  return services;
};

export const refuseRoute = (services, route, ...errorArguments) =>
  services.api.setResponder(route, () => {
    throw new FakeHttpError(...errorArguments);
  });

export const buildDraft = sets => ({
  ...createBlankDraft(createUuid(), new Date()),
  entries: copyEntries(buildTestWorkout(sets), createUuid),
});

/** Renders the app with the logger open on unticked `sets`. */
export const renderLogger = async (sets, services = createFakeServices()) => {
  const started = await startSignedInRuntime(services);
  started.session.workouts.drafts.active.setDraft(buildDraft(sets));
  await renderApp(started.runtime);
  await pressControl('Resume Workout');
  return started;
};

export const restartApp = async ({session, services}) => {
  screen.unmount();
  session.close();
  await renderApp((await restartRuntime(services)).runtime);
};

export const listUploadedWorkouts = services =>
  services.api
    .listRequests(workoutRoutes.putWorkout)
    .map(({params, body}) => ({...params, ...body}));
