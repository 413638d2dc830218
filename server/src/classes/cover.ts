import {sql} from 'kysely';
import type {GymCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';

/**
 * Cancels the member's future bookings that their membership no longer covers,
 * notifies them and promotes from each waitlist. Call it in the transaction that
 * changed the cover, after `lockMemberships` and before `requestDeviceSync`.
 */
export const releaseUncoveredBookings = async (
  transaction: Queryable,
  {now, today}: Pick<GymCaller, 'now' | 'today'>,
  memberId: string,
): Promise<void> => {
  await sql`SELECT release_uncovered_bookings(${memberId}, ${now}, ${today})`.execute(
    transaction,
  );
};
