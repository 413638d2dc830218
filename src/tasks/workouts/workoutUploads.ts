import {workoutRoutes} from '@chalkspot/core/workouts/contract';
import type {Exercise} from '@chalkspot/core/workouts/exerciseSchemas';
import type {WorkoutContent} from '@chalkspot/core/workouts/workoutSchemas';
import {hasStatusCode} from '../../api/errors';
import {createRouteQuery, invalidateRoutes} from '../../api/routeQueries';
import type {MemberSession} from '../memberSession';

const DERIVED_ROUTES = [
  workoutRoutes.listWorkouts,
  workoutRoutes.listTrendWorkouts,
  workoutRoutes.listExerciseSummaries,
  workoutRoutes.listExerciseResults,
  workoutRoutes.listExerciseProgress,
  workoutRoutes.listPrograms,
];

export const sendExercise = async (
  {api, queryClient, workouts}: MemberSession,
  {id, name, muscle, equipment}: Exercise,
): Promise<void> => {
  const exercise = await api.callRoute(workoutRoutes.putExercise, {
    params: {id},
    body: {name, muscle, equipment},
  });
  await workouts.receipts.addReceipt({
    upload: {kind: 'exercise', exercise},
    revision: null,
  });
  invalidateRoutes(queryClient, [workoutRoutes.listExercises]);
};

export const sendWorkout = async (
  {api, queryClient, workouts}: MemberSession,
  {id, ...body}: WorkoutContent,
): Promise<void> => {
  const params = {id};
  const workout = await api.callRoute(workoutRoutes.putWorkout, {params, body});
  await workouts.receipts.addReceipt({
    upload: {kind: 'workout', workout},
    revision: workout.revision,
  });
  queryClient.setQueryData(
    createRouteQuery(api, workoutRoutes.getWorkout, {params}).queryKey,
    workout,
  );
  invalidateRoutes(queryClient, DERIVED_ROUTES);
};

export const sendWorkoutDeletion = async (
  {api, queryClient, workouts}: MemberSession,
  workoutId: string,
): Promise<void> => {
  try {
    const {revision} = await api.callRoute(workoutRoutes.deleteWorkout, {
      params: {id: workoutId},
    });
    await workouts.receipts.addReceipt({
      upload: {kind: 'workoutDeletion', workoutId},
      revision,
    });
    invalidateRoutes(queryClient, DERIVED_ROUTES);
  } catch (error) {
    // A 404 means that the workout was deleted before its first upload.
    if (!hasStatusCode(error, 404)) {
      throw error;
    }
  }
};
