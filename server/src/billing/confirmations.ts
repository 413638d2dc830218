import type {IncomingHttpHeaders} from 'node:http';
import type {PaymentConfirmation} from '@chalkspot/core/billing/officeSchemas';
import {getCalendarDate} from '@chalkspot/core/time';
import {sql} from 'kysely';
import {Webhook, WebhookVerificationError} from 'standardwebhooks';
import type {Queryable} from '../database/connection';
import {createNotFoundError, HttpError} from '../http/errors';
import {notifyMembers} from '../notifications/notifications';
import {getBalanceMinor, runWithWalletLock} from './ledger';
import {buildTopUpNotification} from './notifications';

interface SignedRequest {
  rawBody: string;
  headers: IncomingHttpHeaders;
}

interface TopUp {
  id: string;
  memberId: string;
  amountMinor: number;
  currency: string;
  timezone: string;
  webhookSecret: string;
}

const getTopUp = (db: Queryable, paymentRef: string): Promise<TopUp> =>
  db
    .selectFrom('walletTxns')
    .innerJoin('gyms', 'gyms.id', 'walletTxns.gymId')
    .innerJoin('paymentPages', 'paymentPages.gymId', 'gyms.id')
    .select([
      'walletTxns.id',
      'memberId',
      'amountMinor',
      'currency',
      'timezone',
      'webhookSecret',
    ])
    .where('walletTxns.id', '=', paymentRef)
    .where('kind', '=', 'topup')
    .executeTakeFirstOrThrow(() => createNotFoundError('top-up'));

const verifySignature = (
  secret: string,
  {rawBody, headers}: SignedRequest,
): void => {
  try {
    // Node represents only set-cookie as an array.
    new Webhook(secret).verify(rawBody, headers as Record<string, string>);
  } catch (error) {
    throw error instanceof WebhookVerificationError
      ? new HttpError(
          401,
          'invalid_signature',
          `The signature was refused: ${error.message}.`,
        )
      : error;
  }
};

/** Resolves to false if the top-up was already credited. */
const creditTopUp = async (
  transaction: Queryable,
  topUp: TopUp,
  now: Date,
): Promise<boolean> => {
  const balanceMinor = await getBalanceMinor(transaction, topUp.memberId);
  const {numUpdatedRows} = await transaction
    .updateTable('walletTxns')
    .set({
      status: 'succeeded',
      failureReason: null,
      sequenceNumber: sql`DEFAULT`,
      balanceAfterMinor: balanceMinor + topUp.amountMinor,
      postedAt: now,
      postedOn: getCalendarDate(now, topUp.timezone),
    })
    .where('id', '=', topUp.id)
    .where('status', '<>', 'succeeded')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
};

/** Resolves to false if the top-up was already credited or declined. */
const declineTopUp = async (
  transaction: Queryable,
  topUp: TopUp,
): Promise<boolean> => {
  const {numUpdatedRows} = await transaction
    .updateTable('walletTxns')
    .set({status: 'failed', failureReason: 'declined'})
    .where('id', '=', topUp.id)
    .where('status', '<>', 'succeeded')
    .where('failureReason', 'is distinct from', 'declined')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
};

export const confirmPayment = async (
  db: Queryable,
  confirmation: PaymentConfirmation,
  request: SignedRequest,
  now: Date,
): Promise<void> => {
  const topUp = await getTopUp(db, confirmation.paymentRef);
  verifySignature(topUp.webhookSecret, request);
  if (
    confirmation.amountMinor !== topUp.amountMinor ||
    confirmation.currency !== topUp.currency
  ) {
    throw new HttpError(
      409,
      'amount_mismatch',
      `This top-up has amountMinor ${topUp.amountMinor} and currency ${topUp.currency}.`,
    );
  }
  await runWithWalletLock(db, topUp.memberId, async transaction => {
    const hasChanged =
      confirmation.status === 'succeeded'
        ? await creditTopUp(transaction, topUp, now)
        : await declineTopUp(transaction, topUp);
    if (hasChanged) {
      await notifyMembers(
        transaction,
        [topUp.memberId],
        buildTopUpNotification(confirmation),
        now,
      );
    }
  });
};
