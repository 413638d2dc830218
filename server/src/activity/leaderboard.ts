import {
  type Leaderboard,
  LEADERBOARD_SIZE,
  type LeaderboardEntry,
} from '@chalkspot/core/activity/contract';
import {getPublicName} from '@chalkspot/core/activity/publicName';
import {
  addCalendarDays,
  type CalendarDate,
  getWeekStart,
} from '@chalkspot/core/time';
import {sql} from 'kysely';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';

const listTopEntries = async (
  db: Queryable,
  caller: MemberCaller,
  weekStart: CalendarDate,
): Promise<LeaderboardEntry[]> => {
  const rows = await db
    .selectFrom('weeklySteps')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['memberId', 'name', 'steps'])
    .where('weeklySteps.gymId', '=', caller.gymId)
    .where('weekStart', '=', weekStart)
    .where('isListed', '=', true)
    .orderBy('steps', 'desc')
    .orderBy('memberId')
    .limit(LEADERBOARD_SIZE)
    .execute();
  return rows.map(({memberId, name, steps}) => ({
    rank: rows.findIndex(row => row.steps === steps) + 1,
    name: getPublicName(name),
    steps,
    isMe: memberId === caller.memberId,
  }));
};

/** Returns null unless the member has opted in. */
const getOwnEntry = async (
  db: Queryable,
  memberId: string,
  weekStart: CalendarDate,
): Promise<LeaderboardEntry | null> => {
  const steps = sql<number>`coalesce(steps, 0)`;
  const row = await db
    .selectFrom('members')
    .leftJoin('weeklySteps', join =>
      join.onRef('memberId', '=', 'members.id').on('weekStart', '=', weekStart),
    )
    .select([
      'name',
      steps.as('steps'),
      sql<number>`get_step_rank(members.gym_id, ${weekStart}, ${steps})`.as(
        'rank',
      ),
    ])
    .where('members.id', '=', memberId)
    .where('leaderboardOptIn', '=', true)
    .executeTakeFirst();
  return row ? {...row, name: getPublicName(row.name), isMe: true} : null;
};

export const getLeaderboard = async (
  db: Queryable,
  caller: MemberCaller,
): Promise<Leaderboard> => {
  const weekStart = getWeekStart(caller.today);
  const items = await listTopEntries(db, caller, weekStart);
  return {
    items,
    nextCursor: null,
    me:
      items.find(entry => entry.isMe) ??
      (await getOwnEntry(db, caller.memberId, weekStart)),
    weekStart,
    weekEnd: addCalendarDays(weekStart, 6),
  };
};
