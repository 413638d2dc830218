import type {Member, OfficeMember} from '@chalkspot/core/profile/contract';
import type {Queryable} from '../database/connection';
import {isConstraintViolation} from '../database/constraints';
import {runWithRecordLock} from '../database/locks';
import {assertBranchesInGym} from '../gyms/gyms';
import {createNotFoundError, HttpError} from '../http/errors';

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
