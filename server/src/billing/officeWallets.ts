import type {OfficeWalletTxn} from '@chalkspot/core/billing/officeSchemas';
import type {Invoice, Wallet, WalletTxn} from '@chalkspot/core/billing/schemas';
import type {GymCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {HttpError} from '../http/errors';
import {notifyMembers, requestDeviceSync} from '../notifications/notifications';
import {getMember} from '../profile/members';
import {assertWalletCurrency} from './invoicePayments';
import {getInvoice} from './invoices';
import {
  appendLedgerEntry,
  runWithWalletLock,
  WALLET_TXN_COLUMNS,
} from './ledger';
import {buildRefundNotification} from './notifications';
import {getWallet} from './wallets';

const assertSameEntry = (saved: WalletTxn, repeated: OfficeWalletTxn): void => {
  if (
    saved.memberId !== repeated.memberId ||
    saved.kind !== repeated.kind ||
    saved.invoiceId !== repeated.invoiceId ||
    saved.description !== repeated.description ||
    Math.abs(saved.amountMinor) !== repeated.amountMinor
  ) {
    throw new HttpError(
      409,
      'transaction_immutable',
      'A different transaction has this id. Correct it with a new charge or refund.',
    );
  }
};

const assertRefundable = (invoice: Invoice, amountMinor: number): void => {
  const refundableMinor =
    invoice.status === 'paid' ? invoice.amountMinor - invoice.refundedMinor : 0;
  if (amountMinor > refundableMinor) {
    throw new HttpError(
      409,
      'refund_too_large',
      `amountMinor must not exceed ${refundableMinor} for this invoice.`,
    );
  }
};

export const getMemberWallet = async (
  db: Queryable,
  caller: GymCaller,
  memberId: string,
): Promise<Wallet> => {
  const member = await getMember(db, caller.gymId, memberId);
  return getWallet(db, caller, member.id);
};

export const saveOfficeWalletTxn = async (
  db: Queryable,
  caller: GymCaller,
  id: string,
  entry: OfficeWalletTxn,
): Promise<WalletTxn> => {
  const {id: memberId} = await getMember(db, caller.gymId, entry.memberId);
  return runWithWalletLock(db, memberId, async transaction => {
    const existing = await transaction
      .selectFrom('walletTxns')
      .select(WALLET_TXN_COLUMNS)
      .where('id', '=', id)
      .where('gymId', '=', caller.gymId)
      .executeTakeFirst();
    if (existing) {
      assertSameEntry(existing, entry);
      return existing;
    }
    if (entry.invoiceId !== null) {
      const invoice = await getInvoice(transaction, memberId, entry.invoiceId);
      assertWalletCurrency(invoice, caller.currency);
      assertRefundable(invoice, entry.amountMinor);
    }
    const saved = await appendLedgerEntry(transaction, caller, {id, ...entry});
    if (saved.kind === 'refund') {
      await notifyMembers(
        transaction,
        [memberId],
        buildRefundNotification(saved, caller.currency),
        caller.now,
      );
    } else {
      await requestDeviceSync(transaction, memberId);
    }
    return saved;
  });
};
