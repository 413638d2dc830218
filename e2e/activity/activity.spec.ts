import {activityRoutes} from '@chalkspot/core/activity/contract';
import {uploadSteps} from '../../dev/harness/activity';
import {expect, test} from '../support/fixtures';
import {getStoredStepGoal, openActivity, saveStepGoal} from './support';

const listStoredDates = async member => {
  const {items} = await member.callRoute(activityRoutes.listActivity, {
    query: {},
  });
  return items.map(day => day.date);
};

test('health data connected offline shows at once and uploads on reconnect', async ({
  member,
  phone,
}) => {
  await openActivity(phone, member);
  await phone.setControls({isOffline: true});
  await phone.tapButton('Connect');
  await phone.tapButton('Allow');
  await expect(phone.getText(/^Average \d/)).toBeVisible();

  await phone.setControls({isOffline: false});

  await expect.poll(() => listStoredDates(member)).toHaveLength(30);
});

test('steps keep the phone’s date when the gym’s differs', async ({
  member,
  openPhone,
}) => {
  const phone = await openPhone({timezoneId: 'Pacific/Honolulu'});
  await openActivity(phone, member);

  await phone.tapButton('Connect');
  await phone.tapButton('Allow');

  await expect.poll(() => listStoredDates(member)).toHaveLength(30);
  expect((await listStoredDates(member))[0]).toBe('2027-01-06');
});

test('allowing access in Settings brings the steps in', async ({
  member,
  phone,
}) => {
  await openActivity(phone, member);
  await phone.tapButton('Connect');
  await phone.tapButton('Don’t allow');

  await phone.tapButton('Open Settings');
  await phone.tapButton('Allow');

  await expect(phone.getText(/^Average \d/)).toBeVisible();
});

test('a goal set offline survives a restart and syncs later', async ({
  member,
  phone,
}) => {
  await openActivity(phone, member);
  await phone.setControls({isOffline: true});
  await saveStepGoal(phone, '10.000');
  await expect(
    phone.getText(/^Your new goal is saved on this phone/),
  ).toBeVisible();
  await phone.restartApp();
  await expect(phone.getText('of 10,000 steps')).toBeVisible();

  await phone.setControls({isOffline: false});

  await expect.poll(() => getStoredStepGoal(member)).toBe(10_000);
});

test('the slider sets the goal', async ({member, phone}) => {
  await openActivity(phone, member);
  await phone.tapButton('8,000 Step goal');

  await phone.tap(phone.page.getByRole('slider', {name: 'Adjust steps a day'}));

  await expect(phone.getField('Steps a day')).toHaveValue('25500');
  await phone.expectAccessible();
});

test('tapping a day in the calendar shows its totals', async ({
  member,
  phone,
}) => {
  await uploadSteps(member, 9100, '2026-12-24');
  await openActivity(phone, member);
  await phone.tapChip('30 days');

  // The centre of the grid is the Thursday of the third week.
  await phone.tap(phone.page.getByRole('img', {name: /^Calendar/}));

  await expect(
    phone.getText('Thu 24 Dec · 9,100 steps · 300 kcal · 40 min'),
  ).toBeVisible();
  await phone.expectAccessible();
});

test('Home shows today’s totals and opens Activity', async ({
  member,
  phone,
}) => {
  await uploadSteps(member, 6240);
  await phone.signIn(member);
  await expect(phone.getButton('300 kcal Active calories')).toBeVisible();
  await phone.expectAccessible();

  await phone.tapButton('6,240 of 8,000 steps today');

  await expect(phone.getHeading('Activity')).toBeVisible();
});
