import type {Attendance} from '@chalkspot/core/classes/contract';
import type {Booking, CancelTerms} from '@chalkspot/core/classes/records';
import {
  getEarliestFreeCancelStart,
  getLatestBookableStart,
  getLatestCheckInStart,
} from '@chalkspot/core/classes/rules';
import type {Pool} from 'pg';
import type {GymCaller} from '../auth/callers';
import {buildBooking} from './bookings';
import {createKeyedLimit} from './keyedLimit';
import {createRefusalError, type SeatRefusal} from './refusals';
import type {BookingRow} from './tables';

/** One call holds the class lock and one waits for it. More would only occupy the pool. */
const MAX_CALLS_PER_CLASS = 2;

const BOOKING_COLUMNS = `id, member_id AS "memberId", session_id AS "sessionId", status,
  created_at AS "createdAt", late, cancel_reason AS "cancelReason", promoted_at AS "promotedAt",
  moved_from AS "movedFrom", starts_at AS "startsAt", outcome, waitlist_pos AS "waitlistPos", rating,
  branch_id AS "branchId", name, category, coach_name AS "coachName", description, date,
  duration_min AS "durationMin", capacity, booked_count AS "bookedCount",
  waitlist_count AS "waitlistCount", cancelled`;

/** A member, or the desk acting for `memberId`, which has no `authSessionId`. */
export interface SeatCaller extends Pick<GymCaller, 'gymId' | 'now' | 'today'> {
  memberId: string;
  authSessionId?: string;
}

/** Each method is one round trip to the database, and is safe to repeat. */
export interface SeatService {
  bookClass(caller: SeatCaller, sessionId: string): Promise<Booking>;
  cancelBooking(
    caller: SeatCaller,
    sessionId: string,
    expectedTerms?: CancelTerms,
  ): Promise<Booking>;
  markAttendance(
    caller: SeatCaller,
    sessionId: string,
    status: Attendance,
  ): Promise<Booking>;
}

interface Statement {
  name: string;
  text: string;
}

const buildStatement = (name: string, placeholders: string): Statement => ({
  name,
  text: `SELECT refusal, ${BOOKING_COLUMNS}
    FROM ${name}(${placeholders}), LATERAL (SELECT (details).*) AS booking`,
});

const BOOK = buildStatement('book_class', '$1, $2, $3, $4, $5, $6, $7');
const CANCEL = buildStatement('cancel_booking', '$1, $2, $3, $4, $5, $6, $7');
const MARK = buildStatement('mark_attendance', '$1, $2, $3, $4, $5, $6');

export const createSeatService = (pool: Pool): SeatService => {
  const limitByClass = createKeyedLimit(MAX_CALLS_PER_CLASS);

  const runStatement = async (
    statement: Statement,
    {gymId, memberId, now}: SeatCaller,
    sessionId: string,
    otherValues: (string | undefined)[],
  ): Promise<Booking> => {
    const {rows} = await limitByClass(sessionId, () =>
      pool.query<BookingRow & {refusal: SeatRefusal | null}>({
        ...statement,
        values: [gymId, sessionId, memberId, now.toISOString(), ...otherValues],
      }),
    );
    const [row] = rows;
    if (!row) {
      throw new Error(`${statement.name} returned no row`);
    }
    if (row.refusal) {
      throw createRefusalError(row.refusal);
    }
    return buildBooking(row);
  };

  return {
    bookClass: (caller, sessionId) =>
      runStatement(BOOK, caller, sessionId, [
        caller.authSessionId,
        caller.today,
        getLatestBookableStart(caller.now).toISOString(),
      ]),
    cancelBooking: (caller, sessionId, expectedTerms) =>
      runStatement(CANCEL, caller, sessionId, [
        caller.authSessionId,
        getEarliestFreeCancelStart(caller.now).toISOString(),
        expectedTerms,
      ]),
    markAttendance: (caller, sessionId, status) => {
      const latestStart =
        status === 'noShow' ? caller.now : getLatestCheckInStart(caller.now);
      return runStatement(MARK, caller, sessionId, [
        status,
        latestStart.toISOString(),
      ]);
    },
  };
};
