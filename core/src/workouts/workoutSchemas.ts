import {z} from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../contract/schemas';
import {DAY_MS} from '../time';
import {hasUniqueIds} from './collections';
import {
  ENTRY_LIMIT_MESSAGE,
  MAX_ENTRIES_PER_WORKOUT,
  MAX_NOTE_LENGTH,
  MAX_SETS_PER_WORKOUT,
  MAX_TITLE_LENGTH,
  SET_LIMIT_MESSAGE,
} from './limits';
import {targetSchema} from './programSchemas';
import {repsSchema, weightSchema} from './setValues';

const MAX_SET_ORDER = 1_000_000;
/** No zone puts an instant this far from UTC midnight of its local date. */
const MAX_DATE_DISTANCE_MS = 2 * DAY_MS;

export const titleSchema = createTextSchema(MAX_TITLE_LENGTH);

export const revisionSchema = z
  .int()
  .describe(
    'A per-member counter that rises with each saved or deleted workout.',
  );

const setSchema = z.object({
  id: idSchema,
  exerciseId: idSchema,
  order: z.int().min(0).max(MAX_SET_ORDER),
  reps: repsSchema,
  weightKg: weightSchema,
  done: z.boolean(),
  warmUp: z.boolean().default(false),
  entryId: idSchema.nullable().default(null),
});

const entrySchema = z
  .object({
    id: idSchema,
    note: createTextSchema(MAX_NOTE_LENGTH).default(''),
    target: targetSchema.nullable().default(null),
  })
  .describe('One appearance of an exercise. Its sets refer to it by entryId.');

export const workoutInputSchema = z
  .object({
    startedAt: instantSchema,
    finishedAt: instantSchema,
    editedAt: instantSchema,
    sets: z
      .array(setSchema)
      .max(MAX_SETS_PER_WORKOUT, SET_LIMIT_MESSAGE)
      .refine(hasUniqueIds, 'Give each set its own id.'),
    entries: z
      .array(entrySchema)
      .max(MAX_ENTRIES_PER_WORKOUT, ENTRY_LIMIT_MESSAGE)
      .refine(hasUniqueIds, 'Give each entry its own id.')
      .default([]),
    title: titleSchema.default(''),
    programDayId: idSchema.nullable().default(null),
    date: dateSchema
      .optional()
      .describe(
        'The local date. By default it follows the offset of startedAt, or the gym’s zone for Z.',
      ),
  })
  .refine(
    ({startedAt, finishedAt}) =>
      Date.parse(startedAt) <= Date.parse(finishedAt),
    {
      path: ['finishedAt'],
      message: 'A workout can’t finish before it starts.',
    },
  )
  .refine(
    ({startedAt, date}) =>
      !date ||
      Math.abs(Date.parse(startedAt) - Date.parse(date)) < MAX_DATE_DISTANCE_MS,
    {path: ['date'], message: 'Use the date on which the workout started.'},
  );

/** What the phone writes. Its text is unchecked, so a workout that the server refuses stays readable. */
export const workoutContentSchema = z.object({
  id: idSchema,
  title: z.string(),
  programDayId: idSchema.nullable(),
  date: z.iso.date(),
  startedAt: z.iso.datetime(),
  finishedAt: z.iso.datetime(),
  editedAt: z.iso.datetime(),
  sets: z.array(setSchema),
  entries: z.array(entrySchema.extend({note: z.string()})),
});

export const workoutListItemSchema = workoutContentSchema
  .omit({sets: true, entries: true})
  .extend({
    memberId: idSchema,
    setCount: z.int(),
    volumeKg: z.number(),
    exerciseIds: z.array(idSchema),
  });

export const workoutSchema = workoutListItemSchema.extend({
  sets: z.array(setSchema.extend({sessionId: idSchema})),
  entries: workoutContentSchema.shape.entries,
  revision: revisionSchema,
});

export const trendWorkoutSchema = workoutListItemSchema.pick({
  id: true,
  date: true,
  volumeKg: true,
});

export type WorkoutSet = z.infer<typeof setSchema>;
export type WorkoutInput = z.infer<typeof workoutInputSchema>;
export type WorkoutContent = z.infer<typeof workoutContentSchema>;
export type WorkoutListItem = z.infer<typeof workoutListItemSchema>;
export type Workout = z.infer<typeof workoutSchema>;
export type TrendWorkout = z.infer<typeof trendWorkoutSchema>;
