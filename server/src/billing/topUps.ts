import {findTopUpRangeError} from '@chalkspot/core/billing/topUps';
import {buildLink} from '@chalkspot/core/links';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {createNotFoundError, HttpError} from '../http/errors';
import {getInvoice} from './invoices';
import {runWithWalletLock} from './ledger';
import {findPaymentPageUrl} from './paymentPages';

const MAX_PENDING_TOP_UPS = 100;

const insertPendingTopUp = (
  db: Queryable,
  {gymId, memberId, now, today}: MemberCaller,
  amountMinor: number,
): Promise<{paymentRef: string}> =>
  runWithWalletLock(db, memberId, async transaction => {
    const {pendingCount} = await transaction
      .selectFrom('walletTxns')
      .select(({fn}) => fn.countAll<number>().as('pendingCount'))
      .where('memberId', '=', memberId)
      .where('status', '=', 'pending')
      .executeTakeFirstOrThrow();
    if (pendingCount >= MAX_PENDING_TOP_UPS) {
      throw new HttpError(
        429,
        'too_many_top_ups',
        'You have too many unfinished top-ups. Try again in half an hour.',
      );
    }
    return transaction
      .insertInto('walletTxns')
      .values({
        gymId,
        memberId,
        amountMinor,
        kind: 'topup',
        status: 'pending',
        createdAt: now,
        postedAt: now,
        postedOn: today,
      })
      .returning('id as paymentRef')
      .executeTakeFirstOrThrow();
  });

export const createTopUp = async (
  db: Queryable,
  caller: MemberCaller,
  amountMinor: number,
  returnToInvoiceId?: string,
): Promise<{paymentRef: string; checkoutUrl: string}> => {
  const rangeError = findTopUpRangeError(amountMinor, caller.currency);
  if (rangeError) {
    throw new HttpError(400, 'invalid_amount', rangeError);
  }
  const pageUrl = await findPaymentPageUrl(db, caller.gymId);
  if (pageUrl === null) {
    throw new HttpError(
      409,
      'no_payment_page',
      'Your gym doesn’t take top-ups in the app yet.',
    );
  }
  if (returnToInvoiceId) {
    await getInvoice(db, caller.memberId, returnToInvoiceId);
  }
  const {paymentRef} = await insertPendingTopUp(db, caller, amountMinor);
  const checkoutUrl = new URL(pageUrl);
  checkoutUrl.searchParams.set('paymentRef', paymentRef);
  checkoutUrl.searchParams.set('amountMinor', String(amountMinor));
  checkoutUrl.searchParams.set('currency', caller.currency);
  checkoutUrl.searchParams.set(
    'returnUrl',
    returnToInvoiceId
      ? buildLink('invoices', returnToInvoiceId)
      : buildLink('wallet'),
  );
  return {paymentRef, checkoutUrl: checkoutUrl.href};
};

/** Leaves a top-up that is no longer pending as it is. */
export const abandonTopUp = async (
  db: Queryable,
  memberId: string,
  paymentRef: string,
): Promise<void> => {
  const {id} = await db
    .selectFrom('walletTxns')
    .select('id')
    .where('id', '=', paymentRef)
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow(() => createNotFoundError('top-up'));
  await db
    .updateTable('walletTxns')
    .set({status: 'failed', failureReason: 'abandoned'})
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .execute();
};
