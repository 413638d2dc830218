import {groupItems} from './collections';
import type {ExerciseResult, ExerciseSummary} from './exerciseSchemas';
import {compareWorkouts, computeProgress} from './programs';
import type {Program} from './programSchemas';
import {
  compareOrigins,
  compareRanks,
  findBestLift,
  listDatedLifts,
  listRecords,
  selectBestLifts,
} from './records';
import {buildOverview, listResults, type WorkoutOverview} from './results';
import type {WorkoutContent} from './workoutSchemas';

/**
 * The phone's version of each workout that a server response may lack, by id;
 * null is a deletion. Each overlay is idempotent, because after a lost reply the
 * response already includes the change.
 */
export type WorkoutChanges = ReadonlyMap<string, WorkoutContent | null>;

export interface LocalSummary extends ExerciseSummary {
  /** True when a change lowered a record, so that only the server knows its successor. */
  isProvisional: boolean;
}

export type SummariesByExercise = ReadonlyMap<string, LocalSummary>;

const listChangedWorkouts = (changes: WorkoutChanges): WorkoutContent[] =>
  [...changes.values()].filter(workout => workout !== null);

/** Returns `workouts` with `changes` applied, in no particular order. */
export const overlayWorkouts = <Item extends {id: string}>(
  workouts: readonly Item[],
  changes: WorkoutChanges,
): (Item | WorkoutOverview)[] => [
  ...workouts.filter(workout => !changes.has(workout.id)),
  ...listChangedWorkouts(changes).map(buildOverview),
];

/** Returns the history with `changes` applied, newest first. */
export const overlayHistory = (
  workouts: readonly WorkoutOverview[],
  changes: WorkoutChanges,
): WorkoutOverview[] =>
  overlayWorkouts(workouts, changes).sort(compareWorkouts).reverse();

/** Returns the results of one exercise with `changes` applied, newest first. */
export const overlayResults = (
  exerciseId: string,
  results: readonly ExerciseResult[],
  changes: WorkoutChanges,
): ExerciseResult[] =>
  [
    ...results.filter(result => !changes.has(result.workoutId)),
    ...listChangedWorkouts(changes)
      .flatMap(listResults)
      .filter(result => result.exerciseId === exerciseId),
  ]
    .sort(compareOrigins)
    .reverse();

const overlaySummary = (
  summary: ExerciseSummary,
  changedResults: readonly ExerciseResult[],
  changes: WorkoutChanges,
): LocalSummary => {
  const {exerciseId, lastResult} = summary;
  const keptResults =
    lastResult && !changes.has(lastResult.workoutId) ? [lastResult] : [];
  const bestLifts = selectBestLifts([
    ...summary.bestLifts.filter(lift => !changes.has(lift.workoutId)),
    ...changedResults.flatMap(listDatedLifts),
  ]);
  return {
    exerciseId,
    bestLifts,
    lastResult:
      [...keptResults, ...changedResults].sort(compareOrigins).at(-1) ?? null,
    isProvisional: listRecords(summary.bestLifts).some(({kind, lift}) => {
      const localLift = findBestLift(kind, bestLifts);
      return !localLift || compareRanks(kind, localLift, lift) > 0;
    }),
  };
};

export const overlaySummaries = (
  summaries: readonly ExerciseSummary[],
  changes: WorkoutChanges,
): SummariesByExercise => {
  const resultsByExercise = groupItems(
    listChangedWorkouts(changes).flatMap(listResults),
    result => result.exerciseId,
  );
  const knownIds = new Set(summaries.map(summary => summary.exerciseId));
  const emptySummaries = [...resultsByExercise.keys()]
    .filter(exerciseId => !knownIds.has(exerciseId))
    .map(exerciseId => ({exerciseId, lastResult: null, bestLifts: []}));
  return new Map(
    [...summaries, ...emptySummaries].map(summary => [
      summary.exerciseId,
      overlaySummary(
        summary,
        resultsByExercise.get(summary.exerciseId) ?? [],
        changes,
      ),
    ]),
  );
};

/** Replays the last two rounds of `program` with `changes` applied. */
export const overlayProgram = (
  program: Program,
  changes: WorkoutChanges,
): Program => {
  const firstRound = Math.max(program.round - 1, 1);
  const knownWorkouts = [
    ...program.previousRoundWorkouts,
    ...program.roundWorkouts,
  ];
  const replayStart = (firstRound > 1 && knownWorkouts[0]?.startedAt) || '';
  const workouts = overlayWorkouts(knownWorkouts, changes).filter(
    workout => workout.startedAt >= replayStart,
  );
  return {...program, ...computeProgress(program.days, workouts, firstRound)};
};
