import {activityRoutes} from '@chalkspot/core/activity/contract';
import {addCalendarDays} from '@chalkspot/core/time';
import {expect} from 'vitest';
import {uploadSteps} from '../../../dev/harness/activity';
import {test} from '../support/fixtures';

const listActivity = (member, cursor) =>
  member.callRoute(activityRoutes.listActivity, {query: {cursor}});

test('a later upload replaces the date, even with a lower total', async ({
  member,
}) => {
  await uploadSteps(member, 9000);

  await uploadSteps(member, 4000);

  expect((await listActivity(member)).items).toMatchObject([
    {date: '2027-01-07', steps: 4000},
  ]);
});

test('a member sees only their own days', async ({gym, member}) => {
  await uploadSteps(await gym.createMember(), 9000);

  expect((await listActivity(member)).items).toEqual([]);
});

test('the days page from newest to oldest', async ({member}) => {
  const dates = Array.from({length: 40}, (_value, index) =>
    addCalendarDays('2027-01-07', -index),
  );
  await Promise.all(dates.map(date => uploadSteps(member, 1, date)));

  const firstPage = await listActivity(member);
  const lastPage = await listActivity(member, firstPage.nextCursor);

  expect([...firstPage.items, ...lastPage.items].map(day => day.date)).toEqual(
    dates,
  );
});

test.for([-1, 1.5, 200_001])(
  'refuses %s steps with the limit',
  async (steps, {member}) => {
    await expect(uploadSteps(member, steps)).rejects.toMatchObject({
      status: 400,
      message: 'steps: Use a whole number from 0 to 200,000.',
    });
  },
);

test('refuses a date that has not started in any zone', async ({member}) => {
  await expect(uploadSteps(member, 1, '2027-01-08')).rejects.toMatchObject({
    code: 'future_date',
  });
});

test('accepts the gym’s tomorrow once it has started further east', async ({
  server,
  member,
}) => {
  server.clock.setNow('2027-01-07T12:00:00Z');

  await uploadSteps(member, 1, '2027-01-08');

  expect((await listActivity(member)).items).toMatchObject([
    {date: '2027-01-08'},
  ]);
});
