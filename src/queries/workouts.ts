import {HOUR_MS} from '@chalkspot/core/time';
import {workoutRoutes} from '@chalkspot/core/workouts/contract';
import type {
  Exercise,
  ExerciseResult,
} from '@chalkspot/core/workouts/exerciseSchemas';
import {
  overlayHistory,
  overlayProgram,
  overlayResults,
  overlaySummaries,
  overlayWorkouts,
  type SummariesByExercise,
  type WorkoutChanges,
} from '@chalkspot/core/workouts/overlay';
import type {Program} from '@chalkspot/core/workouts/programSchemas';
import {findRecordWorkoutIds} from '@chalkspot/core/workouts/records';
import type {WorkoutOverview} from '@chalkspot/core/workouts/results';
import {
  listProgressPoints,
  type ProgressPoint,
} from '@chalkspot/core/workouts/trends';
import type {
  TrendWorkout,
  WorkoutContent,
} from '@chalkspot/core/workouts/workoutSchemas';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {hasStatusCode} from '../api/errors';
import {useSession} from '../contexts/SessionContext';
import type {QueueItem} from '../stores/uploadQueue';
import {getWorkoutUploadKey, type Upload} from '../stores/uploads';
import {
  getWorkoutChanges,
  listLocalExercises,
  listLocalUploads,
} from '../stores/workouts/localChanges';
import {
  type PagedRouteQueryResult,
  type RouteQueryResult,
  usePagedRouteQuery,
  useRouteQuery,
} from './routeHooks';

// Each hook returns the server's data with the phone's own changes laid over it.

type Routes = typeof workoutRoutes;

export type ExercisesById = ReadonlyMap<string, Exercise>;

const useLocalUploads = (responseRevision?: number): Upload[] => {
  const {workouts, uploadQueue} = useSession();
  const receipts = useStore(workouts.receipts.items);
  const queueItems = useStore(uploadQueue.items);
  return useMemo(
    () => listLocalUploads(receipts, queueItems, responseRevision),
    [receipts, queueItems, responseRevision],
  );
};

const useWorkoutChanges = (
  responseRevision: number | undefined,
): WorkoutChanges => {
  const uploads = useLocalUploads(responseRevision);
  return useMemo(() => getWorkoutChanges(uploads), [uploads]);
};

/** Returns the workout's unsent upload, or undefined when it is synced. */
export const useWorkoutQueueItem = (workoutId: string): QueueItem | undefined =>
  useStore(useSession().uploadQueue.items, items =>
    items.find(item => item.key === getWorkoutUploadKey(workoutId)),
  );

export const useExercises = (): {
  query: RouteQueryResult<Routes['listExercises']>;
  exercises: ExercisesById;
} => {
  const query = useRouteQuery(
    workoutRoutes.listExercises,
    {},
    {staleTime: HOUR_MS},
  );
  const uploads = useLocalUploads();
  const exercises = useMemo(
    () =>
      new Map(
        [...listLocalExercises(uploads), ...(query.data?.items ?? [])].map(
          exercise => [exercise.id, exercise],
        ),
      ),
    [query.data, uploads],
  );
  return {query, exercises};
};

export const useExerciseSummaries = (): {
  query: RouteQueryResult<Routes['listExerciseSummaries']>;
  summaries: SummariesByExercise;
} => {
  const query = useRouteQuery(workoutRoutes.listExerciseSummaries, {});
  const changes = useWorkoutChanges(query.data?.revision);
  const summaries = useMemo(
    () => overlaySummaries(query.data?.items ?? [], changes),
    [query.data, changes],
  );
  return {query, summaries};
};

export const usePrograms = (): {
  query: RouteQueryResult<Routes['listPrograms']>;
  programs: Program[];
} => {
  const query = useRouteQuery(workoutRoutes.listPrograms, {});
  const changes = useWorkoutChanges(query.data?.revision);
  const programs = useMemo(
    () =>
      query.data?.items.map(program => overlayProgram(program, changes)) ?? [],
    [query.data, changes],
  );
  return {query, programs};
};

export const useHistory = (): {
  query: PagedRouteQueryResult<Routes['listWorkouts']>['query'];
  workouts: WorkoutOverview[];
} => {
  const {query, items} = usePagedRouteQuery(workoutRoutes.listWorkouts, {
    query: {},
  });
  const changes = useWorkoutChanges(query.data?.pages[0]?.revision);
  const workouts = useMemo(
    () => overlayHistory(items, changes),
    [items, changes],
  );
  return {query, workouts};
};

/** Returns undefined until the server's list has loaded. */
export const useTrendWorkouts = (): TrendWorkout[] | undefined => {
  const {data} = useRouteQuery(workoutRoutes.listTrendWorkouts, {});
  const changes = useWorkoutChanges(data?.revision);
  return useMemo(
    () => data && overlayWorkouts(data.items, changes),
    [data, changes],
  );
};

/** `workout` is null once it is deleted, and undefined until it has loaded. */
export const useWorkout = (
  id: string,
): {
  query: RouteQueryResult<Routes['getWorkout']>;
  workout: WorkoutContent | null | undefined;
} => {
  const isSynced = useWorkoutQueueItem(id) === undefined;
  const isDeleted = useWorkoutChanges(undefined).get(id) === null;
  const query = useRouteQuery(
    workoutRoutes.getWorkout,
    {params: {id}},
    {enabled: isSynced && !isDeleted},
  );
  const changes = useWorkoutChanges(query.data?.revision);
  if (changes.has(id)) {
    return {query, workout: changes.get(id)};
  }
  return {query, workout: hasStatusCode(query.error, 404) ? null : query.data};
};

export const useExerciseResults = (
  exerciseId: string,
): {
  query: PagedRouteQueryResult<Routes['listExerciseResults']>['query'];
  results: (ExerciseResult & {isRecord: boolean})[];
} => {
  const {query, items} = usePagedRouteQuery(workoutRoutes.listExerciseResults, {
    params: {id: exerciseId},
    query: {},
  });
  const changes = useWorkoutChanges(query.data?.pages[0]?.revision);
  const earlierBestLifts = query.data?.pages.at(-1)?.earlierBestLifts;
  const results = useMemo(() => {
    const localResults = overlayResults(exerciseId, items, changes);
    const recordIds =
      earlierBestLifts && findRecordWorkoutIds(earlierBestLifts, localResults);
    return localResults.map(result => ({
      ...result,
      isRecord: recordIds?.has(result.workoutId) ?? false,
    }));
  }, [exerciseId, items, changes, earlierBestLifts]);
  return {query, results};
};

export const useProgressPoints = (
  exerciseId: string,
): {
  query: RouteQueryResult<Routes['listExerciseProgress']>;
  points: ProgressPoint[];
} => {
  const query = useRouteQuery(workoutRoutes.listExerciseProgress, {
    params: {id: exerciseId},
  });
  const changes = useWorkoutChanges(query.data?.revision);
  const points = useMemo(
    () =>
      listProgressPoints(
        overlayResults(exerciseId, query.data?.items ?? [], changes),
      ),
    [exerciseId, query.data, changes],
  );
  return {query, points};
};
