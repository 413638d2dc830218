import {z} from 'zod';
import {idSchema, nameSchema} from '../contract/schemas';
import {hasUniqueIds} from './collections';
import {
  MAX_DAYS_PER_PROGRAM,
  MAX_EXERCISES_PER_DAY,
  MAX_TARGET_SETS,
} from './limits';
import {repsSchema, weightSchema} from './setValues';

export const targetSchema = z.object({
  sets: z.int().min(1).max(MAX_TARGET_SETS),
  reps: repsSchema,
  weightKg: weightSchema.nullable(),
});

const plannedExerciseSchema = targetSchema.extend({
  id: idSchema,
  exerciseId: idSchema,
});

const officeDaySchema = z.object({
  id: idSchema,
  title: nameSchema,
  exercises: z
    .array(
      plannedExerciseSchema.extend({
        weightKg: weightSchema.nullable().default(null),
      }),
    )
    .min(1)
    .max(MAX_EXERCISES_PER_DAY),
});

export const officeProgramSchema = z.object({
  memberId: idSchema,
  title: nameSchema,
  assignedBy: nameSchema,
  days: z
    .array(officeDaySchema)
    .min(1)
    .max(MAX_DAYS_PER_PROGRAM)
    .refine(hasUniqueIds, 'Give each day its own id.'),
});

const programDaySchema = z.object({
  id: idSchema,
  programId: idSchema,
  order: z.int(),
  title: z.string(),
  exercises: z.array(plannedExerciseSchema.extend({dayId: idSchema})),
});

const programWorkoutSchema = z.object({
  id: idSchema,
  programDayId: idSchema.nullable(),
  startedAt: z.iso.datetime(),
});

export const programSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  title: z.string(),
  assignedBy: z.string(),
  days: z.array(programDaySchema),
  round: z
    .int()
    .describe('Counts from 1. A round ends when every day is finished.'),
  roundWorkouts: z
    .array(programWorkoutSchema)
    .describe('The first workout of each day finished in this round.'),
  previousRoundWorkouts: z.array(programWorkoutSchema),
});

export type Target = z.infer<typeof targetSchema>;
export type OfficeProgram = z.infer<typeof officeProgramSchema>;
export type ProgramDay = z.infer<typeof programDaySchema>;
export type ProgramWorkout = z.infer<typeof programWorkoutSchema>;
export type Program = z.infer<typeof programSchema>;
