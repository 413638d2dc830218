import type {Page} from '@chalkspot/core/contract/schemas';
import type {
  ExerciseResult,
  ExerciseSummary,
  PersonalRecord,
} from '@chalkspot/core/workouts/exerciseSchemas';
import {
  findBestLift,
  getRecordValue,
  listRecords,
  summarizeResults,
} from '@chalkspot/core/workouts/records';
import {sql} from 'kysely';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {selectVisibleExercises} from './exercises';

/** Reads a fixed number of index entries for each exercise, however long the history is. */
export const listExerciseSummaries = async (
  db: Queryable,
  caller: MemberCaller,
): Promise<Page<ExerciseSummary>> => {
  const {rows} = await sql<ExerciseResult>`
    WITH last_results AS (
      SELECT last_result.* FROM ${selectVisibleExercises(db, caller)} AS exercise
      CROSS JOIN LATERAL (
        SELECT * FROM exercise_results
        WHERE member_id = ${caller.memberId} AND exercise_id = exercise.id
        ORDER BY started_at DESC, workout_id DESC LIMIT 1
      ) AS last_result
    )
    SELECT DISTINCT ON (exercise_id, workout_id) exercise_id, workout_id, started_at, date, note, sets
    FROM (
      SELECT * FROM last_results
      UNION ALL
      SELECT best_result.* FROM last_results
      CROSS JOIN list_best_results(member_id, exercise_id, NULL, NULL) AS best_result
    ) AS candidates
    ORDER BY exercise_id, workout_id`.execute(db);
  return {items: summarizeResults(rows), nextCursor: null};
};

const buildPersonalRecord = (
  memberId: string,
  {exerciseId, bestLifts}: ExerciseSummary,
): PersonalRecord | undefined => {
  const [mainRecord] = listRecords(bestLifts);
  const heaviestLift = findBestLift('weight', bestLifts);
  return (
    mainRecord && {
      memberId,
      exerciseId,
      best1RmKg:
        mainRecord.kind === 'estimate' ? getRecordValue(mainRecord) : null,
      achievedAt: mainRecord.lift.startedAt,
      bestWeightKg: heaviestLift?.weightKg ?? null,
      bestWeightAt: heaviestLift?.startedAt ?? null,
      bestReps: findBestLift('reps', bestLifts)?.reps ?? null,
    }
  );
};

export const listPersonalRecords = async (
  db: Queryable,
  caller: MemberCaller,
): Promise<Page<PersonalRecord>> => {
  const {items} = await listExerciseSummaries(db, caller);
  return {
    items: items.flatMap(
      summary => buildPersonalRecord(caller.memberId, summary) ?? [],
    ),
    nextCursor: null,
  };
};
