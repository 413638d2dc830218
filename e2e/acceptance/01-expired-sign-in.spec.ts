import {expect, test} from '../support/fixtures';

test('check 1: an expired member sees the message and is not signed in', async ({
  gym,
  phone,
}) => {
  const member = await gym.createMember({membership: {endDate: '2026-11-30'}});

  await phone.submitSignIn(member.credentials);

  await expect(
    phone.getText('No active membership – contact your gym'),
  ).toBeVisible();
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
  await phone.restartApp();
  await expect(phone.getButton('Sign in')).toBeVisible();
});
