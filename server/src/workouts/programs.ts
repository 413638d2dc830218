import type {Page} from '@chalkspot/core/contract/schemas';
import {MAX_PROGRAMS_PER_MEMBER} from '@chalkspot/core/workouts/limits';
import type {
  OfficeProgram,
  Program,
  ProgramDay,
} from '@chalkspot/core/workouts/programSchemas';
import type {Queryable} from '../database/connection';
import {runWithRecordLock} from '../database/locks';
import {createNotFoundError, HttpError} from '../http/errors';
import {requestDeviceSync} from '../notifications/notifications';
import {getMember} from '../profile/members';
import {assertExercisesVisible} from './exercises';
import {replayProgress} from './programProgress';
import {getWorkoutLockId} from './revisions';

export const listPrograms = async (
  db: Queryable,
  memberId: string,
): Promise<Page<Program>> => {
  const programs = await db
    .selectFrom('programs')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('sequenceNumber', 'desc')
    .execute();
  return {
    items: programs.map(({progress, ...program}) => ({
      ...program,
      ...progress,
    })),
    nextCursor: null,
  };
};

const buildDays = (programId: string, {days}: OfficeProgram): ProgramDay[] =>
  days.map((day, order) => ({
    ...day,
    programId,
    order,
    exercises: day.exercises.map(exercise => ({...exercise, dayId: day.id})),
  }));

export const saveProgram = (
  db: Queryable,
  gymId: string,
  programId: string,
  input: OfficeProgram,
): Promise<Program> =>
  runWithRecordLock(db, getWorkoutLockId(input.memberId), async transaction => {
    const {memberId, title, assignedBy} = input;
    const days = buildDays(programId, input);
    await getMember(transaction, gymId, memberId);
    await assertExercisesVisible(
      transaction,
      {gymId},
      days.flatMap(day => day.exercises.map(({exerciseId}) => exerciseId)),
    );
    const columns = {
      title,
      assignedBy,
      days: JSON.stringify(days),
      progress: await replayProgress(transaction, {memberId, days}),
    };
    await transaction
      .insertInto('programs')
      .values({id: programId, gymId, memberId, ...columns})
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(columns)
          .where('programs.memberId', '=', memberId),
      )
      .execute();
    const {items} = await listPrograms(transaction, memberId);
    const program = items.find(({id}) => id === programId);
    if (!program) {
      throw createNotFoundError('program');
    }
    if (items.length > MAX_PROGRAMS_PER_MEMBER) {
      throw new HttpError(
        409,
        'program_limit',
        `A member can have at most ${MAX_PROGRAMS_PER_MEMBER} programs. Withdraw one first.`,
      );
    }
    await requestDeviceSync(transaction, memberId);
    return program;
  });

export const deleteProgram = (
  db: Queryable,
  gymId: string,
  programId: string,
): Promise<void> =>
  db.transaction().execute(async transaction => {
    const {memberId} = await transaction
      .deleteFrom('programs')
      .where('id', '=', programId)
      .where('gymId', '=', gymId)
      .returning('memberId')
      .executeTakeFirstOrThrow(() => createNotFoundError('program'));
    await requestDeviceSync(transaction, memberId);
  });
