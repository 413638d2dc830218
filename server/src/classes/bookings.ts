import type {BookingsQuery} from '@chalkspot/core/classes/contract';
import type {
  Booking,
  BookingTotals,
  BookingWithEvents,
} from '@chalkspot/core/classes/records';
import {getRecentPeriodStart} from '@chalkspot/core/classes/rules';
import type {Page} from '@chalkspot/core/contract/schemas';
import {type RawBuilder, sql} from 'kysely';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {createNotFoundError} from '../http/errors';
import {buildPage, PAGE_SIZE} from '../http/paging';
import {buildCursorCondition, getStartKey} from './cursors';
import type {BookingRow} from './tables';

const MAX_EVENT_COUNT = 100;

/** The response schema drops the columns that do not belong to each level. */
export const buildBooking = (row: BookingRow): Booking => ({
  ...row,
  session: {...row, id: row.sessionId},
});

/** A class lasts at most 24 hours, so the first term spares older bookings the subquery. */
const buildUpcomingCondition = (now: Date): RawBuilder<boolean> => sql`(
  starts_at > ${now}::timestamptz - interval '24 hours'
  AND cancel_reason IS DISTINCT FROM 'member'
  AND ${now} < (
    SELECT starts_at + make_interval(mins => duration_min) FROM class_sessions WHERE id = session_id
  )
)`;

export const listBookings = async (
  db: Queryable,
  {memberId, now}: MemberCaller,
  {when, outcome, cursor}: BookingsQuery,
): Promise<Page<Booking>> => {
  const isUpcoming = buildUpcomingCondition(now);
  const direction = when === 'upcoming' ? 'asc' : 'desc';
  // Choosing the page first joins only its rows, even if the planner underestimates the history.
  let pageIds = db
    .selectFrom('bookings')
    .select('id')
    .where('memberId', '=', memberId)
    .where(when === 'upcoming' ? isUpcoming : sql<boolean>`NOT ${isUpcoming}`)
    .where(buildCursorCondition(cursor, direction))
    .orderBy('startsAt', direction)
    .orderBy('id', direction)
    .limit(PAGE_SIZE + 1);
  if (outcome === 'cancelled') {
    pageIds = pageIds.where('status', '=', 'cancelled');
  } else if (outcome) {
    pageIds = pageIds.where(
      sql`get_booking_outcome(status, late, cancel_reason)`,
      '=',
      outcome,
    );
  }
  const rows = await db
    .selectFrom('bookingDetails')
    .selectAll()
    .where('id', 'in', pageIds)
    .orderBy('startsAt', direction)
    .orderBy('id', direction)
    .execute();
  const {items, nextCursor} = buildPage(rows, getStartKey);
  return {items: items.map(buildBooking), nextCursor};
};

export const getBooking = async (
  db: Queryable,
  memberId: string,
  bookingId: string,
): Promise<BookingWithEvents> => {
  const row = await db
    .selectFrom('bookingDetails')
    .selectAll()
    .where('id', '=', bookingId)
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow(() => createNotFoundError('booking'));
  const latestEvents = await db
    .selectFrom('bookingEvents')
    .select(['type', 'occurredAt', 'classStartsAt'])
    .where('bookingId', '=', bookingId)
    .orderBy('sequenceNumber', 'desc')
    .limit(MAX_EVENT_COUNT)
    .execute();
  return {...buildBooking(row), events: latestEvents.reverse()};
};

export const findBookingStatus = async (
  db: Queryable,
  memberId: string,
  sessionId: string,
): Promise<Booking['status'] | undefined> => {
  const booking = await db
    .selectFrom('bookings')
    .select('status')
    .where('sessionId', '=', sessionId)
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return booking?.status;
};

export const getBookingTotals = async (
  db: Queryable,
  {memberId, now, timezone}: MemberCaller,
): Promise<BookingTotals> => {
  const bookings = db.selectFrom('bookings').where('memberId', '=', memberId);
  const recent = await bookings
    .select([
      sql<number>`count(*) FILTER (WHERE status = 'attended')`.as('attended'),
      sql<number>`count(*) FILTER (WHERE status = 'noShow')`.as('noShow'),
      sql<number>`count(*) FILTER (WHERE late)`.as('lateCancel'),
    ])
    .where('startsAt', '>=', getRecentPeriodStart(now).toISOString())
    .executeTakeFirstOrThrow();
  const months = await bookings
    .select([
      sql<string>`to_char(starts_at AT TIME ZONE ${timezone}, 'YYYY-MM')`.as(
        'month',
      ),
      db.fn.countAll<number>().as('count'),
    ])
    .where('status', '=', 'attended')
    .groupBy('month')
    .execute();
  return {
    recent,
    attendedByMonth: Object.fromEntries(
      months.map(({month, count}) => [month, count]),
    ),
  };
};
