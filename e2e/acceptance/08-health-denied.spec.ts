import {
  getStoredStepGoal,
  openActivity,
  saveStepGoal,
} from '../activity/support';
import {expect, test} from '../support/fixtures';

test('check 8: denied health access is explained, and the goal can still be edited', async ({
  member,
  phone,
}) => {
  await phone.setControls({healthPermission: 'denied'});
  await openActivity(phone, member);
  await expect(
    phone.getText(/needs your permission to read steps/),
  ).toBeVisible();
  await expect(phone.getButton('Open Settings')).toBeVisible();

  await phone.tapButton('Connect');
  await expect(phone.getHeading('Health access is off')).toBeVisible();
  await expect(phone.getButton('Open Settings')).toBeVisible();
  await phone.expectAccessible();
  await saveStepGoal(phone, '12,250');

  await expect(phone.getButton('12,250 Step goal')).toBeVisible();
  await expect.poll(() => getStoredStepGoal(member)).toBe(12_250);
});
