import type {Exercise} from '@chalkspot/core/workouts/exerciseSchemas';
import type {WorkoutChanges} from '@chalkspot/core/workouts/overlay';
import type {WorkoutContent} from '@chalkspot/core/workouts/workoutSchemas';
import type {QueueItem} from '../uploadQueue';
import type {Upload} from '../uploads';
import type {Receipt} from './receiptStore';

/** Returns the uploads that a response with `responseRevision` may lack, acknowledged ones first. */
export const listLocalUploads = (
  receipts: readonly Receipt[],
  queueItems: readonly QueueItem[],
  responseRevision = 0,
): Upload[] =>
  [
    ...receipts.filter(
      ({revision}) => revision === null || revision > responseRevision,
    ),
    ...queueItems,
  ].map(item => item.upload);

export const getWorkoutChanges = (
  uploads: readonly Upload[],
): WorkoutChanges => {
  const changes = new Map<string, WorkoutContent | null>();
  for (const upload of uploads) {
    if (upload.kind === 'workout') {
      changes.set(upload.workout.id, upload.workout);
    } else if (upload.kind === 'workoutDeletion') {
      changes.set(upload.workoutId, null);
    }
  }
  return changes;
};

export const listLocalExercises = (uploads: readonly Upload[]): Exercise[] =>
  uploads.flatMap(upload =>
    upload.kind === 'exercise' ? upload.exercise : [],
  );
