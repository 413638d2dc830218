import {membershipOfficeRoutes} from '@chalkspot/core/membership/contract';
import {entryRoutes} from '@chalkspot/core/membership/entryContract';
import {expect} from 'vitest';
import {
  createApprovedFreeze,
  requestFreeze,
  scanEntryCode,
} from '../../../dev/harness/membership';
import {test} from '../support/fixtures';

const getEntryCode = member => member.callRoute(entryRoutes.getEntryCode, {});

test('a code admits until just before 60 s after issue', async ({
  server,
  gym,
  member,
}) => {
  const {code, expiresAt} = await getEntryCode(member);

  server.clock.advanceBy(59_999);

  expect(expiresAt).toBe('2027-01-07T09:01:00.000Z');
  expect(await scanEntryCode(gym, code)).toEqual({
    admitted: true,
    reason: null,
    memberId: member.id,
  });
});

test('a code is refused 60 s after issue', async ({server, gym, member}) => {
  const {code} = await getEntryCode(member);

  server.clock.advanceBy(60_000);

  expect(await scanEntryCode(gym, code)).toMatchObject({
    admitted: false,
    reason: 'expired_code',
  });
});

test('a scanner’s line ending is ignored', async ({gym, member}) => {
  const {code} = await getEntryCode(member);

  expect((await scanEntryCode(gym, `${code}\r\n`)).admitted).toBe(true);
});

test.for([
  ['a later expiry', code => code.replace('.1', '.2')],
  ['another member id', code => `00000000${code.slice(8)}`],
  ['a truncated signature', code => code.slice(0, -1)],
  ['unrelated text', () => 'Café menu'],
  ['no text', () => ''],
])('a scan with %s is invalid', async ([, alterCode], {gym, member}) => {
  const {code} = await getEntryCode(member);

  expect(await scanEntryCode(gym, alterCode(code))).toEqual({
    admitted: false,
    reason: 'invalid_code',
    memberId: null,
  });
});

test('a code is invalid at another gym', async ({otherGym, member}) => {
  const {code} = await getEntryCode(member);

  expect((await scanEntryCode(otherGym, code)).reason).toBe('invalid_code');
});

test('a branch outside the plan refuses the code', async ({gym, member}) => {
  const {code} = await getEntryCode(member);

  const verdict = await scanEntryCode(
    gym,
    code,
    await gym.createBranch('Harbour'),
  );

  expect(verdict).toMatchObject({
    admitted: false,
    reason: 'branch_not_covered',
  });
});

test('a pending freeze still admits', async ({gym, member}) => {
  await requestFreeze(member, '2027-01-08', 3);

  const {code} = await getEntryCode(member);

  expect((await scanEntryCode(gym, code)).admitted).toBe(true);
});

test('a code issued just before a freeze starts is refused', async ({
  server,
  gym,
  member,
}) => {
  await createApprovedFreeze(gym, member, '2027-01-08', 3);
  server.clock.setNow('2027-01-07T22:59:50Z');
  const {code} = await getEntryCode(member);

  server.clock.advanceBy(10_000);

  expect((await scanEntryCode(gym, code)).reason).toBe('membership_frozen');
});

test('a code issued before a cancellation is refused', async ({
  gym,
  member,
}) => {
  const {code} = await getEntryCode(member);

  await gym.office.callRoute(membershipOfficeRoutes.cancelMembership, {
    params: {id: member.membershipId},
  });

  expect((await scanEntryCode(gym, code)).reason).toBe('membership_lapsed');
});

test.for([
  ['2027-01-09T09:00:00Z', 'membership_frozen'],
  ['2028-02-01T09:00:00Z', 'membership_lapsed'],
])(
  'no code is issued at %s: %s',
  async ([now, expectedCode], {server, gym, member}) => {
    await createApprovedFreeze(gym, member, '2027-01-08', 3);

    server.clock.setNow(now);

    await expect(getEntryCode(member)).rejects.toMatchObject({
      status: 403,
      code: expectedCode,
    });
  },
);
