import {z} from 'zod';
import {idSchema, nameSchema} from '../contract/schemas';

export const MUSCLES = [
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'quads',
  'hamstrings',
  'glutes',
  'calves',
  'core',
  'other',
] as const;

export const EQUIPMENT = [
  'barbell',
  'dumbbell',
  'kettlebell',
  'machine',
  'cable',
  'bodyweight',
  'other',
] as const;

export const exerciseInputSchema = z.object({
  name: nameSchema,
  muscle: z.enum(MUSCLES).default('other'),
  equipment: z.enum(EQUIPMENT).default('other'),
});

export const exerciseSchema = z.object({
  id: idSchema,
  name: z.string(),
  muscle: z.enum(MUSCLES),
  equipment: z.enum(EQUIPMENT),
  memberId: idSchema.nullable().describe('Set on a member’s own exercise.'),
});

const liftSchema = z.object({weightKg: z.number(), reps: z.int()});

const resultOriginSchema = z.object({
  workoutId: idSchema,
  startedAt: z.iso.datetime(),
  date: z.iso.date(),
});

export const datedLiftSchema = resultOriginSchema.extend(liftSchema.shape);

export const exerciseResultSchema = resultOriginSchema
  .extend({
    exerciseId: idSchema,
    note: z.string(),
    sets: z.array(liftSchema.extend({warmUp: z.boolean()})),
  })
  .describe('The done sets of one exercise in one workout.');

export const exerciseSummarySchema = z.object({
  exerciseId: idSchema,
  lastResult: exerciseResultSchema.nullable(),
  bestLifts: z
    .array(datedLiftSchema)
    .describe('The holder and the runner-up of each kind of record.'),
});

export const personalRecordSchema = z.object({
  memberId: idSchema,
  exerciseId: idSchema,
  best1RmKg: z
    .number()
    .nullable()
    .describe(
      'Rounded to 0.1 kg. Null without a weighted set of at most 12 reps.',
    ),
  achievedAt: z.iso
    .datetime()
    .describe(
      'Dates the best estimate, or else the heaviest weight, or else the best reps.',
    ),
  bestWeightKg: z.number().nullable(),
  bestWeightAt: z.iso.datetime().nullable(),
  bestReps: z.int().nullable().describe('The most reps at a weight of 0.'),
});

export type Muscle = (typeof MUSCLES)[number];
export type ExerciseInput = z.infer<typeof exerciseInputSchema>;
export type Exercise = z.infer<typeof exerciseSchema>;
/** The weight and reps of one set. */
export type Lift = z.infer<typeof liftSchema>;
export type ResultOrigin = z.infer<typeof resultOriginSchema>;
export type DatedLift = z.infer<typeof datedLiftSchema>;
export type ExerciseResult = z.infer<typeof exerciseResultSchema>;
export type ResultSet = ExerciseResult['sets'][number];
export type ExerciseSummary = z.infer<typeof exerciseSummarySchema>;
export type PersonalRecord = z.infer<typeof personalRecordSchema>;
