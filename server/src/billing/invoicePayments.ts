import {formatMoney} from '@chalkspot/core/billing/money';
import type {Invoice} from '@chalkspot/core/billing/schemas';
import {sql} from 'kysely';
import type {GymCaller, MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {HttpError} from '../http/errors';
import {notifyMembers} from '../notifications/notifications';
import {getInvoice} from './invoices';
import {appendLedgerEntry, runWithWalletLock} from './ledger';
import {
  buildInvoiceNotification,
  buildRefundNotification,
} from './notifications';

export const assertWalletCurrency = (
  invoice: Invoice,
  walletCurrency: string,
): void => {
  if (invoice.currency !== walletCurrency) {
    throw new HttpError(
      409,
      'currency_mismatch',
      `This invoice is in ${invoice.currency}, but the wallet holds ${walletCurrency}.`,
    );
  }
};

const assertPayable = (
  invoice: Invoice,
  expectedAmountMinor = invoice.amountMinor,
): void => {
  if (invoice.status === 'paid') {
    throw new HttpError(
      409,
      'already_paid',
      'This invoice is already paid. Your wallet wasn’t charged.',
    );
  }
  if (invoice.amountMinor !== expectedAmountMinor) {
    throw new HttpError(
      409,
      'amount_changed',
      `This invoice has changed to ${formatMoney(invoice.amountMinor, invoice.currency)}. Check it before you pay.`,
    );
  }
};

const setWalletPaidOn = async (
  transaction: Queryable,
  invoiceId: string,
  walletPaidOn: string | null,
): Promise<void> => {
  await transaction
    .updateTable('invoices')
    .set({walletPaidOn})
    .where('id', '=', invoiceId)
    .execute();
};

export const payInvoice = (
  db: Queryable,
  caller: MemberCaller,
  invoiceId: string,
  expectedAmountMinor?: number,
): Promise<Invoice> =>
  runWithWalletLock(db, caller.memberId, async transaction => {
    const {memberId, currency, today, now} = caller;
    const invoice = await getInvoice(transaction, memberId, invoiceId);
    if (invoice.paidFromWallet) {
      return invoice;
    }
    assertPayable(invoice, expectedAmountMinor);
    assertWalletCurrency(invoice, currency);
    await appendLedgerEntry(transaction, caller, {
      memberId,
      invoiceId,
      kind: 'charge',
      amountMinor: invoice.amountMinor,
      description: invoice.description,
    });
    await setWalletPaidOn(transaction, invoiceId, today);
    const paidInvoice = await getInvoice(transaction, memberId, invoiceId);
    await notifyMembers(
      transaction,
      [memberId],
      {...buildInvoiceNotification(paidInvoice), urgency: 'silent'},
      now,
    );
    return paidInvoice;
  });

/** Returns to the wallet what it paid for `invoice`, less earlier refunds to the wallet. */
export const returnDuplicatePayment = async (
  transaction: Queryable,
  caller: GymCaller,
  {id: invoiceId, memberId, description}: Invoice,
): Promise<void> => {
  await setWalletPaidOn(transaction, invoiceId, null);
  const {amountMinor} = await transaction
    .selectFrom('walletTxns')
    .select(sql<number>`-sum(amount_minor)`.as('amountMinor'))
    .where('invoiceId', '=', invoiceId)
    .executeTakeFirstOrThrow();
  if (amountMinor > 0) {
    const refund = await appendLedgerEntry(transaction, caller, {
      memberId,
      invoiceId,
      amountMinor,
      kind: 'refund',
      description: `${description}, paid twice`,
    });
    await notifyMembers(
      transaction,
      [memberId],
      buildRefundNotification(refund, caller.currency),
      caller.now,
    );
  }
};
