import {z} from 'zod';
import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../contract/schemas';

export const MAX_SEARCH_LENGTH = 100;

const moneySchema = z.object({amountMinor: z.int(), currency: z.string()});

export const invoiceStatusSchema = z.enum(['paid', 'due', 'failed']);

export const invoiceSchema = moneySchema.extend({
  id: idSchema,
  memberId: idSchema,
  number: z.string().nullable(),
  date: dateSchema,
  dueDate: dateSchema.nullable(),
  description: z.string(),
  status: invoiceStatusSchema,
  pdfUrl: z
    .string()
    .describe('A path on this server. It needs the owner’s access token.'),
  period: z.object({startDate: dateSchema, endDate: dateSchema}).nullable(),
  lines: z.array(z.object({description: z.string(), amountMinor: z.int()})),
  taxMinor: z.int().nullable(),
  taxLabel: z.string().nullable(),
  paidOn: dateSchema.nullable(),
  paymentMethod: z
    .string()
    .nullable()
    .describe('Null when paid from the wallet.'),
  paidFromWallet: z.boolean(),
  failureReason: z.string().nullable(),
  refunds: z.array(
    z.object({
      date: dateSchema,
      amountMinor: z.int(),
      reason: z.string().nullable(),
      toWallet: z.boolean(),
    }),
  ),
  refundedMinor: z
    .int()
    .describe('The sum of refunds, without the return of a duplicate payment.'),
});

export const invoiceFilterSchema = z.object({
  status: z.enum([...invoiceStatusSchema.options, 'unpaid']).optional(),
  year: z.coerce.number<number>().int().min(1900).max(2999).optional(),
  search: createTextSchema(MAX_SEARCH_LENGTH).optional(),
});

export const invoicePageSchema = createPageSchema(invoiceSchema).extend({
  monthTotals: z
    .array(moneySchema.extend({month: z.string().describe('YYYY-MM')}))
    .describe(
      'For each month on this page, the total of all its matching invoices.',
    ),
});

export const billingSummarySchema = z.object({
  unpaidTotals: z.array(moneySchema),
  dueCount: z.int(),
  failedCount: z.int(),
  urgentInvoice: invoiceSchema
    .nullable()
    .describe('The latest failed invoice, or else the latest due one.'),
  years: z
    .array(z.int())
    .describe('The years that have invoices, latest first.'),
});

export const walletTxnSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  kind: z.enum(['topup', 'charge', 'refund']),
  amountMinor: z.int().describe('Negative for a charge.'),
  paymentRef: z.string(),
  status: z.enum(['pending', 'succeeded', 'failed']),
  failureReason: z.enum(['declined', 'abandoned']).nullable(),
  description: z.string().nullable(),
  invoiceId: idSchema.nullable(),
  balanceAfterMinor: z.int().nullable().describe('Null unless it succeeded.'),
  createdAt: instantSchema,
  postedAt: instantSchema.describe(
    'When it changed the balance, or else createdAt.',
  ),
  postedOn: dateSchema.describe('The date of postedAt in the gym’s zone.'),
});

export const walletSchema = z.object({
  memberId: idSchema,
  balanceMinor: z.int(),
  currency: z.string(),
  hasPaymentPage: z.boolean(),
  latestTopUp: walletTxnSchema.nullable(),
});

/** Its messages suit date pickers, on which a member never sees the ISO format. */
const pickedDateSchema = z
  .string()
  .refine(text => dateSchema.safeParse(text).success, {
    error: 'Choose a date that exists.',
    abort: true,
  })
  .meta({format: 'date'});

export const dateRangeSchema = z
  .object({from: pickedDateSchema, to: pickedDateSchema})
  .refine(({from, to}) => from <= to, {
    path: ['to'],
    message: 'The end can’t be before the start.',
  });

export const statementSummarySchema = z.object({
  entryCount: z.int(),
  totals: z.array(
    z.object({
      currency: z.string(),
      billedMinor: z.int(),
      paidMinor: z.int(),
      refundedMinor: z.int(),
    }),
  ),
});

export type Invoice = z.infer<typeof invoiceSchema>;
export type InvoiceStatus = Invoice['status'];
export type InvoiceLine = Invoice['lines'][number];
export type InvoiceFilter = z.infer<typeof invoiceFilterSchema>;
export type InvoicePage = z.infer<typeof invoicePageSchema>;
export type BillingSummary = z.infer<typeof billingSummarySchema>;
export type WalletTxn = z.infer<typeof walletTxnSchema>;
export type Wallet = z.infer<typeof walletSchema>;
export type DateRange = z.infer<typeof dateRangeSchema>;
export type StatementSummary = z.infer<typeof statementSummarySchema>;
export type StatementTotal = StatementSummary['totals'][number];
