import {entryRoutes} from '@chalkspot/core/membership/entryContract';
import {expect, onTestFinished, vi} from 'vitest';
import {test} from '../support/fixtures';

const MEMBER_REQUESTS_PER_MINUTE = 6000;
const CONNECTION_COUNT = 20;

const getEntryCode = member => member.callRoute(entryRoutes.getEntryCode, {});

const getRemainingCount = async (server, forwardedFor) => {
  const {headers} = await fetch(`${server.url}/health`, {
    headers: {'x-forwarded-for': forwardedFor},
  });
  return Number(headers.get('x-ratelimit-remaining'));
};

test('a member past the rate limit waits a minute, and nobody else does', async ({
  gym,
  member,
}) => {
  const otherMember = await gym.createMember();
  // The limiter reads the system clock.
  vi.useFakeTimers({toFake: ['Date']});
  onTestFinished(() => vi.useRealTimers());
  for (
    let sent = 0;
    sent < MEMBER_REQUESTS_PER_MINUTE;
    sent += CONNECTION_COUNT
  ) {
    await Promise.all(
      Array.from({length: CONNECTION_COUNT}, () => getEntryCode(member)),
    );
  }

  await expect(getEntryCode(member)).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
    message: 'Too many requests. Please wait a minute.',
  });
  await expect(getEntryCode(otherMember)).resolves.toHaveProperty('code');
  vi.setSystemTime(Date.now() + 60_000);
  await expect(getEntryCode(member)).resolves.toHaveProperty('code');
});

test('requests without a token count against the address that the trusted proxy saw', async ({
  server,
}) => {
  const firstCount = await getRemainingCount(server, '192.0.2.1');

  expect(await getRemainingCount(server, '192.0.2.9, 192.0.2.1')).toBe(
    firstCount - 1,
  );
  expect(await getRemainingCount(server, '192.0.2.2')).toBe(firstCount);
});
