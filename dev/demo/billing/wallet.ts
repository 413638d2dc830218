import {addCalendarDays, getZonedInstant} from '@chalkspot/core/time';
import type {MemberCaller} from '@chalkspot/server/auth/callers';
import {payInvoice} from '@chalkspot/server/billing/invoicePayments';
import {
  appendLedgerEntry,
  getBalanceMinor,
} from '@chalkspot/server/billing/ledger';
import type {Queryable} from '@chalkspot/server/database/connection';
import {putInvoice} from '../../harness/billing';
import {type Demo, DEMO_GYM, DEMO_LOGINS} from '../demo';
import {buildDueFields, buildInvoice, GUEST_PASS} from './invoices';

const memberId = DEMO_LOGINS.longStanding.id;

const insertTopUp = async (
  db: Queryable,
  {gymId, now, today}: MemberCaller,
  amountMinor: number,
  status: 'succeeded' | 'failed',
): Promise<void> => {
  const outcome =
    status === 'succeeded'
      ? {balanceAfterMinor: (await getBalanceMinor(db, memberId)) + amountMinor}
      : {failureReason: 'declined' as const};
  await db
    .insertInto('walletTxns')
    .values({
      gymId,
      memberId,
      kind: 'topup',
      amountMinor,
      status,
      ...outcome,
      createdAt: now,
      postedAt: now,
      postedOn: today,
    })
    .execute();
};

/** Calls the server's functions directly, because the API dates every transaction now. */
export const seedWalletHistory = async ({
  context,
  office,
  getToday,
}: Demo): Promise<void> => {
  const {db} = context.database;
  const buildPastCaller = (daysAgo: number, time: string): MemberCaller => {
    const {id: gymId, timezone, currency} = DEMO_GYM;
    const today = addCalendarDays(getToday(), -daysAgo);
    const now = getZonedInstant(today, time, timezone);
    return {
      gymId,
      timezone,
      currency,
      today,
      now,
      memberId,
      authSessionId: '',
      isLapsed: false,
    };
  };
  const addEntry = (
    caller: MemberCaller,
    kind: 'charge' | 'refund',
    description: string,
    amountMinor: number,
  ): Promise<unknown> =>
    appendLedgerEntry(db, caller, {
      memberId,
      kind,
      description,
      amountMinor,
      invoiceId: null,
    });

  const payer = buildPastCaller(19, '18:22');
  const guestPass = await putInvoice(
    office,
    memberId,
    buildInvoice(
      memberId,
      payer.today,
      [GUEST_PASS],
      buildDueFields(payer.today),
    ),
  );

  await insertTopUp(db, buildPastCaller(64, '17:48'), 5000, 'succeeded');
  await addEntry(
    buildPastCaller(57, '19:12'),
    'charge',
    'Lifting straps',
    1400,
  );
  await addEntry(buildPastCaller(41, '08:15'), 'charge', 'Protein bar', 400);
  await addEntry(buildPastCaller(33, '19:05'), 'charge', 'Water bottle', 900);
  await addEntry(buildPastCaller(31, '18:40'), 'refund', 'Water bottle', 900);
  await payInvoice(db, payer, guestPass.id);
  // The Inbox is in insertion order, so the backdated receipt would be listed among today's items.
  await db
    .deleteFrom('notifications')
    .where('memberId', '=', memberId)
    .where('createdAt', '=', payer.now.toISOString())
    .execute();
  await insertTopUp(db, buildPastCaller(5, '09:38'), 2000, 'failed');
  await insertTopUp(db, buildPastCaller(5, '09:41'), 2000, 'succeeded');
  await addEntry(buildPastCaller(2, '08:04'), 'charge', 'Smoothie bar', 550);
};
