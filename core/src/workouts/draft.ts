import {z} from 'zod';
import {HOUR_MS} from '../time';
import type {Lift} from './exerciseSchemas';
import {
  ENTRY_LIMIT_MESSAGE,
  MAX_ENTRIES_PER_WORKOUT,
  MAX_SETS_PER_WORKOUT,
  SET_LIMIT_MESSAGE,
} from './limits';
import {targetSchema} from './programSchemas';
import {parseSetField, SET_FIELDS, type SetField} from './setValues';
import type {WorkoutContent} from './workoutSchemas';

const LATE_FINISH_THRESHOLD_MS = HOUR_MS;

/** `weight` and `reps` hold the text as typed, valid or not. */
const draftSetSchema = z.object({
  id: z.string(),
  weight: z.string(),
  reps: z.string(),
  warmUp: z.boolean(),
  doneAtMs: z.number().nullable(),
});

const draftEntrySchema = z.object({
  id: z.string(),
  exerciseId: z.string(),
  /** Stored here because a full disk evicts the cached exercises. */
  exerciseName: z.string().optional(),
  note: z.string(),
  target: targetSchema.nullable(),
  sets: z.array(draftSetSchema),
});

export const draftSchema = z.object({
  id: z.string(),
  title: z.string(),
  programDayId: z.string().nullable(),
  date: z.string(),
  startedAt: z.string(),
  /** Set only in a correction of a saved workout. */
  finishedAt: z.string().nullable(),
  /** The `editedAt` of the version that a correction started from. */
  baseEditedAt: z.string().nullable(),
  entries: z.array(draftEntrySchema),
  rest: z.object({exerciseId: z.string(), endsAtMs: z.number()}).nullable(),
  /** False until the member changes something. */
  isEdited: z.boolean(),
});

export type DraftSet = z.infer<typeof draftSetSchema>;
export type DraftEntry = z.infer<typeof draftEntrySchema>;
/** A workout that is being logged or corrected. */
export type Draft = z.infer<typeof draftSchema>;

type DraftLift = Lift & Pick<DraftSet, 'id'>;

export const isSetDone = (set: DraftSet): boolean => set.doneAtMs !== null;

export const listDraftSets = (draft: Draft): DraftSet[] =>
  draft.entries.flatMap(entry => entry.sets);

export const findInvalidField = (set: DraftSet): SetField | undefined =>
  SET_FIELDS.find(
    field => parseSetField(field, set[field]).value === undefined,
  );

const parseLift = (set: DraftSet): DraftLift | undefined => {
  const weightKg = parseSetField('weight', set.weight).value;
  const reps = parseSetField('reps', set.reps).value;
  return weightKg === undefined || reps === undefined
    ? undefined
    : {id: set.id, weightKg, reps};
};

/** Sets are immutable, and the totals and trophies read every done set on each edit. */
const liftCache = new WeakMap<DraftSet, DraftLift | undefined>();

export const listDoneLifts = (sets: readonly DraftSet[]): DraftLift[] =>
  sets.filter(isSetDone).flatMap(set => {
    if (!liftCache.has(set)) {
      liftCache.set(set, parseLift(set));
    }
    return liftCache.get(set) ?? [];
  });

/** Returns the message of the size limit that `draft` exceeds, if any. */
export const findLimitError = (draft: Draft): string | undefined => {
  if (draft.entries.length > MAX_ENTRIES_PER_WORKOUT) {
    return ENTRY_LIMIT_MESSAGE;
  }
  return listDraftSets(draft).length > MAX_SETS_PER_WORKOUT
    ? SET_LIMIT_MESSAGE
    : undefined;
};

/** Returns the time of the last tick when `now` is so much later that the member forgot to finish. */
export const findForgottenFinishTime = (
  draft: Draft,
  now: Date,
): Date | undefined => {
  const lastTickMs = Math.max(
    0,
    ...listDraftSets(draft).map(set => set.doneAtMs ?? 0),
  );
  return lastTickMs > 0 && now.getTime() - lastTickMs > LATE_FINISH_THRESHOLD_MS
    ? new Date(lastTickMs)
    : undefined;
};

/** Converts `draft` for upload, leaving out rows without valid numbers. `editedAt` is always after `baseEditedAt`. */
export const buildWorkout = (
  draft: Draft,
  finishTime: Date,
  now: Date,
): WorkoutContent => {
  const {id, title, programDayId, date, startedAt, baseEditedAt, entries} =
    draft;
  const minEditedAtMs = baseEditedAt ? Date.parse(baseEditedAt) + 1 : 0;
  const sets = entries.flatMap(entry =>
    entry.sets.flatMap(set => {
      const lift = parseLift(set);
      return lift
        ? {
            ...lift,
            exerciseId: entry.exerciseId,
            entryId: entry.id,
            warmUp: set.warmUp,
            done: isSetDone(set),
          }
        : [];
    }),
  );
  return {
    id,
    title,
    programDayId,
    date,
    startedAt,
    finishedAt: new Date(
      Math.max(finishTime.getTime(), Date.parse(startedAt)),
    ).toISOString(),
    editedAt: new Date(Math.max(now.getTime(), minEditedAtMs)).toISOString(),
    sets: sets.map((set, order) => ({...set, order})),
    entries: entries.map(entry => ({
      id: entry.id,
      note: entry.note.trim(),
      target: entry.target,
    })),
  };
};
