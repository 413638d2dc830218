import {authOfficeRoutes, authRoutes} from '@chalkspot/core/auth/contract';
import {
  profileOfficeRoutes,
  profileRoutes,
} from '@chalkspot/core/profile/contract';
import {HOUR_MS} from '@chalkspot/core/time';
import {describe, expect} from 'vitest';
import {extractLink} from '../../../dev/harness/mailbox';
import {createTestGym} from '../../../dev/harness/testGym';
import {test} from '../support/fixtures';

const NEW_PASSWORD = 'a new password';

const takeMailedToken = async (server, member) =>
  extractLink(await server.mailbox.takeMail(member.email)).searchParams.get(
    'token',
  );

const requestResetToken = async (server, member) => {
  await server.publicClient.callRoute(authRoutes.requestPasswordReset, {
    body: member.credentials,
  });
  return takeMailedToken(server, member);
};

const resetPassword = (server, token, password = NEW_PASSWORD) =>
  server.publicClient.callRoute(authRoutes.resetPassword, {
    body: {token, password},
  });

const getSignInStatus = async (server, member, password) =>
  (
    await server.publicClient.fetchRoute(authRoutes.signIn, {
      body: {...member.credentials, password},
    })
  ).status;

describe('a reset link', () => {
  test('replaces the password', async ({server, member}) => {
    await resetPassword(server, await requestResetToken(server, member));

    expect(await getSignInStatus(server, member, NEW_PASSWORD)).toBe(200);
    expect(
      await getSignInStatus(server, member, member.credentials.password),
    ).toBe(401);
  });

  test('stores the password as an argon2id hash', async ({server, member}) => {
    await resetPassword(server, await requestResetToken(server, member));

    const row = await server.context.database.db
      .selectFrom('members')
      .select('passwordHash')
      .where('id', '=', member.id)
      .executeTakeFirst();
    expect(row.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
  });

  test('signs every device out', async ({server, member}) => {
    await resetPassword(server, await requestResetToken(server, member));

    await expect(
      member.callRoute(profileRoutes.getMember, {}),
    ).rejects.toMatchObject({status: 401});
  });

  test('works once, even for parallel requests', async ({server, member}) => {
    const token = await requestResetToken(server, member);

    const results = await Promise.allSettled([
      resetPassword(server, token),
      resetPassword(server, token),
    ]);

    expect(results.map(result => result.status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  test('expires after an hour', async ({server, member}) => {
    const token = await requestResetToken(server, member);
    server.clock.advanceBy(HOUR_MS);

    await expect(resetPassword(server, token)).rejects.toMatchObject({
      code: 'invalid_link',
    });
  });

  test('stops working when the back office changes the e-mail', async ({
    server,
    gym,
    member,
  }) => {
    const token = await requestResetToken(server, member);
    await gym.office.callRoute(profileOfficeRoutes.putMember, {
      params: {id: member.id},
      body: {
        name: 'Maya',
        email: 'corrected@example.com',
        homeBranchId: gym.branchId,
      },
    });

    await expect(resetPassword(server, token)).rejects.toMatchObject({
      code: 'invalid_link',
    });
  });

  test('survives a password that is too short', async ({server, member}) => {
    const token = await requestResetToken(server, member);

    await expect(resetPassword(server, token, 'short')).rejects.toThrow(
      'password: Use at least 8 characters.',
    );
    await expect(resetPassword(server, token)).resolves.toBeUndefined();
  });

  test('opens a page on which the gym’s name stays text', async ({server}) => {
    const member = await (
      await createTestGym(server, {name: '<b>x</b>'})
    ).createMember();

    const page = await fetch(
      `${server.url}/auth/reset?token=${await requestResetToken(server, member)}`,
    );

    expect(await page.text()).toContain('&lt;b&gt;x&lt;/b&gt;');
  });

  test('leaves no token, password or e-mail in the log', async ({
    server,
    member,
  }) => {
    const token = await requestResetToken(server, member);
    await fetch(`${server.url}/auth/reset?token=${token}`);
    await resetPassword(server, token);

    const log = server.logLines.join('');
    expect(log).toContain('"route":"/auth/reset"');
    expect(
      [token, NEW_PASSWORD, member.email].filter(secret =>
        log.includes(secret),
      ),
    ).toEqual([]);
  });
});

test('a reset request for an unknown account gets the usual answer', async ({
  server,
  gym,
}) => {
  const response = await server.publicClient.fetchRoute(
    authRoutes.requestPasswordReset,
    {body: {gymCode: gym.code, email: 'unknown@example.com'}},
  );

  expect(response.status).toBe(204);
});

test('refuses the sixth reset request for one account', async ({
  server,
  member,
}) => {
  for (let requestCount = 0; requestCount < 5; requestCount += 1) {
    await requestResetToken(server, member);
  }

  await expect(requestResetToken(server, member)).rejects.toMatchObject({
    status: 429,
  });
});

test('an invitation names the gym code and sets the first password', async ({
  server,
  gym,
  member,
}) => {
  await gym.office.callRoute(authOfficeRoutes.inviteMember, {
    params: {id: member.id},
  });

  const mail = await server.mailbox.takeMail(member.email);
  await resetPassword(server, extractLink(mail).searchParams.get('token'));

  expect(mail.text).toContain(gym.code);
  expect(await getSignInStatus(server, member, NEW_PASSWORD)).toBe(200);
});

describe('changing the password', () => {
  const changePassword = (member, currentPassword) =>
    member.callRoute(authRoutes.changePassword, {
      body: {currentPassword, newPassword: NEW_PASSWORD},
    });

  test('signs out the other devices only', async ({member}) => {
    const otherDevice = await member.signIn();

    await changePassword(member, member.credentials.password);

    await expect(
      member.callRoute(profileRoutes.getMember, {}),
    ).resolves.toMatchObject({id: member.id});
    await expect(
      otherDevice.callRoute(profileRoutes.getMember, {}),
    ).rejects.toMatchObject({status: 401});
  });

  test('needs the current password', async ({member}) => {
    await expect(changePassword(member, 'wrong')).rejects.toMatchObject({
      status: 403,
      code: 'wrong_password',
    });
  });
});
