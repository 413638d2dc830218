import {
  type Leaderboard,
  LEADERBOARD_SIZE,
  type LeaderboardEntry,
} from '@chalkspot/core/activity/contract';
import {getPublicName} from '@chalkspot/core/activity/publicName';
import {addCalendarDays, getWeekStart} from '@chalkspot/core/time';
import {type SelectQueryBuilder, sql} from 'kysely';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import type {Tables} from '../database/tables';

const selectListedRows = (
  db: Queryable,
  {gymId, today}: MemberCaller,
): SelectQueryBuilder<Tables, 'weeklySteps', object> =>
  db
    .selectFrom('weeklySteps')
    .where('weeklySteps.gymId', '=', gymId)
    .where('weekStart', '=', getWeekStart(today))
    .where('isListed', '=', sql.lit(true));

const listTopEntries = async (
  db: Queryable,
  caller: MemberCaller,
): Promise<LeaderboardEntry[]> => {
  const rows = await selectListedRows(db, caller)
    .innerJoin('members', 'members.id', 'memberId')
    .select(['memberId', 'name', 'steps'])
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

/** Returns null unless the caller has opted in. */
const getOwnEntry = async (
  db: Queryable,
  caller: MemberCaller,
): Promise<LeaderboardEntry | null> => {
  const member = await db
    .selectFrom('members')
    .leftJoin('weeklySteps', join =>
      join
        .onRef('memberId', '=', 'members.id')
        .on('weekStart', '=', getWeekStart(caller.today)),
    )
    .select(['name', 'steps'])
    .where('members.id', '=', caller.memberId)
    .where('leaderboardOptIn', '=', true)
    .executeTakeFirst();
  if (!member) {
    return null;
  }
  const steps = member.steps ?? 0;
  const {higherCount} = await selectListedRows(db, caller)
    .select(builder => builder.fn.countAll<number>().as('higherCount'))
    .where('steps', '>', steps)
    .executeTakeFirstOrThrow();
  return {
    rank: higherCount + 1,
    name: getPublicName(member.name),
    steps,
    isMe: true,
  };
};

export const getLeaderboard = async (
  db: Queryable,
  caller: MemberCaller,
): Promise<Leaderboard> => {
  const weekStart = getWeekStart(caller.today);
  const items = await listTopEntries(db, caller);
  return {
    items,
    nextCursor: null,
    me: items.find(entry => entry.isMe) ?? (await getOwnEntry(db, caller)),
    weekStart,
    weekEnd: addCalendarDays(weekStart, 6),
  };
};
