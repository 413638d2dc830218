import type {
  Member,
  MemberChanges,
  OfficeMember,
} from '@chalkspot/core/profile/contract';
import {validateBirthDate} from '@chalkspot/core/profile/fields';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {isConstraintViolation} from '../database/constraints';
import {runWithRecordLock} from '../database/locks';
import {assertBranchesInGym} from '../gyms/gyms';
import {createNotFoundError, HttpError} from '../http/errors';
import {requestDeviceSync} from '../notifications/notifications';

/** Throws a 404 unless the member belongs to the gym. */
export const getMember = (
  db: Queryable,
  gymId: string,
  memberId: string,
): Promise<Member> =>
  db
    .selectFrom('members')
    .select([
      'id',
      'gymId',
      'id as authSubject',
      'name',
      'email',
      'phone',
      'birthDate',
      'photoUrl',
      'fitnessGoal',
      'stepGoal',
      'leaderboardOptIn',
      'homeBranchId',
    ])
    .where('id', '=', memberId)
    .where('gymId', '=', gymId)
    .executeTakeFirstOrThrow(() => createNotFoundError('member'));

export const updateMember = async (
  db: Queryable,
  {gymId, memberId, authSessionId, today}: MemberCaller,
  changes: MemberChanges,
): Promise<Member> => {
  const {name, ...columns} = changes;
  const birthDateMessage =
    columns.birthDate && validateBirthDate(columns.birthDate, today);
  if (birthDateMessage) {
    throw new HttpError(400, 'invalid_input', `birthDate: ${birthDateMessage}`);
  }
  if (Object.keys(changes).length > 0) {
    await db
      .updateTable('members')
      .set({...columns, profileName: name})
      .where('id', '=', memberId)
      .execute();
    await requestDeviceSync(db, memberId, authSessionId);
  }
  return getMember(db, gymId, memberId);
};

export const saveOfficeMember = async (
  db: Queryable,
  gymId: string,
  memberId: string,
  {name, email, homeBranchId}: OfficeMember,
): Promise<Member> => {
  await assertBranchesInGym(db, gymId, [homeBranchId]);
  const officeColumns = {officeName: name, email, homeBranchId};
  try {
    await runWithRecordLock(db, memberId, transaction =>
      transaction
        .insertInto('members')
        .values({id: memberId, gymId, ...officeColumns})
        .onConflict(conflict =>
          conflict
            .column('id')
            .doUpdateSet(officeColumns)
            .where('members.gymId', '=', gymId),
        )
        .execute(),
    );
  } catch (error) {
    if (isConstraintViolation(error, 'members_email_key')) {
      throw new HttpError(
        409,
        'email_taken',
        `Another member of this gym has the e-mail ${email}.`,
      );
    }
    throw error;
  }
  return getMember(db, gymId, memberId);
};
