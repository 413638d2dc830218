import {authRoutes} from '@chalkspot/core/auth/contract';
import {profileRoutes} from '@chalkspot/core/profile/contract';
import {DAY_MS, MINUTE_MS} from '@chalkspot/core/time';
import {expect} from 'vitest';
import {createHttpClient} from '../../../dev/harness/httpClient';
import {deleteExpiredAuthRowsJob} from '../../src/auth/jobs';
import {test} from '../support/fixtures';

const refreshTokens = (server, {refreshToken}) =>
  server.publicClient.callRoute(authRoutes.refreshTokens, {
    body: {refreshToken},
  });

const getAccessStatus = async (server, {accessToken}) =>
  (
    await createHttpClient(server.url, accessToken).fetchRoute(
      profileRoutes.getMember,
      {},
    )
  ).status;

test('an access token expires after 15 minutes and a refresh replaces it', async ({
  server,
  member,
}) => {
  const device = await member.signIn();
  server.clock.advanceBy(15 * MINUTE_MS);

  expect(await getAccessStatus(server, device)).toBe(401);
  expect(
    await getAccessStatus(server, await refreshTokens(server, device)),
  ).toBe(200);
});

test('a refresh whose reply was lost can be repeated', async ({
  server,
  member,
}) => {
  const device = await member.signIn();
  await refreshTokens(server, device);

  const repeated = await refreshTokens(server, device);

  expect(
    await getAccessStatus(server, await refreshTokens(server, repeated)),
  ).toBe(200);
});

test('repeating a refresh after its successor was used ends the sign-in', async ({
  server,
  member,
}) => {
  const first = await member.signIn();
  const second = await refreshTokens(server, first);
  const third = await refreshTokens(server, second);

  await expect(refreshTokens(server, first)).rejects.toMatchObject({
    status: 401,
  });

  expect(await getAccessStatus(server, third)).toBe(401);
  await expect(refreshTokens(server, third)).rejects.toMatchObject({
    status: 401,
  });
});

test('a sign-in expires after 90 days without a refresh', async ({
  server,
  member,
}) => {
  const device = await member.signIn();
  server.clock.advanceBy(90 * DAY_MS);

  await expect(refreshTokens(server, device)).rejects.toMatchObject({
    status: 401,
  });
});

test('signing out ends only that device’s access', async ({server, member}) => {
  const device = await member.signIn();

  await device.callRoute(authRoutes.signOut, {});

  expect([
    await getAccessStatus(server, device),
    await getAccessStatus(server, member),
  ]).toEqual([401, 200]);
});

test('signing out of all devices ends every device’s access at once', async ({
  server,
  member,
}) => {
  const device = await member.signIn();

  await device.callRoute(authRoutes.signOutAllDevices, {});

  expect([
    await getAccessStatus(server, device),
    await getAccessStatus(server, member),
  ]).toEqual([401, 401]);
});

test('the clean-up job deletes only expired sign-ins', async ({
  server,
  member,
}) => {
  await member.signIn();
  server.clock.advanceBy(91 * DAY_MS);

  await deleteExpiredAuthRowsJob.run(server.context);

  const sessions = await server.context.database.db
    .selectFrom('authSessions')
    .select('id')
    .where('memberId', '=', member.id)
    .execute();
  expect(sessions).toHaveLength(1);
  expect(await getAccessStatus(server, member)).toBe(200);
});
