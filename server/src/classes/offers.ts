import type {ClassOffer} from '@chalkspot/core/classes/contract';
import type {ClassSession} from '@chalkspot/core/classes/records';
import {
  getBookingRefusal,
  getRecentPeriodStart,
} from '@chalkspot/core/classes/rules';
import {type RawBuilder, sql} from 'kysely';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {findBookingStatus} from './bookings';
import {getClass, selectScheduledClasses} from './schedule';

const MIN_USUAL_VISIT_COUNT = 2;

type ClassSeries = Pick<ClassSession, 'branchId' | 'name'>;

/** The weekday and time on the gym's clocks, which a daylight saving change leaves alone. */
const buildWeeklySlot = (timezone: string): RawBuilder<string> =>
  sql`to_char(starts_at AT TIME ZONE ${timezone}, 'ID HH24:MI')`;

const selectNextInSeries = (
  db: Queryable,
  caller: MemberCaller,
  {branchId, name}: ClassSeries,
): ReturnType<typeof selectScheduledClasses> =>
  selectScheduledClasses(db, caller)
    .where('branchId', '=', branchId)
    .where('name', '=', name)
    .where('cancelled', '=', false)
    .where('startsAt', '>', caller.now.toISOString())
    .orderBy('startsAt')
    .limit(1);

/** A kept seat counts as a visit, because some gyms never mark attendance. */
const findUsualSlot = (
  db: Queryable,
  {memberId, now, timezone}: MemberCaller,
): Promise<(ClassSeries & {weeklySlot: string}) | undefined> =>
  db
    .selectFrom('classSessions')
    .select(['branchId', 'name', buildWeeklySlot(timezone).as('weeklySlot')])
    // An array keeps the planner on the primary key. For a join it may scan every class.
    .where(
      sql<boolean>`id = ANY (ARRAY(
        SELECT session_id FROM bookings
        WHERE member_id = ${memberId} AND status IN ('attended', 'booked')
          AND starts_at BETWEEN ${getRecentPeriodStart(now)} AND ${now}
      ))`,
    )
    .groupBy(['branchId', 'name', 'weeklySlot'])
    .having(db.fn.countAll(), '>=', MIN_USUAL_VISIT_COUNT)
    .orderBy(db.fn.countAll(), 'desc')
    .orderBy(builder => builder.fn.max('startsAt'), 'desc')
    .limit(1)
    .executeTakeFirst();

export const getUsualClass = async (
  db: Queryable,
  caller: MemberCaller,
): Promise<ClassOffer> => {
  const slot = await findUsualSlot(db, caller);
  const session =
    slot &&
    (await selectNextInSeries(db, caller, slot)
      .where(buildWeeklySlot(caller.timezone), '=', slot.weeklySlot)
      .executeTakeFirst());
  if (!session || getBookingRefusal(session, caller.now)) {
    return {session: null};
  }
  const status = await findBookingStatus(db, caller.memberId, session.id);
  return {session: !status || status === 'cancelled' ? session : null};
};

/** Returns the class itself while it is still to come. */
export const getNextOccurrence = async (
  db: Queryable,
  caller: MemberCaller,
  sessionId: string,
): Promise<ClassOffer> => {
  const session = await getClass(db, caller, sessionId);
  const nextSession = await selectNextInSeries(db, caller, session)
    .where('startsAt', '>=', session.startsAt)
    .executeTakeFirst();
  return {session: nextSession ?? null};
};
