import type {Branch, Gym, GymDetails} from '@chalkspot/core/gyms/contract';
import type {Queryable} from '../database/connection';
import {runWithRecordLock} from '../database/locks';
import {createNotFoundError} from '../http/errors';

export const getGym = async (db: Queryable, gymId: string): Promise<Gym> => {
  const gym = await db
    .selectFrom('gyms')
    .select([
      'id',
      'code',
      'name',
      'timezone',
      'currency',
      'contactEmail',
      'contactPhone',
      'sellerName',
      'sellerAddress',
      'sellerTaxId',
    ])
    .where('id', '=', gymId)
    .executeTakeFirstOrThrow();
  const branches = await db
    .selectFrom('branches')
    .selectAll()
    .where('gymId', '=', gymId)
    .orderBy('name')
    .execute();
  return {...gym, branches};
};

export const saveGymDetails = async (
  db: Queryable,
  gymId: string,
  details: GymDetails,
): Promise<Gym> => {
  await db.updateTable('gyms').set(details).where('id', '=', gymId).execute();
  return getGym(db, gymId);
};

export const saveBranch = (db: Queryable, branch: Branch): Promise<Branch> =>
  runWithRecordLock(db, branch.id, transaction =>
    transaction
      .insertInto('branches')
      .values(branch)
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet({name: branch.name})
          .where('branches.gymId', '=', branch.gymId),
      )
      .returningAll()
      .executeTakeFirstOrThrow(() => createNotFoundError('branch')),
  );

/** Throws a 404 unless every one of `branchIds` belongs to the gym. */
export const assertBranchesInGym = async (
  db: Queryable,
  gymId: string,
  branchIds: string[],
): Promise<void> => {
  const branches = await db
    .selectFrom('branches')
    .select('id')
    .where('gymId', '=', gymId)
    .where('id', 'in', branchIds)
    .execute();
  if (branches.length < new Set(branchIds).size) {
    throw createNotFoundError('branch');
  }
};
