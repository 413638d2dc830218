import type {Membership} from '@chalkspot/core/membership/contract';
import type {MemberCaller} from '../auth/callers';
import {releaseUncoveredBookings} from '../classes/cover';
import type {Queryable} from '../database/connection';
import {requestDeviceSync} from '../notifications/notifications';
import {getCurrentMembership, lockMemberships} from './memberships';

/** Cancels the auto-renew of the current term, and of any later term that the back office has already sent. */
export const cancelAutoRenew = (
  db: Queryable,
  caller: MemberCaller,
): Promise<Membership> =>
  db.transaction().execute(async transaction => {
    const {gymId, memberId, authSessionId, now, today} = caller;
    await lockMemberships(transaction, gymId, memberId);
    const term = await getCurrentMembership(transaction, memberId, today);
    await transaction
      .updateTable('memberships')
      .set({autoRenewCancelledAt: now})
      .where('memberId', '=', memberId)
      .where('startDate', '>=', term.startDate)
      .where('autoRenew', '=', true)
      .execute();
    await releaseUncoveredBookings(transaction, caller, memberId);
    await requestDeviceSync(transaction, memberId, authSessionId);
    return getCurrentMembership(transaction, memberId, today);
  });
