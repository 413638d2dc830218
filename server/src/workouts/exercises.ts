import type {Page} from '@chalkspot/core/contract/schemas';
import type {
  Exercise,
  ExerciseInput,
} from '@chalkspot/core/workouts/exerciseSchemas';
import {
  EXERCISE_LIMIT_MESSAGE,
  MAX_CUSTOM_EXERCISES,
} from '@chalkspot/core/workouts/limits';
import type {SelectQueryBuilder} from 'kysely';
import type {Queryable} from '../database/connection';
import {runWithRecordLock} from '../database/locks';
import type {Tables} from '../database/tables';
import {createNotFoundError, HttpError} from '../http/errors';

/** A member, or the gym itself when `memberId` is absent. */
export interface ExerciseOwner {
  gymId: string;
  memberId?: string;
}

export const selectVisibleExercises = (
  db: Queryable,
  {gymId, memberId}: ExerciseOwner,
): SelectQueryBuilder<Tables, 'exercises', {id: string}> =>
  db
    .selectFrom('exercises')
    .select('id')
    .where(eb =>
      eb.or([
        eb('ownerId', 'is', null),
        eb('ownerId', 'in', [gymId, memberId ?? gymId]).and(
          'gymId',
          '=',
          gymId,
        ),
      ]),
    );

export const listExercises = async (
  db: Queryable,
  owner: ExerciseOwner,
): Promise<Page<Exercise>> => ({
  items: await selectVisibleExercises(db, owner)
    .select(['name', 'muscle', 'equipment', 'memberId'])
    .orderBy('name')
    .execute(),
  nextCursor: null,
});

/** Throws a 404 unless `owner` can see each of `exerciseIds`. */
export const assertExercisesVisible = async (
  db: Queryable,
  owner: ExerciseOwner,
  exerciseIds: string[],
): Promise<void> => {
  const uniqueIds = [...new Set(exerciseIds)];
  const rows = await selectVisibleExercises(db, owner)
    .where(eb => eb('id', '=', eb.fn.any(eb.val(uniqueIds))))
    .execute();
  if (rows.length < uniqueIds.length) {
    throw createNotFoundError('exercise');
  }
};

export const saveExercise = (
  db: Queryable,
  owner: ExerciseOwner,
  exerciseId: string,
  input: ExerciseInput,
): Promise<Exercise> => {
  const {gymId, memberId = null} = owner;
  const ownerId = memberId ?? gymId;
  return runWithRecordLock(db, `exercises:${ownerId}`, async transaction => {
    const exercise = await transaction
      .insertInto('exercises')
      .values({id: exerciseId, gymId, memberId, ...input})
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(input)
          .where('exercises.ownerId', '=', ownerId)
          .where('exercises.gymId', '=', gymId),
      )
      .returningAll()
      .executeTakeFirstOrThrow(() => createNotFoundError('exercise'));
    const ownedRows = await transaction
      .selectFrom('exercises')
      .select('id')
      .where('ownerId', '=', ownerId)
      .where('gymId', '=', gymId)
      .execute();
    if (ownedRows.length > MAX_CUSTOM_EXERCISES) {
      throw new HttpError(409, 'exercise_limit', EXERCISE_LIMIT_MESSAGE);
    }
    return exercise;
  });
};
