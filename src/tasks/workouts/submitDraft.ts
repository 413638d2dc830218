import {buildWorkout} from '@chalkspot/core/workouts/draft';
import type {WorkoutContent} from '@chalkspot/core/workouts/workoutSchemas';
import {getServerNow} from '../../stores/networkStore';
import type {DraftStore} from '../../stores/workouts/draftStore';
import type {MemberSession} from '../memberSession';
import {submitUpload} from '../uploads/uploader';

/** Queues the draft as a workout, and only then clears it. Resolves to undefined, keeping the draft, if that failed. */
export const submitDraft = async (
  session: MemberSession,
  draftStore: DraftStore,
  finishTime: Date,
): Promise<WorkoutContent | undefined> => {
  const {draft} = draftStore.getState();
  if (!draft) {
    return undefined;
  }
  const workout = buildWorkout(
    draft,
    finishTime,
    getServerNow(session.network),
  );
  if (!(await submitUpload(session, {kind: 'workout', workout}))) {
    return undefined;
  }
  draftStore.setDraft(null);
  return workout;
};
