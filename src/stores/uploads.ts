import {exerciseSchema} from '@chalkspot/core/workouts/exerciseSchemas';
import {workoutContentSchema} from '@chalkspot/core/workouts/workoutSchemas';
import {z} from 'zod';

/** The writes that can wait for a connection. A new kind also needs a case in `getUploadKey` and in `sendUpload`. */
export const uploadSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('exercise'), exercise: exerciseSchema}),
  z.object({kind: z.literal('workout'), workout: workoutContentSchema}),
  z.object({kind: z.literal('workoutDeletion'), workoutId: z.string()}),
  z.object({kind: z.literal('stepGoal'), stepGoal: z.int()}),
]);

export type Upload = z.infer<typeof uploadSchema>;

export const getWorkoutUploadKey = (workoutId: string): string =>
  `workout:${workoutId}`;

/** Names the record that `upload` writes. A later upload replaces an earlier one with the same key. */
export const getUploadKey = (upload: Upload): string => {
  switch (upload.kind) {
    case 'exercise':
      return `exercise:${upload.exercise.id}`;
    case 'workout':
      return getWorkoutUploadKey(upload.workout.id);
    case 'workoutDeletion':
      return getWorkoutUploadKey(upload.workoutId);
    case 'stepGoal':
      return 'stepGoal';
  }
};
