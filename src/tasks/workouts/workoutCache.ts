import type {RouteResponse} from '@chalkspot/core/contract/route';
import {workoutRoutes} from '@chalkspot/core/workouts/contract';
import {type InfiniteData, QueryObserver} from '@tanstack/react-query';
import {createPagedRouteQuery} from '../../api/pagedRouteQuery';
import {createRouteQuery, getPagedRouteKey} from '../../api/routeQueries';
import type {Unsubscribe} from '../../services/unsubscribe';
import type {Receipt} from '../../stores/workouts/receiptStore';
import type {SessionBase} from '../sessionBase';
import {combineUnsubscribes} from '../syncTriggers';

const PREFETCHED_WORKOUT_COUNT = 5;

const {
  getWorkout,
  listExercises,
  listExerciseSummaries,
  listPrograms,
  listTrendWorkouts,
  listWorkouts,
} = workoutRoutes;

const HISTORY_KEY = getPagedRouteKey(listWorkouts, {query: {}});

type HistoryPage = RouteResponse<typeof listWorkouts>;

const getFirstHistoryPage = ({
  queryClient,
}: SessionBase): HistoryPage | undefined =>
  queryClient.getQueryData<InfiniteData<HistoryPage>>(HISTORY_KEY)?.pages[0];

/** Returns those of `receipts` whose change the query cache already includes. */
export const listCachedReceipts = (
  session: SessionBase,
  receipts: readonly Receipt[],
): Receipt[] => {
  const {api, queryClient} = session;
  const exercises = queryClient.getQueryData(
    createRouteQuery(api, listExercises, {}).queryKey,
  );
  const responses = [
    getFirstHistoryPage(session),
    queryClient.getQueryData(
      createRouteQuery(api, listExerciseSummaries, {}).queryKey,
    ),
    queryClient.getQueryData(createRouteQuery(api, listPrograms, {}).queryKey),
  ];
  const cachedRevision = Math.min(
    ...responses.map(response => response?.revision ?? 0),
  );
  return receipts.filter(({upload, revision}) =>
    upload.kind === 'exercise'
      ? exercises?.items.some(({id}) => id === upload.exercise.id)
      : revision !== null && revision <= cachedRevision,
  );
};

/** Caches the first page of History and the latest workouts, so that they can be repeated offline. */
const prefetchRecentWorkouts = async (session: SessionBase): Promise<void> => {
  const {api, queryClient} = session;
  await queryClient.prefetchInfiniteQuery({
    ...createPagedRouteQuery(api, listWorkouts, {query: {}}),
    pages: 1,
  });
  // Without it, the chart would arrive after the cached rows and push them down.
  const trendQuery = createRouteQuery(api, listTrendWorkouts, {});
  if (!queryClient.getQueryData(trendQuery.queryKey)) {
    await queryClient.prefetchQuery(trendQuery);
  }
  const recentWorkouts =
    getFirstHistoryPage(session)?.items.slice(0, PREFETCHED_WORKOUT_COUNT) ??
    [];
  for (const {id, editedAt} of recentWorkouts) {
    const query = createRouteQuery(api, getWorkout, {params: {id}});
    if (queryClient.getQueryData(query.queryKey)?.editedAt !== editedAt) {
      await queryClient.prefetchQuery(query);
    }
  }
};

/** Fetches what the logger needs ahead of time. Observed queries are also refetched on resume, reconnect and push. */
export const startWorkoutPrefetch = (session: SessionBase): Unsubscribe => {
  prefetchRecentWorkouts(session);
  return combineUnsubscribes(
    [listExercises, listExerciseSummaries, listPrograms].map(route =>
      new QueryObserver(
        session.queryClient,
        createRouteQuery(session.api, route, {}),
      ).subscribe(() => {}),
    ),
  );
};
