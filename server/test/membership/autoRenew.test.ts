import {randomUUID} from 'node:crypto';
import {classRoutes} from '@chalkspot/core/classes/contract';
import {
  membershipOfficeRoutes,
  membershipRoutes,
} from '@chalkspot/core/membership/contract';
import {HOUR_MS} from '@chalkspot/core/time';
import {expect} from 'vitest';
import {createTestClass} from '../../../dev/harness/classes';
import {getMembership} from '../../../dev/harness/membership';
import {TEST_NOW} from '../../../dev/harness/testServer';
import {test} from '../support/fixtures';

const createRenewingMember = (gym, endDate = '2027-01-10') =>
  gym.createMember({membership: {endDate, autoRenew: true}});

const cancelAutoRenew = member =>
  member.callRoute(membershipRoutes.cancelAutoRenew, {});

const listCancelledRenewals = async gym =>
  (
    await gym.office.callRoute(membershipOfficeRoutes.listCancelledRenewals, {
      query: {},
    })
  ).items;

test('the term runs to its end date without a renewal', async ({gym}) => {
  expect(await cancelAutoRenew(await createRenewingMember(gym))).toMatchObject({
    status: 'active',
    endDate: '2027-01-10',
    autoRenew: false,
    renewalDate: null,
  });
});

test('the cancellation survives a repeated PUT', async ({gym}) => {
  const member = await createRenewingMember(gym);
  await cancelAutoRenew(member);

  await member.putMembership();

  expect((await getMembership(member)).autoRenew).toBe(false);
});

test('cancelling during the grace period ends the membership at once', async ({
  gym,
}) => {
  const member = await createRenewingMember(gym, '2027-01-06');

  expect((await cancelAutoRenew(member)).status).toBe('expired');
});

test('a next term that was already sent does not renew either', async ({
  server,
  gym,
}) => {
  const member = await createRenewingMember(gym);
  await gym.office.callRoute(membershipOfficeRoutes.putMembership, {
    params: {id: randomUUID()},
    body: {
      ...(await getMembership(member)),
      startDate: '2027-01-11',
      endDate: '2027-02-10',
      renewalDate: null,
    },
  });

  await cancelAutoRenew(member);

  server.clock.setNow('2027-01-11T09:00:00Z');
  expect(await getMembership(member)).toMatchObject({
    startDate: '2027-01-11',
    autoRenew: false,
  });
});

test('a seat after the end date is released', async ({gym}) => {
  const member = await createRenewingMember(gym);
  const {id, bookAs} = await createTestClass(gym, {
    startsAt: '2027-01-11T17:00:00Z',
  });
  await bookAs(member);

  await cancelAutoRenew(member);

  expect(
    await member.callRoute(classRoutes.getClass, {params: {id}}),
  ).toMatchObject({bookedCount: 0});
});

test('the back office sees a repeated cancellation once, with its first time', async ({
  server,
  gym,
}) => {
  const member = await createRenewingMember(gym);
  await cancelAutoRenew(member);
  server.clock.advanceBy(HOUR_MS);

  await cancelAutoRenew(member);

  expect(await listCancelledRenewals(gym)).toMatchObject([
    {
      membershipId: member.membershipId,
      memberName: 'Maya Okafor',
      autoRenewCancelledAt: TEST_NOW,
    },
  ]);
});

test('another gym does not see the cancellation', async ({gym, otherGym}) => {
  await cancelAutoRenew(await createRenewingMember(gym));

  expect(await listCancelledRenewals(otherGym)).toEqual([]);
});
