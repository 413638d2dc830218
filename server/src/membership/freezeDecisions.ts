import {buildLink} from '@chalkspot/core/links';
import type {
  FreezeDecision,
  FreezePeriod,
  FreezeRequest,
} from '@chalkspot/core/membership/contract';
import {
  findTermIssue,
  formatFreezePeriod,
} from '@chalkspot/core/membership/freezeRules';
import {type CalendarDate, countDaysBetween} from '@chalkspot/core/time';
import type {GymCaller} from '../auth/callers';
import {releaseUncoveredBookings} from '../classes/cover';
import type {Queryable} from '../database/connection';
import {createNotFoundError, HttpError} from '../http/errors';
import {
  type NewNotification,
  notifyMembers,
  requestDeviceSync,
} from '../notifications/notifications';
import {FREEZE_COLUMNS, getMembership, lockMemberships} from './memberships';

const getFreezeRequest = (
  db: Queryable,
  gymId: string,
  requestId: string,
): Promise<FreezeRequest> =>
  db
    .selectFrom('freezeRequests')
    .select(FREEZE_COLUMNS)
    .where('id', '=', requestId)
    .where('gymId', '=', gymId)
    .executeTakeFirstOrThrow(() => createNotFoundError('freeze request'));

const updateFreezeRequest = (
  transaction: Queryable,
  requestId: string,
  columns: Partial<FreezePeriod> & {status: FreezeDecision},
): Promise<FreezeRequest> =>
  transaction
    .updateTable('freezeRequests')
    .set(columns)
    .where('id', '=', requestId)
    .returning(FREEZE_COLUMNS)
    .executeTakeFirstOrThrow();

const createApprovalError = (message: string): HttpError =>
  new HttpError(409, 'freeze_not_approvable', message);

/** Returns the part of `request` from `today` on, or throws a 409 if its term no longer allows it. */
const getApprovablePeriod = async (
  db: Queryable,
  request: FreezeRequest,
  today: CalendarDate,
): Promise<FreezePeriod> => {
  if (request.endDate < today) {
    throw createApprovalError('Every day of this freeze has passed.');
  }
  const term = await getMembership(
    db,
    request.memberId,
    request.membershipId,
    today,
  );
  if (term.status === 'cancelled') {
    throw createApprovalError('The membership is cancelled.');
  }
  const startDate = request.startDate < today ? today : request.startDate;
  const days = countDaysBetween(startDate, request.endDate) + 1;
  const issue = findTermIssue({startDate, days}, term);
  if (issue) {
    throw createApprovalError(issue.message);
  }
  return {startDate, days};
};

const approveFreeze = async (
  transaction: Queryable,
  caller: GymCaller,
  request: FreezeRequest,
): Promise<FreezeRequest> => {
  const period = await getApprovablePeriod(transaction, request, caller.today);
  const freeze = await updateFreezeRequest(transaction, request.id, {
    ...period,
    status: 'approved',
  });
  await transaction
    .updateTable('memberships')
    .set(builder => ({
      freezeDaysUsed: builder('freezeDaysUsed', '+', period.days),
    }))
    .where('id', '=', request.membershipId)
    .execute();
  await releaseUncoveredBookings(transaction, caller, request.memberId);
  return freeze;
};

const buildDecisionNotification = (freeze: FreezeRequest): NewNotification => {
  const dates = formatFreezePeriod(freeze);
  const isApproved = freeze.status === 'approved';
  return {
    type: 'announcement',
    title: isApproved ? 'Freeze approved' : 'Freeze declined',
    body: isApproved
      ? `Your membership is frozen for ${dates}, and ends that much later.`
      : `Your gym declined the freeze for ${dates}. No freeze days were used.`,
    link: buildLink('membership'),
    urgency: 'normal',
  };
};

/** Repeating a decision changes nothing. The opposite one answers 409. */
export const decideFreeze = (
  db: Queryable,
  caller: GymCaller,
  requestId: string,
  status: FreezeDecision,
): Promise<FreezeRequest> =>
  db.transaction().execute(async transaction => {
    const {gymId, now} = caller;
    const {memberId} = await getFreezeRequest(transaction, gymId, requestId);
    await lockMemberships(transaction, gymId, memberId);
    // Read again, because a concurrent decision may have held the lock.
    const request = await getFreezeRequest(transaction, gymId, requestId);
    if (request.status === status) {
      return request;
    }
    if (request.status !== 'pending') {
      throw new HttpError(
        409,
        'already_decided',
        `This request is already ${request.status}.`,
      );
    }
    const freeze =
      status === 'approved'
        ? await approveFreeze(transaction, caller, request)
        : await updateFreezeRequest(transaction, requestId, {status});
    await notifyMembers(
      transaction,
      [memberId],
      buildDecisionNotification(freeze),
      now,
    );
    await requestDeviceSync(transaction, memberId);
    return freeze;
  });
