import {
  idSchema,
  instantSchema,
  type Page,
} from '@chalkspot/core/contract/schemas';
import {addCalendarDays, getWeekStart} from '@chalkspot/core/time';
import {TREND_WEEK_COUNT} from '@chalkspot/core/workouts/trends';
import type {
  TrendWorkout,
  Workout,
  WorkoutListItem,
} from '@chalkspot/core/workouts/workoutSchemas';
import {z} from 'zod';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {createNotFoundError} from '../http/errors';
import {buildPage, decodeCursor, PAGE_SIZE} from '../http/paging';

const MAX_TREND_WORKOUT_COUNT = 2000;

export const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const sortKeySchema = z.tuple([instantSchema, idSchema]);

/** Returns the `startedAt` and the workout id before which a page starts. */
export const decodeWorkoutCursor = (
  cursor: string | undefined,
): [string, string] =>
  decodeCursor(cursor, sortKeySchema) ?? ['infinity', NIL_UUID];

export const getWorkout = async (
  db: Queryable,
  memberId: string,
  workoutId: string,
): Promise<Workout> => {
  const workout = await db
    .selectFrom('workouts')
    .selectAll()
    .where('id', '=', workoutId)
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow(() => createNotFoundError('workout'));
  return {
    ...workout,
    sets: workout.sets.map(set => ({...set, sessionId: workoutId})),
  };
};

export const listWorkouts = async (
  db: Queryable,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<WorkoutListItem>> => {
  const rows = await db
    .selectFrom('workouts')
    .select([
      'id',
      'memberId',
      'title',
      'programDayId',
      'date',
      'startedAt',
      'finishedAt',
      'editedAt',
      'setCount',
      'volumeKg',
      'exerciseIds',
    ])
    .where('memberId', '=', memberId)
    .where(eb =>
      eb(
        eb.refTuple('startedAt', 'id'),
        '<',
        eb.tuple(...decodeWorkoutCursor(cursor)),
      ),
    )
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return buildPage(rows, row => [row.startedAt, row.id]);
};

/** Covers one week more than the chart, because the phone's week can lag the gym's. */
export const listTrendWorkouts = async (
  db: Queryable,
  {memberId, today}: MemberCaller,
): Promise<Page<TrendWorkout>> => ({
  items: await db
    .selectFrom('workouts')
    .select(['id', 'date', 'volumeKg'])
    .where('memberId', '=', memberId)
    .where(
      'date',
      '>=',
      addCalendarDays(getWeekStart(today), -7 * TREND_WEEK_COUNT),
    )
    .orderBy('date', 'desc')
    .limit(MAX_TREND_WORKOUT_COUNT)
    .execute(),
  nextCursor: null,
});
