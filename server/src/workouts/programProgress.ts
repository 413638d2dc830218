import {computeProgress} from '@chalkspot/core/workouts/programs';
import type {
  Program,
  ProgramWorkout,
} from '@chalkspot/core/workouts/programSchemas';
import type {Queryable} from '../database/connection';
import {NIL_UUID} from './history';

/** A round and its first workout. */
interface ReplayStart {
  round: number;
  startedAt: string;
  id: string;
}

const PROGRAM_START: ReplayStart = {
  round: 1,
  startedAt: '-infinity',
  id: NIL_UUID,
};

/** Replays the member's workouts of `days` from `start`, and returns the value of the `progress` column. */
export const replayProgress = async (
  db: Queryable,
  {memberId, days}: Pick<Program, 'memberId' | 'days'>,
  start = PROGRAM_START,
): Promise<string> => {
  const workouts = await db
    .selectFrom('workouts')
    .select(['id', 'programDayId', 'startedAt'])
    .where('memberId', '=', memberId)
    .where(
      'programDayId',
      'in',
      days.map(day => day.id),
    )
    .where(eb =>
      eb(
        eb.refTuple('startedAt', 'id'),
        '>=',
        eb.tuple(start.startedAt, start.id),
      ),
    )
    .execute();
  const progress = computeProgress(days, workouts, start.round);
  // When a change reopens the round at `start`, the round before it is needed too.
  return start.round > 1 && progress.round === start.round
    ? replayProgress(db, {memberId, days})
    : JSON.stringify(progress);
};

/**
 * Updates the programs affected by a write, given the workout's `versions` from
 * before and after it. A new workout replays only the last two rounds.
 */
export const refreshProgress = async (
  transaction: Queryable,
  memberId: string,
  versions: readonly ProgramWorkout[],
): Promise<void> => {
  if (versions.every(version => version.programDayId === null)) {
    return;
  }
  const programs = await transaction
    .selectFrom('programs')
    .selectAll()
    .where('memberId', '=', memberId)
    .execute();
  const affectedPrograms = programs.filter(({days}) =>
    days.some(day => versions.some(version => version.programDayId === day.id)),
  );
  for (const program of affectedPrograms) {
    const [firstWorkout] = program.progress.previousRoundWorkouts;
    const start =
      firstWorkout &&
      versions.every(version => version.startedAt > firstWorkout.startedAt)
        ? {...firstWorkout, round: program.progress.round - 1}
        : PROGRAM_START;
    await transaction
      .updateTable('programs')
      .set({progress: await replayProgress(transaction, program, start)})
      .where('id', '=', program.id)
      .execute();
  }
};
