import type {Queryable} from '../database/connection';

/** Names the lock that serialises the writes to one member's workouts and programs. */
export const getWorkoutLockId = (memberId: string): string =>
  `workouts:${memberId}`;

export const incrementRevision = async (
  transaction: Queryable,
  memberId: string,
): Promise<number> => {
  const {revision} = await transaction
    .insertInto('workoutRevisions')
    .values({memberId, revision: 1})
    .onConflict(conflict =>
      conflict.column('memberId').doUpdateSet(eb => ({
        revision: eb('workoutRevisions.revision', '+', 1),
      })),
    )
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
};

/** Reads the member's revision before calling `readData`, so the data includes every change up to it. */
export const readWithRevision = async <Data>(
  db: Queryable,
  memberId: string,
  readData: () => Promise<Data>,
): Promise<Data & {revision: number}> => {
  const row = await db
    .selectFrom('workoutRevisions')
    .select('revision')
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return {...(await readData()), revision: row?.revision ?? 0};
};
