import {
  listFilterStatuses,
  listSearchTerms,
} from '@chalkspot/core/billing/invoices';
import type {
  BillingSummary,
  Invoice,
  InvoiceFilter,
  InvoicePage,
} from '@chalkspot/core/billing/schemas';
import {dateSchema, idSchema} from '@chalkspot/core/contract/schemas';
import {type SelectQueryBuilder, sql} from 'kysely';
import {z} from 'zod';
import type {Queryable} from '../database/connection';
import type {Tables} from '../database/tables';
import {createNotFoundError} from '../http/errors';
import {buildPage, decodeCursor, PAGE_SIZE} from '../http/paging';

type InvoiceQuery<Row = object> = SelectQueryBuilder<Tables, 'invoices', Row>;

const sortKeySchema = z.tuple([dateSchema, idSchema]);

const totalColumn = sql<number>`sum(amount_minor)`.as('amountMinor');

const refundsColumn = sql<Invoice['refunds']>`(
  SELECT coalesce(jsonb_agg(refund ORDER BY refund ->> 'date', sequence_number), '[]')
  FROM (
    SELECT office_refund || '{"toWallet": false}' AS refund, 0 AS sequence_number
    WHERE office_refund IS NOT NULL
    UNION ALL
    SELECT jsonb_build_object(
      'date', posted_on, 'amountMinor', txn.amount_minor, 'reason', txn.description, 'toWallet', true
    ), sequence_number
    FROM wallet_txns AS txn WHERE invoice_id = invoices.id AND kind = 'refund'
  ) AS refunds
)`.as('refunds');

/** A duplicate wallet payment and its return cancel out in the ledger's sum. */
const refundedMinorColumn = sql<number>`
  coalesce((office_refund ->> 'amountMinor')::bigint, 0)
  + (SELECT coalesce(sum(txn.amount_minor), 0) FROM wallet_txns AS txn WHERE invoice_id = invoices.id)
  + CASE WHEN wallet_paid_on IS NULL THEN 0 ELSE amount_minor END
`.as('refundedMinor');

const filterInvoices = (
  db: Queryable,
  memberId: string,
  {status, year, search}: InvoiceFilter = {},
): InvoiceQuery => {
  let query = db.selectFrom('invoices').where('memberId', '=', memberId);
  if (status !== undefined) {
    query = query.where('status', 'in', listFilterStatuses(status));
  }
  if (year !== undefined) {
    query = query
      .where('date', '>=', `${year}-01-01`)
      .where('date', '<=', `${year}-12-31`);
  }
  for (const term of listSearchTerms(search)) {
    query = query.where(sql<boolean>`strpos(search_text, ${term}) > 0`);
  }
  return query;
};

const selectInvoiceFields = (query: InvoiceQuery): InvoiceQuery<Invoice> =>
  query.select([
    'id',
    'memberId',
    'number',
    'date',
    'dueDate',
    'description',
    'amountMinor',
    'currency',
    'status',
    'period',
    'lines',
    'taxMinor',
    'taxLabel',
    refundsColumn,
    refundedMinorColumn,
    sql<string>`'/invoices/' || id || '/pdf'`.as('pdfUrl'),
    sql<boolean>`wallet_paid_on IS NOT NULL`.as('paidFromWallet'),
    sql<Invoice['paidOn']>`
      CASE WHEN status = 'paid' THEN coalesce(wallet_paid_on, office_paid_on) END
    `.as('paidOn'),
    sql<Invoice['paymentMethod']>`
      CASE WHEN wallet_paid_on IS NULL THEN office_payment_method END
    `.as('paymentMethod'),
    sql<Invoice['failureReason']>`
      CASE WHEN status = 'failed' THEN office_failure_reason END
    `.as('failureReason'),
  ]);

export const findInvoice = (
  db: Queryable,
  memberId: string,
  invoiceId: string,
): Promise<Invoice | undefined> =>
  selectInvoiceFields(filterInvoices(db, memberId))
    .where('id', '=', invoiceId)
    .executeTakeFirst();

export const getInvoice = async (
  db: Queryable,
  memberId: string,
  invoiceId: string,
): Promise<Invoice> => {
  const invoice = await findInvoice(db, memberId, invoiceId);
  if (!invoice) {
    throw createNotFoundError('invoice');
  }
  return invoice;
};

/** Totals each month that `pageInvoices`, newest first, reach into. */
const sumMonths = (
  query: InvoiceQuery,
  pageInvoices: Invoice[],
): Promise<InvoicePage['monthTotals']> => {
  const newestDate = pageInvoices.at(0)?.date ?? null;
  const oldestDate = pageInvoices.at(-1)?.date ?? null;
  const month = sql<string>`to_char(date::timestamp, 'YYYY-MM')`;
  return query
    .select([month.as('month'), 'currency', totalColumn])
    .where(
      sql<boolean>`date >= date_trunc('month', ${oldestDate}::timestamp)::date`,
    )
    .where(
      sql<boolean>`date < (date_trunc('month', ${newestDate}::timestamp) + interval '1 month')::date`,
    )
    .groupBy(['month', 'currency'])
    .orderBy('month', 'desc')
    .orderBy('currency')
    .execute();
};

export const listInvoices = async (
  db: Queryable,
  memberId: string,
  {cursor, ...filter}: InvoiceFilter & {cursor?: string},
): Promise<InvoicePage> => {
  const matchingInvoices = filterInvoices(db, memberId, filter);
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const remainingInvoices = sortKey
    ? matchingInvoices.where(sql<boolean>`(date, id) < (${sql.join(sortKey)})`)
    : matchingInvoices;
  const rows = await selectInvoiceFields(remainingInvoices)
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = buildPage(rows, ({date, id}) => [date, id]);
  return {...page, monthTotals: await sumMonths(matchingInvoices, page.items)};
};

export const getBillingSummary = async (
  db: Queryable,
  memberId: string,
): Promise<BillingSummary> => {
  const unpaidInvoices = filterInvoices(db, memberId, {status: 'unpaid'});
  const year = sql`extract(year FROM date)::integer`;
  const [counts, unpaidTotals, urgentInvoice] = await Promise.all([
    filterInvoices(db, memberId)
      .select([
        sql<number>`count(*) FILTER (WHERE status = 'due')`.as('dueCount'),
        sql<number>`count(*) FILTER (WHERE status = 'failed')`.as(
          'failedCount',
        ),
        sql<BillingSummary['years']>`
          coalesce(array_agg(DISTINCT ${year} ORDER BY ${year} DESC), '{}')
        `.as('years'),
      ])
      .executeTakeFirstOrThrow(),
    unpaidInvoices
      .select(['currency', totalColumn])
      .groupBy('currency')
      .orderBy('currency')
      .execute(),
    selectInvoiceFields(unpaidInvoices)
      .orderBy(sql`status = 'failed'`, 'desc')
      .orderBy('date', 'desc')
      .limit(1)
      .executeTakeFirst(),
  ]);
  return {...counts, unpaidTotals, urgentInvoice: urgentInvoice ?? null};
};
