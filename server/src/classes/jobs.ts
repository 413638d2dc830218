import {sql} from 'kysely';
import type {MemberCaller} from '../auth/callers';
import type {Job} from '../jobs/job';
import {lockMemberships} from '../membership/memberships';
import {releaseUncoveredBookings} from './cover';

export const createDueRemindersJob: Job = {
  name: 'createDueReminders',
  schedule: '* * * * *',
  run: async ({database: {db}, clock}) => {
    await sql`SELECT create_due_reminders(${clock.getNow()})`.execute(db);
  },
};

/** An auto-renewing term that is never renewed loses its cover at midnight, with no request. */
export const releaseLapsedBookingsJob: Job = {
  name: 'releaseLapsedBookings',
  // Every zone's midnight falls on a quarter hour.
  schedule: '*/15 * * * *',
  run: async ({database: {db}, clock}) => {
    const now = clock.getNow();
    const {rows} = await sql<
      Pick<MemberCaller, 'gymId' | 'memberId' | 'today'>
    >`
      SELECT term.gym_id, term.member_id, gym.today
      FROM membership_terms AS term
      JOIN (
        SELECT id, (${now}::timestamptz AT TIME ZONE timezone)::date AS today FROM gyms
      ) AS gym ON gym.id = term.gym_id
      WHERE term.end_date < gym.today AND term.awaits_renewal AND term.last_valid_date < gym.today
        AND EXISTS (
          SELECT FROM bookings
          WHERE member_id = term.member_id AND starts_at > ${now} AND status IN ('booked', 'waitlisted')
        )`.execute(db);
    for (const {gymId, memberId, today} of rows) {
      await db.transaction().execute(async transaction => {
        await lockMemberships(transaction, gymId, memberId);
        await releaseUncoveredBookings(transaction, {now, today}, memberId);
      });
    }
  },
};

export const classJobs = [createDueRemindersJob, releaseLapsedBookingsJob];
