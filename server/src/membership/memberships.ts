import type {
  FreezeRequest,
  Membership,
  MembershipStatus,
} from '@chalkspot/core/membership/contract';
import {isLapsedStatus} from '@chalkspot/core/membership/status';
import type {CalendarDate} from '@chalkspot/core/time';
import {sql} from 'kysely';
import type {Queryable} from '../database/connection';
import {createNotFoundError} from '../http/errors';

export const FREEZE_COLUMNS = [
  'id',
  'memberId',
  'membershipId',
  'startDate',
  'endDate',
  'days',
  'status',
] as const;

/** Defaults to the day after the term. Null once the membership or its auto-renew is cancelled. */
const renewalDateColumn = sql<string | null>`
  CASE
    WHEN auto_renew THEN coalesce(office_renewal_date, office_end_date + 1)
    WHEN cancelled_at IS NULL AND auto_renew_cancelled_at IS NULL THEN office_renewal_date
  END + freeze_days_used
`.as('renewalDate');

const listOpenFreezes = (
  db: Queryable,
  memberId: string,
  today: CalendarDate,
): Promise<FreezeRequest[]> =>
  db
    .selectFrom('freezeRequests')
    .select(FREEZE_COLUMNS)
    .where('memberId', '=', memberId)
    .where(
      sql<boolean>`(status = 'pending' OR (status = 'approved' AND end_date >= ${today}))`,
    )
    .orderBy('startDate')
    .execute();

/** Lists the member's terms, latest first, with their status on `today`. */
export const listMemberships = async (
  db: Queryable,
  memberId: string,
  today: CalendarDate,
): Promise<Membership[]> => {
  const terms = await db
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
  const freezes = await listOpenFreezes(db, memberId, today);
  return terms.map(term => ({...term, freezes}));
};

/** Throws a 404 unless the term belongs to the member. */
export const getMembership = async (
  db: Queryable,
  memberId: string,
  membershipId: string,
  today: CalendarDate,
): Promise<Membership> => {
  const terms = await listMemberships(db, memberId, today);
  const term = terms.find(({id}) => id === membershipId);
  if (!term) {
    throw createNotFoundError('membership');
  }
  return term;
};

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
