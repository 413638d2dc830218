import {authRoutes} from '@chalkspot/core/auth/contract';
import {profileRoutes} from '@chalkspot/core/profile/contract';
import {signInToMoreItem} from '../support/account';
import {expect, test} from '../support/fixtures';

const NEW_PASSWORD = 'a brand new password';

const submitPasswordChange = async (phone, currentPassword) => {
  await phone.getField('Current password').fill(currentPassword);
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.tapButton('Change password');
};

test('the changed password signs in', async ({server, member, phone}) => {
  await signInToMoreItem(phone, member, 'Security');

  await submitPasswordChange(phone, member.credentials.password);

  await expect(phone.getAlert('Password changed')).toBeVisible();
  await expect(phone.getField('New password')).toHaveValue('');
  const response = await server.publicClient.fetchRoute(authRoutes.signIn, {
    body: {...member.credentials, password: NEW_PASSWORD},
  });
  expect(response.status).toBe(200);
});

test('a wrong current password is named and the new one is kept', async ({
  member,
  phone,
}) => {
  phone.allowHttpStatus(403);
  await signInToMoreItem(phone, member, 'Security');

  await submitPasswordChange(phone, 'not my password');

  await expect(
    phone.getAlert('That isn’t your current password.'),
  ).toBeVisible();
  await expect(phone.getField('New password')).toHaveValue(NEW_PASSWORD);
  await phone.expectAccessible();
});

test('signing out of all devices ends this sign-in and the others', async ({
  member,
  phone,
}) => {
  phone.allowHttpStatus(401);
  await signInToMoreItem(phone, member, 'Security');
  await phone.tapButton('Sign out of all devices');
  await phone.expectAccessible();

  await phone.tapButton('Sign out', phone.getSheet('Sign out of all devices?'));

  await expect(phone.getButton('Sign in')).toBeVisible();
  expect((await member.fetchRoute(profileRoutes.getMember, {})).status).toBe(
    401,
  );
});
