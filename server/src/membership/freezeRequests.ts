import type {
  FreezePeriod,
  FreezeRequest,
} from '@chalkspot/core/membership/contract';
import {
  findFreezeBlocker,
  findFreezeRequestIssue,
} from '@chalkspot/core/membership/freezeRules';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {HttpError} from '../http/errors';
import {requestDeviceSync} from '../notifications/notifications';
import {
  FREEZE_COLUMNS,
  getCurrentMembership,
  lockMemberships,
} from './memberships';

export const requestFreeze = (
  db: Queryable,
  {gymId, memberId, authSessionId, now, today}: MemberCaller,
  period: FreezePeriod,
): Promise<FreezeRequest> =>
  db.transaction().execute(async transaction => {
    await lockMemberships(transaction, gymId, memberId);
    const membership = await getCurrentMembership(transaction, memberId, today);
    if (findFreezeBlocker(membership, today) === 'pending') {
      throw new HttpError(
        409,
        'freeze_pending',
        'You already have a freeze request waiting for your gym.',
      );
    }
    const issue = findFreezeRequestIssue(period, membership, today);
    if (issue) {
      throw new HttpError(400, 'invalid_freeze', issue.message);
    }
    await requestDeviceSync(transaction, memberId, authSessionId);
    return transaction
      .insertInto('freezeRequests')
      .values({
        ...period,
        gymId,
        memberId,
        membershipId: membership.id,
        status: 'pending',
        createdAt: now,
      })
      .returning(FREEZE_COLUMNS)
      .executeTakeFirstOrThrow();
  });
