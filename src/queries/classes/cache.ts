import {classRoutes} from '@chalkspot/core/classes/contract';
import type {Booking, ScheduledClass} from '@chalkspot/core/classes/records';
import type {Route} from '@chalkspot/core/contract/route';
import type {Page} from '@chalkspot/core/contract/schemas';
import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import {createRouteQuery, getRouteKey} from '../../api/routeQueries';
import {
  createUpcomingBookingsQuery,
  getScheduleDayKey,
} from '../../tasks/classes/classQueries';
import type {MemberSession} from '../../tasks/memberSession';

type CachedList<Item> = Item[] | InfiniteData<Page<Item>>;

/** Returns the newest copy of the record `id` in the cached lists of `route`. */
export const findCachedListItem = <Item extends {id: string}>(
  queryClient: QueryClient,
  route: Route,
  id: string,
): {item: Item; updatedAtMs: number} | undefined =>
  queryClient
    .getQueriesData<CachedList<Item>>({queryKey: getRouteKey(route)})
    .flatMap(([queryKey, list = []]) => {
      const items = Array.isArray(list)
        ? list
        : list.pages.flatMap(page => page.items);
      const item = items.find(candidate => candidate.id === id);
      const state = queryClient.getQueryState(queryKey);
      return item && state ? {item, updatedAtMs: state.dataUpdatedAt} : [];
    })
    .sort((left, right) => right.updatedAtMs - left.updatedAtMs)[0];

/** Writes the answer to a book or cancel into every cached view, so that none waits for its refetch. */
export const cacheBooking = (
  {api, queryClient}: MemberSession,
  booking: Booking,
): void => {
  const {session} = booking;
  const updateClass = (cached: ScheduledClass): ScheduledClass =>
    cached.id === session.id ? {...cached, ...session} : cached;

  queryClient.setQueryData(
    createUpcomingBookingsQuery(api).queryKey,
    bookings =>
      bookings
        ?.filter(({id}) => id !== booking.id)
        .concat(booking.cancelReason === 'member' ? [] : booking)
        .sort(
          (left, right) =>
            Date.parse(left.session.startsAt) -
            Date.parse(right.session.startsAt),
        ),
  );
  queryClient.setQueriesData<ScheduledClass[]>(
    {queryKey: getScheduleDayKey(session.date)},
    classes => classes?.map(updateClass),
  );
  queryClient.setQueryData(
    createRouteQuery(api, classRoutes.getClass, {params: {id: session.id}})
      .queryKey,
    cached => cached && updateClass(cached),
  );
  queryClient.setQueryData(
    createRouteQuery(api, classRoutes.getBooking, {params: {id: booking.id}})
      .queryKey,
    cached => cached && {...cached, ...booking},
  );
};
