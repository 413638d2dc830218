import type {Page} from '@chalkspot/core/contract/schemas';
import {addCalendarDays} from '@chalkspot/core/time';
import type {
  DatedLift,
  ExerciseResult,
} from '@chalkspot/core/workouts/exerciseSchemas';
import {
  findTopLift,
  listDatedLifts,
  listRecords,
  selectBestLifts,
} from '@chalkspot/core/workouts/records';
import {sql} from 'kysely';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {buildPage, PAGE_SIZE} from '../http/paging';
import {assertExercisesVisible} from './exercises';
import {decodeWorkoutCursor} from './history';

/** Older results are reduced to the best one of each month. */
const FULL_DETAIL_DAY_COUNT = 366;

const listEarlierBestLifts = async (
  db: Queryable,
  memberId: string,
  {exerciseId, startedAt, workoutId}: ExerciseResult,
): Promise<DatedLift[]> => {
  const {rows} = await sql<ExerciseResult>`
    SELECT * FROM list_best_results(${memberId}, ${exerciseId}, ${startedAt}, ${workoutId})`.execute(
    db,
  );
  return selectBestLifts(rows.flatMap(listDatedLifts));
};

export const listExerciseResults = async (
  db: Queryable,
  caller: MemberCaller,
  exerciseId: string,
  cursor: string | undefined,
): Promise<Page<ExerciseResult> & {earlierBestLifts: DatedLift[]}> => {
  await assertExercisesVisible(db, caller, [exerciseId]);
  const rows = await db
    .selectFrom('exerciseResults')
    .selectAll()
    .where('memberId', '=', caller.memberId)
    .where('exerciseId', '=', exerciseId)
    .where(eb =>
      eb(
        eb.refTuple('startedAt', 'workoutId'),
        '<',
        eb.tuple(...decodeWorkoutCursor(cursor)),
      ),
    )
    .orderBy('startedAt', 'desc')
    .orderBy('workoutId', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = buildPage(rows, row => [row.startedAt, row.workoutId]);
  const oldestResult = page.items.at(-1);
  return {
    ...page,
    earlierBestLifts:
      page.nextCursor && oldestResult
        ? await listEarlierBestLifts(db, caller.memberId, oldestResult)
        : [],
  };
};

const keepChartedSets = (result: ExerciseResult): ExerciseResult => {
  const chartedSets = [
    findTopLift(result.sets),
    ...listRecords(result.sets).map(record => record.lift),
  ];
  return {
    ...result,
    sets: result.sets.filter(set => chartedSets.includes(set)),
  };
};

export const listExerciseProgress = async (
  db: Queryable,
  caller: MemberCaller,
  exerciseId: string,
): Promise<Page<ExerciseResult>> => {
  await assertExercisesVisible(db, caller, [exerciseId]);
  const fullDetailStart = addCalendarDays(caller.today, -FULL_DETAIL_DAY_COUNT);
  const {rows} = await sql<ExerciseResult>`
    SELECT DISTINCT ON (month, recent_workout_id)
      exercise_id, workout_id, started_at, date, '' AS note, sets,
      date_trunc('month', date::timestamp)::date AS month,
      CASE WHEN date >= ${fullDetailStart} THEN workout_id END AS recent_workout_id
    FROM exercise_results
    WHERE member_id = ${caller.memberId} AND exercise_id = ${exerciseId}
    ORDER BY month, recent_workout_id, estimate_score DESC, weight_score DESC, reps_score DESC, started_at`.execute(
    db,
  );
  return {items: rows.map(keepChartedSets), nextCursor: null};
};
