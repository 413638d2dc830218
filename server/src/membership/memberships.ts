import type {
  Membership,
  MembershipStatus,
} from '@chalkspot/core/membership/contract';
import {isLapsedStatus} from '@chalkspot/core/membership/status';
import type {CalendarDate} from '@chalkspot/core/time';
import {sql} from 'kysely';
import type {Queryable} from '../database/connection';
import {createNotFoundError} from '../http/errors';

/** Defaults to the day after the term. Null once the membership or its auto-renew is cancelled. */
const renewalDateColumn = sql<string | null>`
  CASE
    WHEN auto_renew THEN coalesce(office_renewal_date, office_end_date + 1)
    WHEN cancelled_at IS NULL AND auto_renew_cancelled_at IS NULL THEN office_renewal_date
  END + freeze_days_used
`.as('renewalDate');

/** Lists the member's terms, latest first, with their status on `today`. */
export const listMemberships = (
  db: Queryable,
  memberId: string,
  today: CalendarDate,
): Promise<Membership[]> =>
  db
    .selectFrom('memberships')
    .select([
      'id',
      'memberId',
      'planName',
      'branchIds',
      'startDate',
      'endDate',
      'autoRenew',
      'freezeDaysAllowed',
      'freezeDaysUsed',
      renewalDateColumn,
      sql<MembershipStatus>`get_membership_status(id, ${today})`.as('status'),
    ])
    .where('memberId', '=', memberId)
    .orderBy('startDate', 'desc')
    .orderBy('endDate', 'desc')
    .execute();

/** Returns the term valid on `today`, or else the latest started one, or else the next one. */
export const getCurrentMembership = async (
  db: Queryable,
  memberId: string,
  today: CalendarDate,
): Promise<Membership> => {
  const terms = await listMemberships(db, memberId, today);
  const currentTerm =
    terms.find(term => !isLapsedStatus(term.status)) ??
    terms.find(term => term.startDate <= today) ??
    terms.at(-1);
  if (!currentTerm) {
    throw createNotFoundError('membership');
  }
  return currentTerm;
};

/**
 * Locks the member's row, which guards all their terms and freezes, or throws a
 * 404. Take this lock before changing what a membership covers: booking takes
 * it in share mode, before any class lock.
 */
export const lockMemberships = async (
  transaction: Queryable,
  gymId: string,
  memberId: string,
): Promise<void> => {
  await transaction
    .selectFrom('members')
    .select('id')
    .where('id', '=', memberId)
    .where('gymId', '=', gymId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('member'));
};
