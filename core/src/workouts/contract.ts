import {z} from 'zod';
import {defineRoute} from '../contract/route';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../contract/schemas';
import {
  datedLiftSchema,
  exerciseInputSchema,
  exerciseResultSchema,
  exerciseSchema,
  exerciseSummarySchema,
  personalRecordSchema,
} from './exerciseSchemas';
import {officeProgramSchema, programSchema} from './programSchemas';
import {
  revisionSchema,
  trendWorkoutSchema,
  workoutInputSchema,
  workoutListItemSchema,
  workoutSchema,
} from './workoutSchemas';

/** A response with this field includes every change up to that revision. */
const revisionShape = {revision: revisionSchema};

export const workoutRoutes = {
  listExercises: defineRoute({
    method: 'GET',
    path: '/exercises',
    summary: 'The catalogue with the gym’s and the member’s own exercises',
    access: 'activeMember',
    response: createPageSchema(exerciseSchema),
  }),
  putExercise: defineRoute({
    method: 'PUT',
    path: '/exercises/:id',
    summary: 'Creates or updates a private exercise',
    access: 'activeMember',
    params: idParamsSchema,
    body: exerciseInputSchema,
    response: exerciseSchema,
  }),
  listExerciseResults: defineRoute({
    method: 'GET',
    path: '/exercises/:id/results',
    summary: 'One exercise’s sets by workout, newest first',
    access: 'activeMember',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(exerciseResultSchema).extend({
      ...revisionShape,
      earlierBestLifts: z
        .array(datedLiftSchema)
        .describe(
          'The records that stood before the oldest item of this page.',
        ),
    }),
  }),
  listExerciseProgress: defineRoute({
    method: 'GET',
    path: '/exercises/:id/progress',
    summary:
      'The best sets of each workout for a year, and of each month before',
    access: 'activeMember',
    params: idParamsSchema,
    response: createPageSchema(exerciseResultSchema).extend(revisionShape),
  }),
  listExerciseSummaries: defineRoute({
    method: 'GET',
    path: '/exercise-summaries',
    summary:
      'The last and the best sets of each exercise that the member has done',
    access: 'activeMember',
    response: createPageSchema(exerciseSummarySchema).extend(revisionShape),
  }),
  listRecords: defineRoute({
    method: 'GET',
    path: '/records',
    summary: 'The personal records of each exercise',
    access: 'activeMember',
    response: createPageSchema(personalRecordSchema),
  }),
  listPrograms: defineRoute({
    method: 'GET',
    path: '/programs',
    summary: 'The member’s programs with their progress, newest first',
    access: 'activeMember',
    response: createPageSchema(programSchema).extend(revisionShape),
  }),
  listWorkouts: defineRoute({
    method: 'GET',
    path: '/workouts',
    summary: 'The member’s workouts, newest first',
    access: 'activeMember',
    query: pageQuerySchema,
    response: createPageSchema(workoutListItemSchema).extend(revisionShape),
  }),
  listTrendWorkouts: defineRoute({
    method: 'GET',
    path: '/workouts/trend',
    summary: 'The date and volume of each workout of the recent weeks',
    access: 'activeMember',
    response: createPageSchema(trendWorkoutSchema).extend(revisionShape),
  }),
  exportWorkouts: defineRoute({
    method: 'GET',
    path: '/workouts/export',
    summary: 'Every set of every workout',
    access: 'activeMember',
    download: 'text/csv',
  }),
  getWorkout: defineRoute({
    method: 'GET',
    path: '/workouts/:id',
    summary: 'One workout with its sets',
    access: 'activeMember',
    params: idParamsSchema,
    response: workoutSchema,
  }),
  putWorkout: defineRoute({
    method: 'PUT',
    path: '/workouts/:id',
    summary: 'Saves a workout and returns the version with the latest editedAt',
    access: 'activeMember',
    params: idParamsSchema,
    body: workoutInputSchema,
    response: workoutSchema,
  }),
  deleteWorkout: defineRoute({
    method: 'DELETE',
    path: '/workouts/:id',
    summary: 'Deletes a workout permanently',
    access: 'activeMember',
    params: idParamsSchema,
    response: z.object(revisionShape),
  }),
};

export const workoutOfficeRoutes = {
  listExercises: defineRoute({
    ...workoutRoutes.listExercises,
    path: '/office/exercises',
    summary: 'The exercises that a program can use',
    access: 'office',
  }),
  putExercise: defineRoute({
    ...workoutRoutes.putExercise,
    path: '/office/exercises/:id',
    summary: 'Creates or updates an exercise for every member of the gym',
    access: 'office',
  }),
  putProgram: defineRoute({
    method: 'PUT',
    path: '/office/programs/:id',
    summary: 'Assigns a program to a member, or updates it',
    access: 'office',
    params: idParamsSchema,
    body: officeProgramSchema,
    response: programSchema,
  }),
  deleteProgram: defineRoute({
    method: 'DELETE',
    path: '/office/programs/:id',
    summary: 'Withdraws a program and keeps its workouts',
    access: 'office',
    params: idParamsSchema,
  }),
};
