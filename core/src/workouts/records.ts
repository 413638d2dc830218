import {compareText, groupItems} from './collections';
import type {
  DatedLift,
  ExerciseResult,
  ExerciseSummary,
  Lift,
  ResultOrigin,
} from './exerciseSchemas';

const MAX_ESTIMATE_REPS = 12;
/** The runner-up stands in while an edit of the holder is unsent. `list_best_results` in SQL selects as many. */
const RANKED_LIFT_COUNT = 2;

/** In order of prominence. */
const RECORD_KINDS = ['estimate', 'weight', 'reps'] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

export interface LiftRecord<L extends Lift = DatedLift> {
  kind: RecordKind;
  lift: L;
}

export interface NewRecord<L extends Lift = Lift> extends LiftRecord<L> {
  previousLift?: Lift;
}

/** Returns an integer, so that 45 kg × 12 ties with 52.5 kg × 6 exactly. It is 0 when `lift` does not qualify for `kind`. */
const getScore = (kind: RecordKind, {weightKg, reps}: Lift): number => {
  switch (kind) {
    case 'estimate':
      return reps <= MAX_ESTIMATE_REPS ? weightKg * 2 * (30 + reps) : 0;
    case 'weight':
      return weightKg * 2;
    case 'reps':
      return weightKg === 0 ? reps : 0;
  }
};

export const getBestScore = (
  kind: RecordKind,
  lifts: readonly Lift[],
): number =>
  lifts.reduce((score, lift) => Math.max(score, getScore(kind, lift)), 0);

/** Returns the record's display value: kilograms to one decimal, or reps. */
export const getRecordValue = ({kind, lift}: LiftRecord<Lift>): number => {
  if (kind === 'estimate') {
    return Math.round(getScore(kind, lift) / 6) / 10;
  }
  return kind === 'weight' ? lift.weightKg : lift.reps;
};

/** Returns the first of `lifts` with the highest qualifying score. */
export const findBestLift = <L extends Lift>(
  kind: RecordKind,
  lifts: readonly L[],
): L | undefined => {
  const bestScore = getBestScore(kind, lifts);
  return bestScore > 0
    ? lifts.find(lift => getScore(kind, lift) === bestScore)
    : undefined;
};

/** Returns the heaviest of `lifts`, and among equals the one with the most reps. */
export const findTopLift = <L extends Lift>(
  lifts: readonly L[],
): L | undefined =>
  [...lifts].sort(
    (left, right) => right.weightKg - left.weightKg || right.reps - left.reps,
  )[0];

/** Orders oldest first. */
export const compareOrigins = (
  left: ResultOrigin,
  right: ResultOrigin,
): number =>
  compareText(left.startedAt, right.startedAt) ||
  compareText(left.workoutId, right.workoutId);

/** Orders best first. Of two equal scores, the earlier lift holds the record. */
export const compareRanks = (
  kind: RecordKind,
  left: DatedLift,
  right: DatedLift,
): number =>
  getScore(kind, right) - getScore(kind, left) || compareOrigins(left, right);

export const listDatedLifts = ({
  workoutId,
  startedAt,
  date,
  sets,
}: ExerciseResult): DatedLift[] =>
  sets.map(({weightKg, reps}) => ({
    workoutId,
    startedAt,
    date,
    weightKg,
    reps,
  }));

/** Keeps, in the order performed, the best lift of each of the top-ranked workouts of each kind. */
export const selectBestLifts = (lifts: readonly DatedLift[]): DatedLift[] => {
  const liftsByWorkout = [
    ...groupItems(lifts, lift => lift.workoutId).values(),
  ];
  const bestLifts = RECORD_KINDS.flatMap(kind =>
    liftsByWorkout
      .flatMap(workoutLifts => findBestLift(kind, workoutLifts) ?? [])
      .sort((left, right) => compareRanks(kind, left, right))
      .slice(0, RANKED_LIFT_COUNT),
  );
  return lifts.filter(lift => bestLifts.includes(lift)).sort(compareOrigins);
};

export const summarizeResults = (
  results: readonly ExerciseResult[],
): ExerciseSummary[] =>
  [...groupItems(results, result => result.exerciseId)].map(
    ([exerciseId, exerciseResults]) => ({
      exerciseId,
      lastResult: exerciseResults.sort(compareOrigins).at(-1) ?? null,
      bestLifts: selectBestLifts(exerciseResults.flatMap(listDatedLifts)),
    }),
  );

/** Returns the records among `lifts`, which must be in the order performed. */
export const listRecords = <L extends Lift>(
  lifts: readonly L[],
): LiftRecord<L>[] =>
  RECORD_KINDS.flatMap(kind => {
    const lift = findBestLift(kind, lifts);
    return lift ? [{kind, lift}] : [];
  });

/** Returns the most prominent standing record that the workout `workoutId` set. */
export const findHeldRecord = (
  summary: ExerciseSummary | undefined,
  workoutId: string,
): LiftRecord | undefined =>
  listRecords(summary?.bestLifts ?? []).find(
    ({lift}) => lift.workoutId === workoutId,
  );

/** Returns the records among `lifts` that beat every one of `earlierLifts`. */
export const findNewRecords = <L extends Lift>(
  earlierLifts: readonly Lift[],
  lifts: readonly L[],
): NewRecord<L>[] =>
  listRecords(lifts)
    .filter(
      ({kind, lift}) => getScore(kind, lift) > getBestScore(kind, earlierLifts),
    )
    .map(record => ({
      ...record,
      previousLift: findBestLift(record.kind, earlierLifts),
    }));

/** Returns the workouts among one exercise's `results` that set a record at the time. */
export const findRecordWorkoutIds = (
  earlierLifts: readonly Lift[],
  results: readonly ExerciseResult[],
): Set<string> => {
  const workoutIds = new Set<string>();
  let bestLifts = earlierLifts;
  for (const {workoutId, sets} of [...results].sort(compareOrigins)) {
    if (findNewRecords(bestLifts, sets).length > 0) {
      workoutIds.add(workoutId);
      bestLifts = listRecords([...bestLifts, ...sets]).map(({lift}) => lift);
    }
  }
  return workoutIds;
};
