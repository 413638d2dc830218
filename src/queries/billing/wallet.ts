import {billingRoutes} from '@chalkspot/core/billing/contract';
import {SECOND_MS} from '@chalkspot/core/time';
import {invalidateRoutes} from '../../api/routeQueries';
import {useSession} from '../../contexts/SessionContext';
import type {BillingService} from '../../services/billing';
import {
  createBillingService,
  WALLET_ROUTES,
} from '../../tasks/billing/billingService';
import {
  type PagedRouteQueryResult,
  type RouteMutationResult,
  type RouteQueryResult,
  usePagedRouteQuery,
  useRouteMutation,
  useRouteQuery,
} from '../routeHooks';

const CONFIRMATION_POLL_INTERVAL_MS = 3 * SECOND_MS;

const {getWallet, getSummary, listWalletTxns, abandonTopUp} = billingRoutes;

/** With `pollsWhilePending`, a top-up's result arrives even if its push does not. */
export const useWallet = (
  pollsWhilePending = false,
): RouteQueryResult<typeof getWallet> =>
  useRouteQuery(
    getWallet,
    {},
    {
      refetchInterval: ({state}) =>
        pollsWhilePending &&
        state.data?.latestTopUp?.status === 'pending' &&
        CONFIRMATION_POLL_INTERVAL_MS,
    },
  );

export const useWalletTxns = (): PagedRouteQueryResult<typeof listWalletTxns> =>
  usePagedRouteQuery(listWalletTxns, {query: {}});

/** Returns a function that reloads the balance, the wallet's activity and what is unpaid. */
export const useRefreshBalances = (): (() => Promise<void>) => {
  const {queryClient} = useSession();
  return () => invalidateRoutes(queryClient, [...WALLET_ROUTES, getSummary]);
};

export const useBillingService = (): BillingService =>
  createBillingService(useSession());

export const useAbandonTopUp = (): RouteMutationResult<typeof abandonTopUp> =>
  useRouteMutation(abandonTopUp, {invalidates: WALLET_ROUTES});
