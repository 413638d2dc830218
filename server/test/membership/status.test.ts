import {randomUUID} from 'node:crypto';
import {membershipOfficeRoutes} from '@chalkspot/core/membership/contract';
import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {expect} from 'vitest';
import {getMembership} from '../../../dev/harness/membership';
import {test} from '../support/fixtures';

const putNextTerm = (gym, member, startDate) =>
  gym.office.callRoute(membershipOfficeRoutes.putMembership, {
    params: {id: randomUUID()},
    body: {
      memberId: member.id,
      planName: 'Next term',
      branchIds: [gym.branchId],
      startDate,
      endDate: '2028-01-31',
      autoRenew: false,
      freezeDaysAllowed: 20,
    },
  });

const cancelMembership = (gym, id) =>
  gym.office.callRoute(membershipOfficeRoutes.cancelMembership, {params: {id}});

test.for([
  {
    autoRenew: false,
    now: '2027-01-31T22:59:59Z',
    expectedStatus: 'active',
    expectedAccess: 200,
  },
  {
    autoRenew: false,
    now: '2027-01-31T23:00:00Z',
    expectedStatus: 'expired',
    expectedAccess: 403,
  },
  {
    autoRenew: true,
    now: '2027-02-03T22:59:59Z',
    expectedStatus: 'active',
    expectedAccess: 200,
  },
  {
    autoRenew: true,
    now: '2027-02-03T23:00:00Z',
    expectedStatus: 'expired',
    expectedAccess: 403,
  },
])(
  'a Berlin term that ends on 31 January with autoRenew=$autoRenew is $expectedStatus at $now',
  async ({autoRenew, now, expectedStatus, expectedAccess}, {server, gym}) => {
    const member = await gym.createMember({
      membership: {endDate: '2027-01-31', autoRenew},
    });

    server.clock.setNow(now);

    expect((await getMembership(member)).status).toBe(expectedStatus);
    expect(
      (await member.fetchRoute(notificationRoutes.getPrefs, {})).status,
    ).toBe(expectedAccess);
  },
);

test('a term that has not started does not admit the member', async ({gym}) => {
  const member = await gym.createMember({
    membership: {startDate: '2027-01-08'},
  });

  expect((await member.signIn()).refreshToken).toBeUndefined();
});

test('the next term takes over on its start date, with fresh freeze days', async ({
  server,
  gym,
}) => {
  const member = await gym.createMember({
    membership: {endDate: '2027-01-31', autoRenew: true},
  });
  await putNextTerm(gym, member, '2027-02-01');
  expect((await getMembership(member)).id).toBe(member.membershipId);

  server.clock.setNow('2027-02-01T09:00:00Z');

  expect(await getMembership(member)).toMatchObject({
    planName: 'Next term',
    status: 'active',
    freezeDaysAllowed: 20,
    freezeDaysUsed: 0,
  });
});

test('a cancelled membership stays cancelled after a repeated PUT', async ({
  gym,
  member,
}) => {
  await cancelMembership(gym, member.membershipId);

  await member.putMembership();

  expect((await getMembership(member)).status).toBe('cancelled');
});

test('a member who rejoins is active again', async ({gym, member}) => {
  await cancelMembership(gym, member.membershipId);

  await putNextTerm(gym, member, '2027-01-07');

  expect((await getMembership(member)).status).toBe('active');
});

test('an auto-renewing term renews on the day after it ends by default', async ({
  member,
}) => {
  await member.putMembership({autoRenew: true});

  expect((await getMembership(member)).renewalDate).toBe('2028-01-01');
});

test.for([
  [{endDate: '2027-02-30'}, 'endDate: Use a real date, written as YYYY-MM-DD.'],
  [{endDate: '2025-12-31'}, 'endDate: endDate must not be before startDate.'],
  [
    {planName: 'a\0b'},
    'planName: This contains a character that we can’t save.',
  ],
])(
  'refuses %o and names the field',
  async ([changes, expectedMessage], {member}) => {
    await expect(member.putMembership(changes)).rejects.toMatchObject({
      status: 400,
      message: expectedMessage,
    });
  },
);
