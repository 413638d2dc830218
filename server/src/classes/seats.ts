import type {Attendance} from '@chalkspot/core/classes/contract';
import type {Booking, CancelTerms} from '@chalkspot/core/classes/records';
import {
  getEarliestFreeCancelStart,
  getLatestBookableStart,
  getLatestCheckInStart,
} from '@chalkspot/core/classes/rules';
import type {Pool} from 'pg';
import type {GymCaller} from '../auth/callers';
import {createBatcher} from '../database/batcher';
import {runPreparedStatement} from '../database/connection';
import {buildBooking} from './bookings';
import {createRefusalError, type SeatRefusal} from './refusals';
import type {BookingRow} from './tables';

/** Bounds how long one transaction holds its member and class locks. */
const MAX_BATCH_SIZE = 100;
const MAX_CONCURRENT_BATCHES = 3;

export const BOOKING_COLUMNS = `id, member_id AS "memberId", session_id AS "sessionId", status,
  created_at AS "createdAt", late, cancel_reason AS "cancelReason", promoted_at AS "promotedAt",
  moved_from AS "movedFrom", starts_at AS "startsAt", outcome, waitlist_pos AS "waitlistPos", rating,
  branch_id AS "branchId", name, category, coach_name AS "coachName", description, date,
  duration_min AS "durationMin", capacity, booked_count AS "bookedCount",
  waitlist_count AS "waitlistCount", cancelled`;

const RUN_COMMANDS_STATEMENT = {
  name: 'runSeatCommands',
  text: `SELECT refusal, ${BOOKING_COLUMNS}
    FROM run_seat_commands($1, $2, $3), LATERAL (SELECT (details).*) AS booking`,
};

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

/** An element of `p_commands` in the SQL function run_seat_commands. */
interface SeatCommand extends SeatCaller {
  action: 'book' | 'cancel' | 'markAttendance';
  sessionId: string;
  /** The class start at which the time rule of `action` changes its answer. */
  startLimit: Date;
  expectedTerms?: CancelTerms;
  status?: Attendance;
}

type SeatResult = BookingRow & {refusal: SeatRefusal | null};

export const createSeatService = (pool: Pool): SeatService => {
  // A rush on one class occupies one connection of the pool.
  const enqueueCommand = createBatcher<SeatCommand, SeatResult>({
    maxBatchSize: MAX_BATCH_SIZE,
    maxConcurrentBatches: MAX_CONCURRENT_BATCHES,
    getKey: ({sessionId}) => sessionId,
    runBatch: commands =>
      runPreparedStatement(pool, RUN_COMMANDS_STATEMENT, [
        commands.map(({memberId}) => memberId),
        commands.map(({sessionId}) => sessionId),
        JSON.stringify(commands),
      ]),
  });

  const runCommand = async (command: SeatCommand): Promise<Booking> => {
    const result = await enqueueCommand(command);
    if (!result) {
      throw new Error(
        `run_seat_commands returned no row for action ${command.action}`,
      );
    }
    if (result.refusal) {
      throw createRefusalError(result.refusal);
    }
    return buildBooking(result);
  };

  return {
    bookClass: (caller, sessionId) =>
      runCommand({
        ...caller,
        sessionId,
        action: 'book',
        startLimit: getLatestBookableStart(caller.now),
      }),
    cancelBooking: (caller, sessionId, expectedTerms) =>
      runCommand({
        ...caller,
        sessionId,
        action: 'cancel',
        startLimit: getEarliestFreeCancelStart(caller.now),
        expectedTerms,
      }),
    markAttendance: (caller, sessionId, status) =>
      runCommand({
        ...caller,
        sessionId,
        action: 'markAttendance',
        startLimit:
          status === 'noShow' ? caller.now : getLatestCheckInStart(caller.now),
        status,
      }),
  };
};
