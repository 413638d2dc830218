import type {
  Membership,
  OfficeMembership,
} from '@chalkspot/core/membership/contract';
import type {GymCaller} from '../auth/callers';
import {releaseUncoveredBookings} from '../classes/cover';
import type {Queryable} from '../database/connection';
import {assertBranchesInGym} from '../gyms/gyms';
import {createNotFoundError} from '../http/errors';
import {requestDeviceSync} from '../notifications/notifications';
import {getMembership, lockMemberships} from './memberships';

/** Applies the consequences of a change to one term, and returns that term. */
const completeMembershipChange = async (
  transaction: Queryable,
  caller: GymCaller,
  memberId: string,
  membershipId: string,
): Promise<Membership> => {
  const changedTerm = await getMembership(
    transaction,
    memberId,
    membershipId,
    caller.today,
  );
  await releaseUncoveredBookings(transaction, caller, memberId);
  await requestDeviceSync(transaction, memberId);
  return changedTerm;
};

export const saveOfficeMembership = (
  db: Queryable,
  caller: GymCaller,
  membershipId: string,
  {
    memberId,
    endDate,
    renewalDate,
    autoRenew,
    ...sharedColumns
  }: OfficeMembership,
): Promise<Membership> =>
  db.transaction().execute(async transaction => {
    await lockMemberships(transaction, caller.gymId, memberId);
    await assertBranchesInGym(
      transaction,
      caller.gymId,
      sharedColumns.branchIds,
    );
    const officeColumns = {
      ...sharedColumns,
      officeEndDate: endDate,
      officeRenewalDate: renewalDate,
      officeAutoRenew: autoRenew,
    };
    await transaction
      .insertInto('memberships')
      .values({
        id: membershipId,
        gymId: caller.gymId,
        memberId,
        ...officeColumns,
      })
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(officeColumns)
          .where('memberships.memberId', '=', memberId),
      )
      .execute();
    return completeMembershipChange(
      transaction,
      caller,
      memberId,
      membershipId,
    );
  });

export const cancelMembership = (
  db: Queryable,
  caller: GymCaller,
  membershipId: string,
): Promise<Membership> =>
  db.transaction().execute(async transaction => {
    const {memberId} = await transaction
      .selectFrom('memberships')
      .select('memberId')
      .where('id', '=', membershipId)
      .where('gymId', '=', caller.gymId)
      .executeTakeFirstOrThrow(() => createNotFoundError('membership'));
    await lockMemberships(transaction, caller.gymId, memberId);
    await transaction
      .updateTable('memberships')
      .set({cancelledAt: caller.now})
      .where('id', '=', membershipId)
      .where('cancelledAt', 'is', null)
      .execute();
    return completeMembershipChange(
      transaction,
      caller,
      memberId,
      membershipId,
    );
  });
