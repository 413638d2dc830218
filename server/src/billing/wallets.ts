import type {Wallet, WalletTxn} from '@chalkspot/core/billing/schemas';
import type {Page} from '@chalkspot/core/contract/schemas';
import type {GymCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {buildPage, decodeSequenceCursor, PAGE_SIZE} from '../http/paging';
import {getBalanceMinor, WALLET_TXN_COLUMNS} from './ledger';
import {findPaymentPageUrl} from './paymentPages';

export const getWallet = async (
  db: Queryable,
  {gymId, currency}: GymCaller,
  memberId: string,
): Promise<Wallet> => {
  // Read before the balance, so that a succeeded top-up is always part of that balance.
  const latestTopUp = await db
    .selectFrom('walletTxns')
    .select(WALLET_TXN_COLUMNS)
    .where('memberId', '=', memberId)
    .where('kind', '=', 'topup')
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    memberId,
    currency,
    latestTopUp: latestTopUp ?? null,
    balanceMinor: await getBalanceMinor(db, memberId),
    hasPaymentPage: (await findPaymentPageUrl(db, gymId)) !== null,
  };
};

/** Lists the transactions of one member or one gym. */
export const listWalletTxns = async (
  db: Queryable,
  owner: {memberId: string} | {gymId: string},
  cursor: string | undefined,
): Promise<Page<WalletTxn>> => {
  const rows = await db
    .selectFrom('walletTxns')
    .select([...WALLET_TXN_COLUMNS, 'sequenceNumber'])
    .where(({and}) => and(owner))
    .where('sequenceNumber', '<', decodeSequenceCursor(cursor))
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return buildPage(rows, row => row.sequenceNumber);
};
