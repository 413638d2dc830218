import {formatMoney} from '@chalkspot/core/billing/money';
import type {WalletTxn} from '@chalkspot/core/billing/schemas';
import type {GymCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {runWithRecordLock} from '../database/locks';
import {createNotFoundError, HttpError} from '../http/errors';

export const WALLET_TXN_COLUMNS = [
  'id',
  'memberId',
  'kind',
  'amountMinor',
  'id as paymentRef',
  'status',
  'failureReason',
  'description',
  'invoiceId',
  'balanceAfterMinor',
  'createdAt',
  'postedAt',
  'postedOn',
] as const;

interface LedgerEntry {
  id?: string;
  memberId: string;
  kind: 'charge' | 'refund';
  /** The magnitude. `kind` decides the sign. */
  amountMinor: number;
  description: string;
  invoiceId: string | null;
}

/** Serialises every change to the member's balance and invoices. */
export const runWithWalletLock = <Result>(
  db: Queryable,
  memberId: string,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> => runWithRecordLock(db, `wallet:${memberId}`, operation);

export const getBalanceMinor = async (
  db: Queryable,
  memberId: string,
): Promise<number> => {
  const lastEntry = await db
    .selectFrom('walletTxns')
    .select('balanceAfterMinor')
    .where('memberId', '=', memberId)
    .where('status', '=', 'succeeded')
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return lastEntry?.balanceAfterMinor ?? 0;
};

/** Call this inside `runWithWalletLock`. Throws a 409 if a charge exceeds the balance. */
export const appendLedgerEntry = async (
  transaction: Queryable,
  {gymId, currency, now, today}: GymCaller,
  entry: LedgerEntry,
): Promise<WalletTxn> => {
  const amountMinor =
    entry.kind === 'charge' ? -entry.amountMinor : entry.amountMinor;
  const balanceAfterMinor =
    (await getBalanceMinor(transaction, entry.memberId)) + amountMinor;
  if (balanceAfterMinor < 0) {
    throw new HttpError(
      409,
      'insufficient_balance',
      `The wallet is ${formatMoney(-balanceAfterMinor, currency)} short. Top it up first.`,
    );
  }
  return transaction
    .insertInto('walletTxns')
    .values({
      ...entry,
      gymId,
      amountMinor,
      balanceAfterMinor,
      status: 'succeeded',
      createdAt: now,
      postedAt: now,
      postedOn: today,
    })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning(WALLET_TXN_COLUMNS)
    .executeTakeFirstOrThrow(() => createNotFoundError('transaction'));
};
