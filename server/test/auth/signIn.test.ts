import {authRoutes} from '@chalkspot/core/auth/contract';
import {membershipRoutes} from '@chalkspot/core/membership/contract';
import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {profileRoutes} from '@chalkspot/core/profile/contract';
import {MINUTE_MS} from '@chalkspot/core/time';
import {describe, expect} from 'vitest';
import {test} from '../support/fixtures';

const postCredentials = (server, body) =>
  server.publicClient.fetchRoute(authRoutes.signIn, {body});

const postWrongPasswords = (server, member, attemptCount) =>
  Promise.all(
    Array.from({length: attemptCount}, () =>
      postCredentials(server, {...member.credentials, password: 'wrong'}),
    ),
  );

test.for([
  {gymCode: 'UNKNOWN'},
  {email: 'unknown@example.com'},
  {password: 'wrong'},
])('gives the same message for %o', async (wrongField, {server, member}) => {
  const response = await postCredentials(server, {
    ...member.credentials,
    ...wrongField,
  });

  expect(response.status).toBe(401);
  expect(await response.json()).toEqual({
    code: 'invalid_credentials',
    message: 'That gym code, e-mail or password isn’t right.',
  });
});

test('keeps two gyms’ members with the same e-mail apart', async ({
  member,
  otherGym,
}) => {
  const otherMember = await otherGym.createMember({email: member.email});

  const device = await otherMember.signIn();

  expect(await device.callRoute(profileRoutes.getMember, {})).toMatchObject({
    id: otherMember.id,
    gymId: otherGym.id,
  });
});

describe('a lapsed member', () => {
  const signInLapsedMember = async gym =>
    (await gym.createMember({membership: {endDate: '2026-12-01'}})).signIn();

  test('gets no refresh token', async ({gym}) => {
    expect((await signInLapsedMember(gym)).refreshToken).toBeUndefined();
  });

  test('can read the membership', async ({gym}) => {
    const device = await signInLapsedMember(gym);

    expect(
      await device.callRoute(membershipRoutes.getMembership, {}),
    ).toMatchObject({status: 'expired'});
  });

  test('is refused an active member’s route', async ({gym}) => {
    const device = await signInLapsedMember(gym);

    await expect(
      device.callRoute(notificationRoutes.getPrefs, {}),
    ).rejects.toMatchObject({status: 403, code: 'membership_lapsed'});
  });
});

describe('throttling', () => {
  test('checks only 10 of 15 parallel passwords', async ({server, member}) => {
    const responses = await postWrongPasswords(server, member, 15);

    expect(responses.filter(response => response.status === 429)).toHaveLength(
      5,
    );
  });

  test('refuses the right password until the window ends', async ({
    server,
    member,
  }) => {
    await postWrongPasswords(server, member, 10);
    await expect(member.signIn()).rejects.toMatchObject({
      status: 429,
      message: 'Too many attempts. Try again in 15 min.',
    });

    server.clock.advanceBy(15 * MINUTE_MS);

    await expect(member.signIn()).resolves.toHaveProperty('accessToken');
  });

  test('does not affect another member at the same address', async ({
    server,
    gym,
    member,
  }) => {
    await postWrongPasswords(server, member, 11);

    await expect((await gym.createMember()).signIn()).resolves.toHaveProperty(
      'accessToken',
    );
  });
});
