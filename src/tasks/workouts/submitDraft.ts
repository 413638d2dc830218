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
  // On a full disk the submission waits for the network, and the member can edit meanwhile.
  const currentDraft = draftStore.getState().draft;
  if (currentDraft?.id !== draft.id) {
    return workout;
  }
  if (currentDraft !== draft) {
    return submitDraft(session, draftStore, finishTime);
  }
  draftStore.setDraft(null);
  return workout;
};
