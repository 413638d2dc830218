import type {ScheduleQuery} from '@chalkspot/core/classes/contract';
import type {ScheduledClass} from '@chalkspot/core/classes/records';
import {SCHEDULE_DAY_COUNT} from '@chalkspot/core/classes/rules';
import type {Page} from '@chalkspot/core/contract/schemas';
import {
  addCalendarDays,
  type CalendarDate,
  getZonedInstant,
} from '@chalkspot/core/time';
import {type RawBuilder, type SelectQueryBuilder, sql} from 'kysely';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import type {Tables} from '../database/tables';
import {assertBranchesInGym} from '../gyms/gyms';
import {createNotFoundError} from '../http/errors';
import {buildPage} from '../http/paging';
import {buildCursorCondition, getStartKey} from './cursors';

const SCHEDULE_PAGE_SIZE = 100;
const MAX_CATEGORY_COUNT = 100;

const buildCoverRefusal = ({
  memberId,
  today,
}: MemberCaller): RawBuilder<ScheduledClass['coverRefusal']> =>
  sql`get_cover_refusal(${memberId}, branch_id, date, ${today})`;

/** Selects the gym's classes, each with the reason that the member's cover excludes it. */
export const selectScheduledClasses = (
  db: Queryable,
  caller: MemberCaller,
): SelectQueryBuilder<Tables, 'classSessions', ScheduledClass> =>
  db
    .selectFrom('classSessions')
    .selectAll()
    .select(buildCoverRefusal(caller).as('coverRefusal'))
    .where('gymId', '=', caller.gymId);

const buildDayRangeCondition = (
  firstDate: CalendarDate,
  dayCount: number,
  timezone: string,
): RawBuilder<boolean> => {
  const getDayStart = (date: CalendarDate): string =>
    getZonedInstant(date, '00:00', timezone).toISOString();
  return sql`starts_at >= ${getDayStart(firstDate)}
    AND starts_at < ${getDayStart(addCalendarDays(firstDate, dayCount))}`;
};

export const listClasses = async (
  db: Queryable,
  caller: MemberCaller,
  {date = caller.today, days, branchId, cursor}: ScheduleQuery,
): Promise<Page<ScheduledClass>> => {
  let page = db
    .selectFrom('classSessions')
    .selectAll()
    .where(buildDayRangeCondition(date, days, caller.timezone))
    .where(buildCursorCondition(cursor, 'asc'))
    .where('gymId', '=', caller.gymId)
    .orderBy('startsAt')
    .orderBy('id')
    .limit(SCHEDULE_PAGE_SIZE + 1);
  if (branchId) {
    await assertBranchesInGym(db, caller.gymId, [branchId]);
    page = page.where('branchId', '=', branchId);
  }
  // Cover is the costly column, so it is computed once for each branch and date.
  const {rows} = await sql<ScheduledClass>`
    WITH page AS ${page}, cover AS MATERIALIZED (
      SELECT branch_id, date, ${buildCoverRefusal(caller)} AS cover_refusal
      FROM page GROUP BY branch_id, date
    )
    SELECT * FROM page JOIN cover USING (branch_id, date) ORDER BY starts_at, id`.execute(
    db,
  );
  return buildPage(rows, getStartKey, SCHEDULE_PAGE_SIZE);
};

export const listCategories = async (
  db: Queryable,
  {gymId, today, timezone}: MemberCaller,
): Promise<Page<string>> => {
  const rows = await db
    .selectFrom('classSessions')
    .select('category')
    .distinct()
    .where('gymId', '=', gymId)
    .where(buildDayRangeCondition(today, SCHEDULE_DAY_COUNT, timezone))
    .orderBy('category')
    .limit(MAX_CATEGORY_COUNT)
    .execute();
  return {items: rows.map(row => row.category), nextCursor: null};
};

export const getClass = (
  db: Queryable,
  caller: MemberCaller,
  sessionId: string,
): Promise<ScheduledClass> =>
  selectScheduledClasses(db, caller)
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => createNotFoundError('class'));
