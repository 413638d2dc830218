import {z} from 'zod';
import {PDF_CONTENT_TYPE, PDF_UPLOAD} from '../contract/pdf';
import {defineRoute} from '../contract/route';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../contract/schemas';
import {
  officeInvoiceSchema,
  officeWalletTxnSchema,
  paymentConfirmationSchema,
  paymentPageSchema,
} from './officeSchemas';
import {
  billingSummarySchema,
  dateRangeSchema,
  invoiceFilterSchema,
  invoicePageSchema,
  invoiceSchema,
  statementSummarySchema,
  walletSchema,
  walletTxnSchema,
} from './schemas';

export const billingRoutes = {
  getSummary: defineRoute({
    method: 'GET',
    path: '/billing/summary',
    summary: 'What the member owes, over all their invoices',
    access: 'anyMember',
    response: billingSummarySchema,
  }),
  listInvoices: defineRoute({
    method: 'GET',
    path: '/invoices',
    summary: 'The member’s invoices, newest first',
    access: 'anyMember',
    query: pageQuerySchema.extend(invoiceFilterSchema.shape),
    response: invoicePageSchema,
  }),
  getInvoice: defineRoute({
    method: 'GET',
    path: '/invoices/:id',
    summary: 'One invoice',
    access: 'anyMember',
    params: idParamsSchema,
    response: invoiceSchema,
  }),
  downloadInvoicePdf: defineRoute({
    method: 'GET',
    path: '/invoices/:id/pdf',
    summary: 'The back office’s PDF of an invoice, or else a generated one',
    access: 'anyMember',
    params: idParamsSchema,
    download: PDF_CONTENT_TYPE,
  }),
  payInvoice: defineRoute({
    method: 'POST',
    path: '/invoices/:id/pay',
    summary: 'Pays an invoice from the wallet, once',
    access: 'activeMember',
    params: idParamsSchema,
    query: z.object({
      expectedAmountMinor: z.coerce
        .number<number>()
        .int()
        .min(0)
        .optional()
        .describe(
          'The amount that the member confirmed. Any other answers 409.',
        ),
    }),
    response: invoiceSchema,
  }),
  getWallet: defineRoute({
    method: 'GET',
    path: '/wallet',
    summary: 'The wallet’s balance and latest top-up',
    access: 'anyMember',
    response: walletSchema,
  }),
  listWalletTxns: defineRoute({
    method: 'GET',
    path: '/wallet/transactions',
    summary: 'The wallet’s activity, newest first',
    access: 'anyMember',
    query: pageQuerySchema,
    response: createPageSchema(walletTxnSchema),
  }),
  createTopUp: defineRoute({
    method: 'POST',
    path: '/wallet/top-ups',
    summary: 'Creates a pending top-up and returns its checkout address',
    access: 'activeMember',
    body: z.object({
      amountMinor: z
        .int()
        .describe('From 1 to 1,000 units of the gym’s currency.'),
      returnToInvoiceId: idSchema
        .optional()
        .describe('The invoice that returnUrl opens, instead of the wallet.'),
    }),
    response: z.object({paymentRef: z.string(), checkoutUrl: z.string()}),
  }),
  abandonTopUp: defineRoute({
    method: 'POST',
    path: '/wallet/top-ups/:paymentRef/cancellation',
    summary:
      'Stops showing a top-up as pending; a later success still credits it',
    access: 'activeMember',
    params: z.object({paymentRef: idSchema}),
  }),
  confirmPayment: defineRoute({
    method: 'POST',
    path: '/payments/confirmations',
    summary: 'The payment page’s result, with a Standard Webhooks signature',
    access: 'public',
    body: paymentConfirmationSchema,
  }),
  getStatement: defineRoute({
    method: 'GET',
    path: '/statement',
    summary: 'The totals billed, paid and refunded in a date range',
    access: 'anyMember',
    query: dateRangeSchema,
    response: statementSummarySchema,
  }),
  downloadStatementPdf: defineRoute({
    method: 'GET',
    path: '/statement/pdf',
    summary: 'The statement of a date range as PDF',
    access: 'anyMember',
    query: dateRangeSchema,
    download: PDF_CONTENT_TYPE,
  }),
  downloadStatementCsv: defineRoute({
    method: 'GET',
    path: '/statement/csv',
    summary: 'The statement of a date range as CSV',
    access: 'anyMember',
    query: dateRangeSchema,
    download: 'text/csv',
  }),
};

export const billingOfficeRoutes = {
  putPaymentPage: defineRoute({
    method: 'PUT',
    path: '/office/payment-page',
    summary: 'Sets the gym’s checkout page and its signing secret',
    access: 'office',
    body: paymentPageSchema,
  }),
  deletePaymentPage: defineRoute({
    method: 'DELETE',
    path: '/office/payment-page',
    summary: 'Turns top-ups off; those under way can still be confirmed',
    access: 'office',
  }),
  putInvoice: defineRoute({
    method: 'PUT',
    path: '/office/invoices/:id',
    summary: 'Creates or updates an invoice',
    access: 'office',
    params: idParamsSchema,
    body: officeInvoiceSchema,
    response: invoiceSchema,
  }),
  putInvoicePdf: defineRoute({
    method: 'PUT',
    path: '/office/invoices/:id/pdf',
    summary: 'Stores the back office’s own PDF of an invoice',
    access: 'office',
    params: idParamsSchema,
    upload: PDF_UPLOAD,
  }),
  getMemberWallet: defineRoute({
    method: 'GET',
    path: '/office/members/:id/wallet',
    summary: 'A member’s wallet',
    access: 'office',
    params: idParamsSchema,
    response: walletSchema,
  }),
  putWalletTxn: defineRoute({
    method: 'PUT',
    path: '/office/wallet-transactions/:id',
    summary: 'Charges or refunds a wallet, once for each id',
    access: 'office',
    params: idParamsSchema,
    body: officeWalletTxnSchema,
    response: walletTxnSchema,
  }),
  listWalletTxns: defineRoute({
    method: 'GET',
    path: '/office/wallet-transactions',
    summary:
      'The gym’s top-ups, invoice payments, charges and refunds, newest first',
    access: 'office',
    query: pageQuerySchema,
    response: createPageSchema(walletTxnSchema),
  }),
};
