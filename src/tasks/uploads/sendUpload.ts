import type {Upload} from '../../stores/uploads';
import {sendActivitySettings} from '../activity/activitySettings';
import type {MemberSession} from '../memberSession';
import {
  sendExercise,
  sendWorkout,
  sendWorkoutDeletion,
} from '../workouts/workoutUploads';

/** Sends `upload` and stores the answer where screens read it. Each sender must be safe to repeat. */
export const sendUpload = (
  session: MemberSession,
  upload: Upload,
): Promise<void> => {
  switch (upload.kind) {
    case 'exercise':
      return sendExercise(session, upload.exercise);
    case 'workout':
      return sendWorkout(session, upload.workout);
    case 'workoutDeletion':
      return sendWorkoutDeletion(session, upload.workoutId);
    case 'stepGoal':
      return sendActivitySettings(session, {stepGoal: upload.stepGoal});
  }
};
