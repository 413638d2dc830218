import {type CalendarDate, getCalendarDate} from '@chalkspot/core/time';
import {getBestScore} from '@chalkspot/core/workouts/records';
import {buildOverview, listResults} from '@chalkspot/core/workouts/results';
import type {
  Workout,
  WorkoutContent,
  WorkoutInput,
} from '@chalkspot/core/workouts/workoutSchemas';
import type {Insertable} from 'kysely';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {runWithRecordLock} from '../database/locks';
import type {Tables} from '../database/tables';
import {createNotFoundError, HttpError} from '../http/errors';
import {requestDeviceSync} from '../notifications/notifications';
import {assertExercisesVisible} from './exercises';
import {getWorkout} from './history';
import {refreshProgress} from './programProgress';
import {getWorkoutLockId, incrementRevision} from './revisions';

const getStartDate = (startedAt: string, gymTimezone: string): CalendarDate =>
  startedAt.endsWith('Z')
    ? getCalendarDate(startedAt, gymTimezone)
    : startedAt.slice(0, 'YYYY-MM-DD'.length);

const normalizeWorkout = (
  workoutId: string,
  input: WorkoutInput,
  gymTimezone: string,
): WorkoutContent => ({
  ...input,
  id: workoutId,
  date: input.date ?? getStartDate(input.startedAt, gymTimezone),
  startedAt: new Date(input.startedAt).toISOString(),
  finishedAt: new Date(input.finishedAt).toISOString(),
  editedAt: new Date(input.editedAt).toISOString(),
  sets: [...input.sets].sort((left, right) => left.order - right.order),
});

const findTombstone = (
  db: Queryable,
  memberId: string,
  workoutId: string,
): Promise<{revision: number | null} | undefined> =>
  db
    .selectFrom('deletedWorkouts')
    .select('revision')
    .where('memberId', '=', memberId)
    .where('id', '=', workoutId)
    .executeTakeFirst();

export const buildResultRows = (
  memberId: string,
  workout: WorkoutContent,
): Insertable<Tables['exerciseResults']>[] =>
  listResults(workout).map(result => ({
    ...result,
    memberId,
    estimateScore: getBestScore('estimate', result.sets),
    weightScore: getBestScore('weight', result.sets),
    repsScore: getBestScore('reps', result.sets),
    sets: JSON.stringify(result.sets),
  }));

const replaceResults = async (
  transaction: Queryable,
  memberId: string,
  workout: WorkoutContent,
): Promise<void> => {
  await transaction
    .deleteFrom('exerciseResults')
    .where('workoutId', '=', workout.id)
    .execute();
  const rows = buildResultRows(memberId, workout);
  if (rows.length > 0) {
    await transaction.insertInto('exerciseResults').values(rows).execute();
  }
};

const writeWorkout = async (
  transaction: Queryable,
  caller: MemberCaller,
  workout: WorkoutContent,
): Promise<void> => {
  const {memberId, authSessionId} = caller;
  await assertExercisesVisible(
    transaction,
    caller,
    workout.sets.map(set => set.exerciseId),
  );
  const columns = {
    ...buildOverview(workout),
    revision: await incrementRevision(transaction, memberId),
    sets: JSON.stringify(workout.sets),
    entries: JSON.stringify(workout.entries),
  };
  await transaction
    .insertInto('workouts')
    .values({memberId, ...columns})
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(columns)
        .where('workouts.memberId', '=', memberId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('workout'));
  await replaceResults(transaction, memberId, workout);
  await requestDeviceSync(transaction, memberId, authSessionId);
};

/** Stores `input` unless the stored version's `editedAt` is as late, and returns the version that stands. */
export const saveWorkout = (
  db: Queryable,
  caller: MemberCaller,
  workoutId: string,
  input: WorkoutInput,
): Promise<Workout> => {
  const {memberId, timezone} = caller;
  const workout = normalizeWorkout(workoutId, input, timezone);
  return runWithRecordLock(
    db,
    getWorkoutLockId(memberId),
    async transaction => {
      if (await findTombstone(transaction, memberId, workoutId)) {
        throw new HttpError(
          410,
          'workout_deleted',
          'This workout has been deleted.',
        );
      }
      const stored = await transaction
        .selectFrom('workouts')
        .select(['id', 'programDayId', 'startedAt', 'editedAt'])
        .where('id', '=', workoutId)
        .where('memberId', '=', memberId)
        .executeTakeFirst();
      if (!stored || stored.editedAt < workout.editedAt) {
        await writeWorkout(transaction, caller, workout);
        await refreshProgress(
          transaction,
          memberId,
          stored ? [stored, workout] : [workout],
        );
      }
      return getWorkout(transaction, memberId, workoutId);
    },
  );
};

/** An unknown `workoutId` answers 404 and still gets a tombstone, since its upload may be in flight. */
export const deleteWorkout = async (
  db: Queryable,
  {memberId, authSessionId}: MemberCaller,
  workoutId: string,
): Promise<{revision: number}> => {
  const {revision} = await runWithRecordLock(
    db,
    getWorkoutLockId(memberId),
    async transaction => {
      const tombstone = await findTombstone(transaction, memberId, workoutId);
      if (tombstone) {
        return tombstone;
      }
      const deletedRow = await transaction
        .deleteFrom('workouts')
        .where('id', '=', workoutId)
        .where('memberId', '=', memberId)
        .returning(['id', 'programDayId', 'startedAt'])
        .executeTakeFirst();
      if (deletedRow) {
        await refreshProgress(transaction, memberId, [deletedRow]);
        await requestDeviceSync(transaction, memberId, authSessionId);
      }
      return transaction
        .insertInto('deletedWorkouts')
        .values({
          memberId,
          id: workoutId,
          revision: deletedRow
            ? await incrementRevision(transaction, memberId)
            : null,
        })
        .returning('revision')
        .executeTakeFirstOrThrow();
    },
  );
  if (revision === null) {
    throw createNotFoundError('workout');
  }
  return {revision};
};
