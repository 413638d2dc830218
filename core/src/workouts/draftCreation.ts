import {getLocalDate, HOUR_MS} from '../time';
import {
  type Draft,
  type DraftEntry,
  type DraftSet,
  isSetDone,
  listDraftSets,
} from './draft';
import type {ExerciseResult, ResultSet} from './exerciseSchemas';
import type {Target} from './programSchemas';
import {listEntries} from './results';
import type {WorkoutContent} from './workoutSchemas';

/** Keeps the largest program day within the set limit of a workout. */
const MAX_PREFILLED_WARM_UPS = 5;
const STALE_START_THRESHOLD_MS = 4 * HOUR_MS;

type CreateId = () => string;

export interface EntrySource {
  exerciseId: string;
  isBodyweight: boolean;
  target: Target | null;
  lastResult?: ExerciseResult | null;
}

const createDraftSet = (
  id: string,
  {weightKg, reps, warmUp = false}: Partial<ResultSet>,
): DraftSet => ({
  id,
  weight: String(weightKg ?? ''),
  reps: String(reps ?? ''),
  warmUp,
  doneAtMs: null,
});

const listPrefilledSets = ({
  isBodyweight,
  target,
  lastResult,
}: EntrySource): Partial<ResultSet>[] => {
  const defaultWeightKg = isBodyweight ? 0 : undefined;
  if (!target) {
    return lastResult?.sets ?? [{weightKg: defaultWeightKg}];
  }
  const lastSets = lastResult?.sets ?? [];
  const workingSets = lastSets.filter(set => !set.warmUp);
  return [
    ...lastSets.filter(set => set.warmUp).slice(0, MAX_PREFILLED_WARM_UPS),
    ...Array.from({length: target.sets}, (_value, index) => ({
      reps: target.reps,
      weightKg:
        target.weightKg ??
        (workingSets[index] ?? workingSets.at(-1))?.weightKg ??
        defaultWeightKg,
    })),
  ];
};

/** Prefills the sets from the target, or else from last time, and carries the note forward. */
export const createEntry = (
  source: EntrySource,
  createId: CreateId,
): DraftEntry => ({
  id: createId(),
  exerciseId: source.exerciseId,
  note: source.lastResult?.note ?? '',
  target: source.target,
  sets: listPrefilledSets(source).map(set => createDraftSet(createId(), set)),
});

export const createBlankDraft = (id: string, now: Date): Draft => ({
  id,
  title: '',
  programDayId: null,
  date: getLocalDate(now),
  startedAt: now.toISOString(),
  finishedAt: null,
  baseEditedAt: null,
  entries: [],
  rest: null,
  isEdited: false,
});

/** Moves the start to `now` when the workout was opened hours ago and has no done set. */
export const resetStaleStart = (draft: Draft, now: Date): Draft => {
  const isStale =
    draft.finishedAt === null &&
    now.getTime() - Date.parse(draft.startedAt) > STALE_START_THRESHOLD_MS &&
    !listDraftSets(draft).some(isSetDone);
  return isStale
    ? {...draft, date: getLocalDate(now), startedAt: now.toISOString()}
    : draft;
};

/** Returns the entries of `workout` with new ids, no targets and no ticks. */
export const copyEntries = (
  workout: WorkoutContent,
  createId: CreateId,
): DraftEntry[] =>
  listEntries(workout).map(entry => ({
    ...entry,
    id: createId(),
    target: null,
    sets: entry.sets.map(set => createDraftSet(createId(), set)),
  }));

export const createCorrectionDraft = (workout: WorkoutContent): Draft => ({
  ...createBlankDraft(workout.id, new Date(workout.startedAt)),
  title: workout.title,
  programDayId: workout.programDayId,
  date: workout.date,
  finishedAt: workout.finishedAt,
  baseEditedAt: workout.editedAt,
  entries: listEntries(workout).map(entry => ({
    ...entry,
    sets: entry.sets.map(set => ({
      ...createDraftSet(set.id, set),
      doneAtMs: set.done ? Date.parse(workout.finishedAt) : null,
    })),
  })),
});
