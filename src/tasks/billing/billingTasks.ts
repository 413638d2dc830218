import {billingRoutes} from '@chalkspot/core/billing/contract';
import {createPagedRouteQuery} from '../../api/pagedRouteQuery';
import {createRouteQuery} from '../../api/routeQueries';
import type {Unsubscribe} from '../../services/unsubscribe';
import type {SessionBase} from '../sessionBase';
import {subscribeToSyncTriggers} from '../syncTriggers';

const {getWallet, listInvoices, listWalletTxns} = billingRoutes;

/** Keeps Billing in the cache, so that it opens at once and offline. */
export const startBillingTasks = ({
  api,
  queryClient,
  network,
}: SessionBase): Unsubscribe => {
  const prefetchBilling = (): void => {
    queryClient.prefetchQuery(createRouteQuery(api, getWallet, {}));
    for (const route of [listInvoices, listWalletTxns]) {
      queryClient.prefetchInfiniteQuery(
        createPagedRouteQuery(api, route, {query: {}}),
      );
    }
  };
  prefetchBilling();
  return subscribeToSyncTriggers(network, prefetchBilling);
};
