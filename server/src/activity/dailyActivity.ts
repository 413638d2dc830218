import {
  ACTIVITY_DAY_COUNT,
  type ActivityUpload,
  type DailyActivity,
} from '@chalkspot/core/activity/contract';
import {dateSchema, type Page} from '@chalkspot/core/contract/schemas';
import {type CalendarDate, getCalendarDate} from '@chalkspot/core/time';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {HttpError} from '../http/errors';
import {buildPage, decodeCursor} from '../http/paging';

/** UTC+14: no phone has a later local date. */
const MAX_OFFSET_TIMEZONE = 'Pacific/Kiritimati';

/** The first page covers the app's charts, even with two later dates uploaded from another zone. */
const ACTIVITY_PAGE_SIZE = ACTIVITY_DAY_COUNT + 2;

export const listDailyActivity = async (
  db: Queryable,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<DailyActivity>> => {
  const rows = await db
    .selectFrom('dailyActivity')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('date', '<', decodeCursor(cursor, dateSchema) ?? 'infinity')
    .orderBy('date', 'desc')
    .limit(ACTIVITY_PAGE_SIZE + 1)
    .execute();
  return buildPage(rows, row => row.date, ACTIVITY_PAGE_SIZE);
};

export const saveDailyActivity = async (
  db: Queryable,
  {memberId, now}: MemberCaller,
  date: CalendarDate,
  upload: ActivityUpload,
): Promise<DailyActivity> => {
  if (date > getCalendarDate(now, MAX_OFFSET_TIMEZONE)) {
    throw new HttpError(
      400,
      'future_date',
      'That day hasn’t started yet. Check the date on your phone.',
    );
  }
  return db
    .insertInto('dailyActivity')
    .values({memberId, date, ...upload})
    .onConflict(conflict =>
      conflict.columns(['memberId', 'date']).doUpdateSet(upload),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
};
