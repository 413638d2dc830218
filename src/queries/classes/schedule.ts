import {classRoutes} from '@chalkspot/core/classes/contract';
import type {ScheduledClass} from '@chalkspot/core/classes/records';
import type {CalendarDate} from '@chalkspot/core/time';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useSession} from '../../contexts/SessionContext';
import {createScheduleQuery} from '../../tasks/classes/classQueries';
import {
  createScheduleFilterQuery,
  getDefaultFilter,
  getFetchedBranchId,
  saveScheduleFilter,
  type ScheduleFilter,
} from '../../tasks/classes/scheduleFilter';
import {type RouteQueryResult, useRouteQuery} from '../routeHooks';
import {findCachedListItem} from './cache';
import {useLiveRefreshInterval} from './liveRefresh';

export const useScheduleFilter = (): [
  ScheduleFilter,
  (filter: ScheduleFilter) => void,
] => {
  const session = useSession();
  const {data} = useQuery(createScheduleFilterQuery(session));
  return [
    data ?? getDefaultFilter(session.snapshot),
    filter => saveScheduleFilter(session, filter),
  ];
};

export const useSchedule = (
  date: CalendarDate,
  filter: ScheduleFilter,
): {query: UseQueryResult<ScheduledClass[]>; classes: ScheduledClass[]} => {
  const {api, snapshot} = useSession();
  const query = useQuery({
    ...createScheduleQuery(api, date, getFetchedBranchId(snapshot, filter)),
    refetchInterval: useLiveRefreshInterval(),
    staleTime: 0,
  });
  const classes = (query.data ?? []).filter(
    ({branchId, category}) =>
      (filter.branchId === null || branchId === filter.branchId) &&
      (filter.category === null || category === filter.category),
  );
  return {query, classes};
};

export const useCategories = (): string[] =>
  useRouteQuery(classRoutes.listCategories, {}).data?.items ?? [];

/** Starts from the cached schedule, so it opens at once and offline. */
export const useClass = (
  id: string,
): RouteQueryResult<typeof classRoutes.getClass> => {
  const {queryClient} = useSession();
  const cached = useMemo(
    () =>
      findCachedListItem<ScheduledClass>(
        queryClient,
        classRoutes.listClasses,
        id,
      ),
    [queryClient, id],
  );
  return useRouteQuery(
    classRoutes.getClass,
    {params: {id}},
    {
      initialData: cached?.item,
      initialDataUpdatedAt: cached?.updatedAtMs,
      refetchInterval: useLiveRefreshInterval(),
      staleTime: 0,
      gcTime: 0,
      meta: {isPersisted: false},
    },
  );
};

export const useUsualClass = (): ScheduledClass | undefined =>
  useRouteQuery(classRoutes.getUsualClass, {}).data?.session ?? undefined;

export const useNextOccurrence = (
  id: string,
): RouteQueryResult<typeof classRoutes.getNextOccurrence> =>
  useRouteQuery(
    classRoutes.getNextOccurrence,
    {params: {id}},
    {gcTime: 0, meta: {isPersisted: false}},
  );
