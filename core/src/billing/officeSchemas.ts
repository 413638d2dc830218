import {z} from 'zod';
import {
  createRequiredTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
} from '../contract/schemas';
import {sumLines} from './invoices';
import {invoiceStatusSchema} from './schemas';

/** 90,000 amounts of this size still add up to a safe integer. */
const MAX_AMOUNT_MINOR = 100_000_000_000;
const MAX_LINE_COUNT = 100;
const SECURE_OR_LOOPBACK_URL =
  /^(https:\/\/|http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?([/?]|$))/i;
const BASE64_SECRET =
  /^(whsec_)?([A-Za-z0-9+/]{4}){8,32}([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/;

const amountMinorSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);
const descriptionSchema = createRequiredTextSchema(200);
const labelSchema = createRequiredTextSchema(60);

const periodSchema = z
  .object({startDate: dateSchema, endDate: dateSchema})
  .refine(
    period => period.startDate <= period.endDate,
    'endDate must not be before startDate.',
  );

const lineSchema = z.object({
  description: descriptionSchema,
  amountMinor: z.int().min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR),
});

const refundSchema = z.object({
  date: dateSchema,
  amountMinor: amountMinorSchema.min(1),
  reason: descriptionSchema.nullable().default(null),
});

export const officeInvoiceSchema = z
  .object({
    memberId: idSchema,
    date: dateSchema,
    description: descriptionSchema,
    amountMinor: amountMinorSchema.describe('The total, tax included.'),
    currency: currencySchema,
    status: invoiceStatusSchema.describe(
      '`paid` refunds a wallet payment of this invoice, unless paymentMethod is `wallet`.',
    ),
    number: labelSchema.nullable().default(null),
    dueDate: dateSchema.nullable().default(null),
    period: periodSchema.nullable().default(null),
    lines: z.array(lineSchema).max(MAX_LINE_COUNT).default([]),
    taxMinor: amountMinorSchema.nullable().default(null),
    taxLabel: labelSchema.nullable().default(null),
    paidOn: dateSchema.nullable().default(null),
    paymentMethod: labelSchema.nullable().default(null),
    failureReason: descriptionSchema.nullable().default(null),
    refund: refundSchema
      .nullable()
      .default(null)
      .describe('Money returned outside the wallet.'),
    notify: z
      .boolean()
      .default(true)
      .describe('False suppresses the notification.'),
  })
  .refine(({taxMinor, amountMinor}) => (taxMinor ?? 0) <= amountMinor, {
    path: ['taxMinor'],
    message: 'taxMinor must not exceed amountMinor.',
  })
  .refine(
    ({lines, taxMinor, amountMinor}) =>
      lines.length === 0 ||
      [0, taxMinor].includes(amountMinor - sumLines(lines)),
    {
      path: ['lines'],
      message:
        'The lines must add up to amountMinor, with or without taxMinor.',
    },
  );

export const officeWalletTxnSchema = z
  .object({
    memberId: idSchema,
    kind: z.enum(['charge', 'refund']),
    amountMinor: amountMinorSchema
      .min(1)
      .describe('Positive, in the gym’s currency.'),
    description: descriptionSchema,
    invoiceId: idSchema
      .nullable()
      .default(null)
      .describe('The invoice that a refund belongs to.'),
  })
  .refine(({kind, invoiceId}) => kind === 'refund' || invoiceId === null, {
    path: ['invoiceId'],
    message: 'Only the member can pay an invoice from the wallet.',
  });

export const paymentPageSchema = z.object({
  url: createRequiredTextSchema(1000)
    .check(z.url())
    .regex(SECURE_OR_LOOPBACK_URL, 'Use an https address.'),
  webhookSecret: z
    .string()
    .trim()
    .regex(
      BASE64_SECRET,
      'Use whsec_ followed by at least 24 random bytes in base64.',
    ),
});

export const paymentConfirmationSchema = z.object({
  paymentRef: idSchema,
  status: z.enum(['succeeded', 'failed']),
  amountMinor: amountMinorSchema,
  currency: currencySchema,
});

export type OfficeInvoice = z.infer<typeof officeInvoiceSchema>;
export type OfficeInvoiceInput = z.input<typeof officeInvoiceSchema>;
export type OfficeWalletTxn = z.infer<typeof officeWalletTxnSchema>;
export type PaymentPage = z.infer<typeof paymentPageSchema>;
export type PaymentConfirmation = z.infer<typeof paymentConfirmationSchema>;
