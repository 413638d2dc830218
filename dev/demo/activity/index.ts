import {ACTIVITY_DAY_COUNT} from '@chalkspot/core/activity/contract';
import {addCalendarDays, getLocalDate} from '@chalkspot/core/time';
import {
  type Demo,
  DEMO_LOGINS,
  type DemoArea,
  OTHER_DEMO_MEMBERS,
} from '../demo';
import {buildSampleTotals, PHONE_OWNER_SEED} from './sampleTotals';

const {longStanding, frozen} = DEMO_LOGINS;
const MEMBER_IDS = [longStanding, frozen, ...OTHER_DEMO_MEMBERS].map(
  member => member.id,
);

const seedActivity = async ({context}: Demo): Promise<void> => {
  const {db} = context.database;
  const now = context.clock.getNow();
  const storedDay = await db
    .selectFrom('dailyActivity')
    .select('date')
    .limit(1)
    .executeTakeFirst();
  if (!storedDay) {
    await db
      .updateTable('members')
      .set({leaderboardOptIn: true})
      .where('id', 'in', MEMBER_IDS)
      .execute();
  }
  const dates = Array.from({length: ACTIVITY_DAY_COUNT}, (_value, index) =>
    addCalendarDays(getLocalDate(now), -index),
  );
  const rows = MEMBER_IDS.flatMap(memberId => {
    const seed = memberId === longStanding.id ? PHONE_OWNER_SEED : memberId;
    return dates.map(date => ({
      memberId,
      date,
      source: 'healthConnect',
      ...buildSampleTotals(seed, date, now),
    }));
  });
  await db
    .insertInto('dailyActivity')
    .values(rows)
    // Completes the day that was in progress at the previous start.
    .onConflict(conflict =>
      conflict
        .columns(['memberId', 'date'])
        .doUpdateSet(builder => ({
          steps: builder.ref('excluded.steps'),
          calories: builder.ref('excluded.calories'),
          activeMin: builder.ref('excluded.activeMin'),
        }))
        .whereRef('dailyActivity.steps', '<', 'excluded.steps'),
    )
    .execute();
};

export const activityDemo: DemoArea = {seed: seedActivity, actions: []};
