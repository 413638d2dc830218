import {classRoutes} from '@chalkspot/core/classes/contract';
import type {Booking, ScheduledClass} from '@chalkspot/core/classes/records';
import type {Page} from '@chalkspot/core/contract/schemas';
import type {CalendarDate} from '@chalkspot/core/time';
import type {DataTag, QueryKey} from '@tanstack/react-query';
import type {ApiClient} from '../../api/client';
import {getRouteKey} from '../../api/routeQueries';

export interface CachedQuery<Data> {
  queryKey: DataTag<QueryKey, Data>;
  queryFn(): Promise<Data>;
}

export const defineQuery = <Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
): CachedQuery<Data> => ({
  queryKey: queryKey as DataTag<QueryKey, Data>,
  queryFn,
});

const fetchAllPages = async <Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): Promise<Item[]> => {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
};

export const fetchClasses = (
  api: ApiClient,
  range: {date: CalendarDate; days?: number; branchId?: string},
): Promise<ScheduledClass[]> =>
  fetchAllPages(cursor =>
    api.callRoute(classRoutes.listClasses, {query: {...range, cursor}}),
  );

/** Returns the key prefix of the cached schedules of `date`, one for each fetched branch. */
export const getScheduleDayKey = (date: CalendarDate): QueryKey => [
  ...getRouteKey(classRoutes.listClasses),
  date,
];

export const createScheduleQuery = (
  api: ApiClient,
  date: CalendarDate,
  branchId: string | undefined,
): CachedQuery<ScheduledClass[]> =>
  defineQuery([...getScheduleDayKey(date), branchId ?? null], () =>
    fetchClasses(api, {date, branchId}),
  );

/** Holds every page, because reminders, overlaps and the schedule's buttons need them all. */
export const createUpcomingBookingsQuery = (
  api: ApiClient,
): CachedQuery<Booking[]> =>
  defineQuery([...getRouteKey(classRoutes.listBookings), 'upcoming'], () =>
    fetchAllPages(cursor =>
      api.callRoute(classRoutes.listBookings, {
        query: {when: 'upcoming', cursor},
      }),
    ),
  );
