import type {DraftEntry} from '@chalkspot/core/workouts/draft';
import {createEntry} from '@chalkspot/core/workouts/draftCreation';
import type {Exercise} from '@chalkspot/core/workouts/exerciseSchemas';
import type {Target} from '@chalkspot/core/workouts/programSchemas';
import {v4 as createUuid} from 'uuid';
import {useExercises, useExerciseSummaries} from '../../queries/workouts';

/** Pass `exercise` when it was created after the last render. */
type EntryFactory = (
  exerciseId: string,
  target: Target | null,
  exercise?: Exercise,
) => DraftEntry;

/** Returns a function that builds a prefilled entry from the cached summaries. */
export const useEntryFactory = (): EntryFactory => {
  const {exercises} = useExercises();
  const {summaries} = useExerciseSummaries();
  return (exerciseId, target, exercise = exercises.get(exerciseId)) => ({
    exerciseName: exercise?.name,
    ...createEntry(
      {
        exerciseId,
        target,
        isBodyweight: exercise?.equipment === 'bodyweight',
        lastResult: summaries.get(exerciseId)?.lastResult,
      },
      createUuid,
    ),
  });
};
