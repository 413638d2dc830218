import {billingRoutes} from '@chalkspot/core/billing/contract';
import {classRoutes} from '@chalkspot/core/classes/contract';
import type {RouteInput} from '@chalkspot/core/contract/route';
import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {MINUTE_MS} from '@chalkspot/core/time';
import {createPagedRouteQuery, type PagedRoute} from '../api/pagedRouteQuery';
import {createRouteQuery} from '../api/routeQueries';
import type {Unsubscribe} from '../services/unsubscribe';
import type {SessionBase} from './sessionBase';
import {subscribeToSyncTriggers} from './syncTriggers';

/** A list's refetch requests every cached page, and a lifter resumes the app after each set. */
const MAX_LIST_AGE_MS = 15 * MINUTE_MS;

const prefetchOutdatedList = <R extends PagedRoute>(
  {api, queryClient}: SessionBase,
  route: R,
  input: RouteInput<R>,
): void => {
  const query = createPagedRouteQuery(api, route, input);
  const updatedAtMs =
    queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0;
  if (Date.now() - updatedAtMs > MAX_LIST_AGE_MS) {
    queryClient.prefetchInfiniteQuery(query);
  }
};

const prefetchLists = (session: SessionBase): void => {
  const {api, queryClient} = session;
  queryClient.prefetchQuery(createRouteQuery(api, billingRoutes.getWallet, {}));
  queryClient.prefetchQuery(
    createRouteQuery(api, classRoutes.getBookingTotals, {}),
  );
  prefetchOutdatedList(session, billingRoutes.listInvoices, {query: {}});
  prefetchOutdatedList(session, billingRoutes.listWalletTxns, {query: {}});
  prefetchOutdatedList(session, classRoutes.listBookings, {
    query: {when: 'past'},
  });
  prefetchOutdatedList(session, notificationRoutes.listNotifications, {
    query: {},
  });
};

/** Keeps Billing, past bookings and the Inbox in the cache, so that they open at once and offline. */
export const startListPrefetch = (session: SessionBase): Unsubscribe => {
  prefetchLists(session);
  return subscribeToSyncTriggers(session.network, () => prefetchLists(session));
};
