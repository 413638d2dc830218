import type {DraftSlot} from '../../routes';
import type {UploadQueue} from '../../stores/uploadQueue';
import {
  type DraftStore,
  openDraftStore,
} from '../../stores/workouts/draftStore';
import {
  getWorkoutChanges,
  listLocalUploads,
} from '../../stores/workouts/localChanges';
import {
  openReceiptStore,
  type ReceiptStore,
} from '../../stores/workouts/receiptStore';
import {openRestTimer, type RestTimer} from '../../stores/workouts/restTimer';
import type {SessionBase} from '../sessionBase';
import {listCachedReceipts} from './workoutCache';

export interface WorkoutStores {
  drafts: Record<DraftSlot, DraftStore>;
  restTimer: RestTimer;
  receipts: ReceiptStore;
}

/** Call it before any fetch, while the query cache holds only what was restored from storage. */
export const openWorkoutStores = async (
  session: SessionBase,
  uploadQueue: UploadQueue,
): Promise<WorkoutStores> => {
  const {records} = session;
  const active = await openDraftStore(records, 'workoutDraft');
  const correction = await openDraftStore(records, 'workoutCorrection');
  const receipts = await openReceiptStore(records);

  const {draft} = active.getState();
  const changes = getWorkoutChanges(
    listLocalUploads(receipts.items.getState(), uploadQueue.items.getState()),
  );
  if (draft && changes.has(draft.id)) {
    // The app was killed between queueing the workout and clearing its draft.
    active.setDraft(null);
  }
  await receipts.removeReceipts(
    listCachedReceipts(session, receipts.items.getState()),
  );
  return {
    drafts: {active, correction},
    receipts,
    restTimer: await openRestTimer(records, active),
  };
};
