import {classRoutes} from '@chalkspot/core/classes/contract';
import type {Booking, BookingOutcome} from '@chalkspot/core/classes/records';
import {isUpcomingBooking} from '@chalkspot/core/classes/rules';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useSession} from '../../contexts/SessionContext';
import {createUpcomingBookingsQuery} from '../../tasks/classes/classQueries';
import {useShareFile} from '../files';
import {
  type PagedRouteQueryResult,
  type RouteMutationResult,
  type RouteQueryResult,
  usePagedRouteQuery,
  useRouteMutation,
  useRouteQuery,
} from '../routeHooks';
import {cacheBooking, findCachedListItem} from './cache';
import {useLiveRefreshInterval} from './liveRefresh';

const ROUTES_CHANGED_BY_BOOKING = [
  classRoutes.listBookings,
  classRoutes.getBooking,
  classRoutes.getBookingTotals,
  classRoutes.listClasses,
  classRoutes.getClass,
  classRoutes.getUsualClass,
];

/** A push reports every change except a waitlist position, so only a waitlisted member polls. */
export const useUpcomingBookings = (
  now: Date,
): {query: UseQueryResult<Booking[]>; bookings: Booking[]} => {
  const refreshInterval = useLiveRefreshInterval();
  const query = useQuery({
    ...createUpcomingBookingsQuery(useSession().api),
    refetchInterval: ({state}) =>
      state.data?.some(({status}) => status === 'waitlisted')
        ? refreshInterval
        : false,
  });
  const bookings = useMemo(
    () => (query.data ?? []).filter(booking => isUpcomingBooking(booking, now)),
    [query.data, now],
  );
  return {query, bookings};
};

export const usePastBookings = (
  outcome: BookingOutcome | undefined,
): PagedRouteQueryResult<typeof classRoutes.listBookings> =>
  usePagedRouteQuery(classRoutes.listBookings, {
    query: {when: 'past', outcome},
  });

export const useBookingTotals = (): RouteQueryResult<
  typeof classRoutes.getBookingTotals
> => useRouteQuery(classRoutes.getBookingTotals, {});

/** Starts from the cached lists, without events, so it opens at once and offline. */
export const useBooking = (
  id: string,
): RouteQueryResult<typeof classRoutes.getBooking> => {
  const {queryClient} = useSession();
  const refreshInterval = useLiveRefreshInterval();
  const cached = useMemo(
    () =>
      findCachedListItem<Booking>(queryClient, classRoutes.listBookings, id),
    [queryClient, id],
  );
  return useRouteQuery(
    classRoutes.getBooking,
    {params: {id}},
    {
      initialData: cached && {...cached.item, events: []},
      initialDataUpdatedAt: cached?.updatedAtMs,
      refetchInterval: ({state}) =>
        state.data?.status === 'waitlisted' && refreshInterval,
      staleTime: 0,
      // A kept copy could be older than the list that the member just saw.
      gcTime: 0,
      meta: {isPersisted: false},
    },
  );
};

export const useBookClass = (): RouteMutationResult<
  typeof classRoutes.bookClass
> => {
  const session = useSession();
  return useRouteMutation(classRoutes.bookClass, {
    invalidates: ROUTES_CHANGED_BY_BOOKING,
    onSuccess: booking => cacheBooking(session, booking),
  });
};

export const useCancelBooking = (
  onError: (error: Error) => void,
): RouteMutationResult<typeof classRoutes.cancelBooking> => {
  const session = useSession();
  return useRouteMutation(classRoutes.cancelBooking, {
    invalidates: ROUTES_CHANGED_BY_BOOKING,
    onSuccess: booking => cacheBooking(session, booking),
    onError,
  });
};

export const useShareCalendarEvent = (): ((
  booking: Booking,
) => Promise<void>) => {
  const {mutateAsync} = useShareFile(classRoutes.downloadCalendarEvent);
  return ({id, session}) =>
    mutateAsync({input: {params: {id}}, fileName: `class-${session.date}.ics`});
};
