import {authRoutes} from '@chalkspot/core/auth/contract';
import {membershipOfficeRoutes} from '@chalkspot/core/membership/contract';
import {MINUTE_MS} from '@chalkspot/core/time';
import {extractLink} from '../../dev/harness/mailbox';
import {expect, test} from '../support/fixtures';

test('signs in with a gym code and e-mail in any case and with outer spaces', async ({
  phone,
  member,
}) => {
  const {gymCode, email, password} = member.credentials;
  await phone.submitSignIn({
    gymCode: ` ${gymCode.toLowerCase()} `,
    email: ` ${email.toUpperCase()} `,
    password,
  });

  await expect(phone.getHeading('Good morning, Maya')).toBeVisible();
});

test('shows a message at each empty field', async ({phone}) => {
  await phone.tapButton('Sign in');

  await expect(phone.page.getByRole('alert')).toHaveText([
    'Enter your gym code.',
    'Enter your e-mail.',
    'Enter your password.',
  ]);
  await phone.expectAccessible();
});

test('keeps what was typed after a wrong password', async ({phone, member}) => {
  phone.allowHttpStatus(401);
  await phone.submitSignIn({...member.credentials, password: 'wrong'});

  await expect(
    phone.getText('That gym code, e-mail or password isn’t right.'),
  ).toBeVisible();
  await expect(phone.getField('E-mail')).toHaveValue(member.email);
});

test('opens Home from the cache after an offline restart', async ({
  phone,
  member,
}) => {
  await phone.signIn(member);
  await phone.setControls({isOffline: true});
  await phone.restartApp();

  await expect(phone.getText('All-Access')).toBeVisible();
  await expect(phone.getText(/^You're offline/).first()).toBeVisible();
});

test('refreshes an expired access token without the member noticing', async ({
  phone,
  member,
  server,
}) => {
  phone.allowHttpStatus(401);
  await phone.signIn(member);
  server.clock.advanceBy(16 * MINUTE_MS);
  await member.putMembership({planName: 'Off-Peak'});
  await phone.restartApp();

  await expect(phone.getText('Off-Peak')).toBeVisible();
});

test('returns to Sign in after another device signs all devices out', async ({
  phone,
  member,
}) => {
  phone.allowHttpStatus(401);
  await phone.signIn(member);
  await member.callRoute(authRoutes.signOutAllDevices, {});
  await phone.restartApp();

  await expect(phone.getButton('Sign in')).toBeVisible();
});

test('resets a password from the e-mail and signs in with it', async ({
  phone,
  member,
  server,
}) => {
  await phone.getField('Gym code').fill(member.credentials.gymCode);
  await phone.getField('E-mail').fill(member.email);
  await phone.tapButton('Forgot password');
  await expect(phone.getText(/we’ve sent it a link/)).toBeVisible();

  const link = extractLink(await server.mailbox.takeMail(member.email));
  const resetPage = await phone.page.context().newPage();
  await resetPage.goto(server.url + link.pathname + link.search);
  await resetPage.getByLabel('New password').fill('a new password');
  await resetPage.getByRole('button', {name: 'Save password'}).click();
  await expect(resetPage.getByRole('heading')).toHaveText('Password saved');
  await resetPage.close();

  await phone.submitSignIn({...member.credentials, password: 'a new password'});
  await expect(phone.getHeading('Good morning, Maya')).toBeVisible();
});

test('signs out while offline', async ({phone, member}) => {
  await phone.signIn(member);
  await phone.setControls({isOffline: true});
  await phone.tapTab('More');
  await phone.tapButton('Sign out');
  await phone.tapButton('Sign out', phone.getSheet('Sign out?'));
  await expect(phone.getField('Gym code')).toBeVisible();

  await phone.restartApp();
  await expect(phone.getField('Gym code')).toBeVisible();
});

test('becomes read-only when the membership is cancelled while signed in', async ({
  phone,
  member,
  gym,
}) => {
  phone.allowHttpStatus(403);
  await phone.signIn(member);
  await gym.office.callRoute(membershipOfficeRoutes.cancelMembership, {
    params: {id: member.membershipId},
  });

  await expect(
    phone.getText('No active membership – contact your gym'),
  ).toBeVisible();
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
  await phone.expectAccessible();
});
