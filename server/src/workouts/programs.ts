import type {Page} from '@chalkspot/core/contract/schemas';
import {MAX_PROGRAMS_PER_MEMBER} from '@chalkspot/core/workouts/limits';
import {computeProgress} from '@chalkspot/core/workouts/programs';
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
  const dayIds = programs.flatMap(program => program.days.map(day => day.id));
  const workouts =
    dayIds.length > 0
      ? await db
          .selectFrom('workouts')
          .select(['id', 'programDayId', 'startedAt'])
          .where('memberId', '=', memberId)
          .where('programDayId', 'in', dayIds)
          .orderBy('startedAt')
          .execute()
      : [];
  return {
    items: programs.map(program => ({
      ...program,
      ...computeProgress(program.days, workouts),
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
  runWithRecordLock(db, `programs:${input.memberId}`, async transaction => {
    const {memberId, title, assignedBy, days} = input;
    await getMember(transaction, gymId, memberId);
    await assertExercisesVisible(
      transaction,
      {gymId},
      days.flatMap(day => day.exercises.map(({exerciseId}) => exerciseId)),
    );
    const columns = {
      title,
      assignedBy,
      days: JSON.stringify(buildDays(programId, input)),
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
