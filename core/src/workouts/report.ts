import type {Lift} from './exerciseSchemas';
import type {SummariesByExercise} from './overlay';
import {findNewRecords, findTopLift, type NewRecord} from './records';
import {buildOverview, listResults, type WorkoutOverview} from './results';
import type {WorkoutContent} from './workoutSchemas';

export interface ExerciseReport {
  exerciseId: string;
  setCount: number;
  topLift: Lift;
  previousTopLift?: Lift;
  newRecords: NewRecord[];
}

export interface WorkoutReport {
  overview: WorkoutOverview;
  exercises: ExerciseReport[];
}

/** Compares `workout` with the `summaries` from before it. Without them it claims no record. */
export const buildReport = (
  workout: WorkoutContent,
  summaries: SummariesByExercise | undefined,
): WorkoutReport => ({
  overview: buildOverview(workout),
  exercises: listResults(workout).flatMap(({exerciseId, sets}) => {
    const summary = summaries?.get(exerciseId);
    const topLift = findTopLift(sets);
    return topLift
      ? {
          exerciseId,
          setCount: sets.length,
          topLift,
          previousTopLift: findTopLift(summary?.lastResult?.sets ?? []),
          newRecords: summaries
            ? findNewRecords(summary?.bestLifts ?? [], sets)
            : [],
        }
      : [];
  }),
});
