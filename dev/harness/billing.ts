import {randomUUID} from 'node:crypto';
import {
  billingOfficeRoutes,
  billingRoutes,
} from '@chalkspot/core/billing/contract';
import type {
  OfficeInvoiceInput,
  OfficeWalletTxn,
} from '@chalkspot/core/billing/officeSchemas';
import type {Invoice, WalletTxn} from '@chalkspot/core/billing/schemas';
import {completeCheckout, DEV_WEBHOOK_SECRET} from '../payments/paymentPage';
import type {HttpClient} from './httpClient';

/** Points the gym at the stand-in payment page. Nothing requests this URL: the stand-in reads only its query. */
export const enableTopUps = (office: HttpClient): Promise<void> =>
  office.callRoute(billingOfficeRoutes.putPaymentPage, {
    body: {
      url: 'http://localhost/dev/checkout',
      webhookSecret: DEV_WEBHOOK_SECRET,
    },
  });

/** Sends an invoice from the back office: by default a new one, of €49.00, due and dated 5 January 2027. */
export const putInvoice = (
  office: HttpClient,
  memberId: string,
  {
    id = randomUUID(),
    ...fields
  }: Partial<OfficeInvoiceInput> & {id?: string} = {},
): Promise<Invoice> =>
  office.callRoute(billingOfficeRoutes.putInvoice, {
    params: {id},
    body: {
      memberId,
      date: '2027-01-05',
      description: 'All-Access Monthly',
      amountMinor: 4900,
      currency: 'EUR',
      status: 'due',
      ...fields,
    },
  });

/** Sends a wallet transaction from the back office: by default a new charge of €5.50. */
export const putWalletTxn = (
  office: HttpClient,
  memberId: string,
  {id = randomUUID(), ...fields}: Partial<OfficeWalletTxn> & {id?: string} = {},
): Promise<WalletTxn> =>
  office.callRoute(billingOfficeRoutes.putWalletTxn, {
    params: {id},
    body: {
      memberId,
      kind: 'charge',
      amountMinor: 550,
      description: 'Smoothie bar',
      ...fields,
    },
  });

/** Creates a top-up and confirms it. The gym needs `enableTopUps` first. */
export const topUpWallet = async (
  serverUrl: string,
  member: HttpClient,
  amountMinor: number,
): Promise<void> => {
  const {checkoutUrl} = await member.callRoute(billingRoutes.createTopUp, {
    body: {amountMinor},
  });
  const {ok, status} = await completeCheckout(
    serverUrl,
    checkoutUrl,
    'succeeded',
  );
  if (!ok) {
    throw new Error(`The confirmation was refused with status ${status}`);
  }
};
