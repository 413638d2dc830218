/** What the phone knows of a checkout. Only the server knows whether it was paid. */
export type CheckoutResult = 'awaitingConfirmation' | 'cancelled';

export interface Checkout {
  /** Shows the gym's payment page. Rejects if it cannot be opened. */
  openCheckout(checkoutUrl: string): Promise<CheckoutResult>;
}

interface StartedTopUp {
  paymentRef: string;
  result: CheckoutResult;
}

export interface BillingService {
  /** The payment page links back to the invoice `returnToInvoiceId`, or else to the wallet. */
  startTopUp(
    amountMinor: number,
    returnToInvoiceId?: string,
  ): Promise<StartedTopUp>;
}
