import {billingRoutes} from '@chalkspot/core/billing/contract';
import {invalidateRoutes} from '../../api/routeQueries';
import type {BillingService, CheckoutResult} from '../../services/billing';
import type {SessionBase} from '../sessionBase';

export const WALLET_ROUTES = [
  billingRoutes.getWallet,
  billingRoutes.listWalletTxns,
];

/** The server abandons the top-up by itself after its timeout. */
const ignoreAbandonError = (): void => {};

export const createBillingService = ({
  api,
  queryClient,
  services,
}: SessionBase): BillingService => ({
  startTopUp: async (amountMinor, returnToInvoiceId) => {
    const {paymentRef, checkoutUrl} = await api.callRoute(
      billingRoutes.createTopUp,
      {body: {amountMinor, returnToInvoiceId}},
    );
    // Caches the pending top-up, in case the app is closed during the checkout.
    invalidateRoutes(queryClient, WALLET_ROUTES);
    let result: CheckoutResult = 'cancelled';
    try {
      result = await services.checkout.openCheckout(checkoutUrl);
      return {paymentRef, result};
    } finally {
      if (result === 'cancelled') {
        await api
          .callRoute(billingRoutes.abandonTopUp, {params: {paymentRef}})
          .catch(ignoreAbandonError);
      }
      invalidateRoutes(queryClient, WALLET_ROUTES);
    }
  },
});
