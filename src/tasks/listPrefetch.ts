import {billingRoutes} from '@chalkspot/core/billing/contract';
import {MINUTE_MS} from '@chalkspot/core/time';
import {createPagedRouteQuery} from '../../api/pagedRouteQuery';
import {createRouteQuery} from '../../api/routeQueries';
import type {Unsubscribe} from '../../services/unsubscribe';
import type {SessionBase} from '../sessionBase';
import {subscribeToSyncTriggers} from '../syncTriggers';

const {getWallet, listInvoices, listWalletTxns} = billingRoutes;

/** A list's refetch requests every cached page, and a lifter resumes the app after each set. */
const MAX_LIST_AGE_MS = 15 * MINUTE_MS;

/** Keeps Billing in the cache, so that it opens at once and offline. */
export const startBillingTasks = ({
  api,
  queryClient,
  network,
}: SessionBase): Unsubscribe => {
  const prefetchBilling = (): void => {
    queryClient.prefetchQuery(createRouteQuery(api, getWallet, {}));
    for (const route of [listInvoices, listWalletTxns]) {
      const query = createPagedRouteQuery(api, route, {query: {}});
      const updatedAtMs =
        queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0;
      if (Date.now() - updatedAtMs > MAX_LIST_AGE_MS) {
        queryClient.prefetchInfiniteQuery(query);
      }
    }
  };
  prefetchBilling();
  return subscribeToSyncTriggers(network, prefetchBilling);
};
