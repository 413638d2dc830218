import type {OfficeClass} from '@chalkspot/core/classes/contract';
import type {ClassSession, RosterEntry} from '@chalkspot/core/classes/records';
import {idSchema, type Page} from '@chalkspot/core/contract/schemas';
import {getCalendarDate} from '@chalkspot/core/time';
import {sql} from 'kysely';
import type {GymCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {assertBranchesInGym} from '../gyms/gyms';
import {createNotFoundError} from '../http/errors';
import {buildPage, decodeCursor} from '../http/paging';

const ROSTER_PAGE_SIZE = 100;

const getOfficeClass = (
  db: Queryable,
  gymId: string,
  sessionId: string,
): Promise<ClassSession> =>
  db
    .selectFrom('classSessions')
    .selectAll()
    .where('id', '=', sessionId)
    .where('gymId', '=', gymId)
    .executeTakeFirstOrThrow(() => createNotFoundError('class'));

export const saveClass = async (
  db: Queryable,
  {gymId, timezone, now, today}: GymCaller,
  sessionId: string,
  fields: OfficeClass,
): Promise<ClassSession> => {
  await assertBranchesInGym(db, gymId, [fields.branchId]);
  const startsAt = new Date(fields.startsAt).toISOString();
  await sql`SELECT save_class(
    ${gymId}, ${sessionId}, ${fields.branchId}, ${fields.name}, ${fields.category},
    ${fields.coachName}, ${fields.description}, ${getCalendarDate(startsAt, timezone)},
    ${startsAt}, ${fields.durationMin}, ${fields.capacity}, ${now}, ${today}
  )`.execute(db);
  return getOfficeClass(db, gymId, sessionId);
};

export const cancelClass = async (
  db: Queryable,
  {gymId, now}: GymCaller,
  sessionId: string,
): Promise<ClassSession> => {
  await sql`SELECT cancel_class(id, ${now}) FROM lock_class(${gymId}, ${sessionId})`.execute(
    db,
  );
  return getOfficeClass(db, gymId, sessionId);
};

export const listRoster = async (
  db: Queryable,
  gymId: string,
  sessionId: string,
  cursor: string | undefined,
): Promise<Page<RosterEntry>> => {
  await getOfficeClass(db, gymId, sessionId);
  const afterMemberId = decodeCursor(cursor, idSchema);
  let query = db
    .selectFrom('bookingDetails')
    .innerJoin('members', 'members.id', 'memberId')
    .selectAll('bookingDetails')
    .select('members.name as memberName')
    .where('sessionId', '=', sessionId)
    .orderBy('memberId')
    .limit(ROSTER_PAGE_SIZE + 1);
  if (afterMemberId) {
    query = query.where('memberId', '>', afterMemberId);
  }
  const rows = await query.execute();
  return buildPage(rows, row => row.memberId, ROSTER_PAGE_SIZE);
};
