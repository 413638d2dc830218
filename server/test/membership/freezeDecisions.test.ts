import {classRoutes} from '@chalkspot/core/classes/contract';
import {membershipOfficeRoutes} from '@chalkspot/core/membership/contract';
import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {expect} from 'vitest';
import {createTestClass} from '../../../dev/harness/classes';
import {
  createApprovedFreeze,
  decideFreeze,
  getMembership,
  requestFreeze,
} from '../../../dev/harness/membership';
import {test} from '../support/fixtures';

const listInbox = async member =>
  (await member.callRoute(notificationRoutes.listNotifications, {query: {}}))
    .items;

test('approval moves the end and renewal dates and spends the days', async ({
  gym,
  member,
}) => {
  await member.putMembership({autoRenew: true});

  const freeze = await createApprovedFreeze(gym, member, '2027-07-01', 7);

  expect(await getMembership(member)).toMatchObject({
    endDate: '2028-01-07',
    renewalDate: '2028-01-08',
    freezeDaysUsed: 7,
    freezes: [freeze],
  });
});

test.for([
  ['2027-06-30T21:59:59Z', 'active'],
  ['2027-06-30T22:00:00Z', 'frozen'],
  ['2027-07-07T21:59:59Z', 'frozen'],
  ['2027-07-07T22:00:00Z', 'active'],
])(
  'at %s a Berlin member with a freeze of 1 to 7 July is %s',
  async ([now, expectedStatus], {server, gym, member}) => {
    await createApprovedFreeze(gym, member, '2027-07-01', 7);

    server.clock.setNow(now);

    expect((await getMembership(member)).status).toBe(expectedStatus);
  },
);

test('parallel approvals take effect and notify once', async ({
  gym,
  member,
}) => {
  const request = await requestFreeze(member, '2027-07-01', 3);

  await Promise.all(
    [1, 2, 3].map(() => decideFreeze(gym, request, 'approved')),
  );

  expect((await getMembership(member)).freezeDaysUsed).toBe(3);
  expect(await listInbox(member)).toMatchObject([
    {title: 'Freeze approved', link: 'chalkspot://membership'},
  ]);
});

test('a rejection spends nothing and tells the member', async ({
  gym,
  member,
}) => {
  await decideFreeze(
    gym,
    await requestFreeze(member, '2027-07-01', 3),
    'rejected',
  );

  expect(await getMembership(member)).toMatchObject({
    status: 'active',
    freezeDaysUsed: 0,
    freezes: [],
  });
  expect(await listInbox(member)).toMatchObject([{title: 'Freeze declined'}]);
});

test('a decision cannot be reversed', async ({gym, member}) => {
  const freeze = await createApprovedFreeze(gym, member, '2027-07-01', 3);

  await expect(decideFreeze(gym, freeze, 'rejected')).rejects.toMatchObject({
    code: 'already_decided',
  });
});

test('a late approval counts only the remaining days', async ({
  server,
  gym,
  member,
}) => {
  const request = await requestFreeze(member, '2027-01-10', 7);
  server.clock.setNow('2027-01-14T09:00:00Z');

  const freeze = await decideFreeze(gym, request, 'approved');

  expect(freeze).toMatchObject({
    startDate: '2027-01-14',
    endDate: '2027-01-16',
  });
  expect(await getMembership(member)).toMatchObject({
    status: 'frozen',
    freezeDaysUsed: 3,
  });
});

test.for([
  [
    'its days have passed',
    ({server}) => server.clock.setNow('2027-01-17T09:00:00Z'),
  ],
  [
    'the allowance was reduced',
    ({member}) => member.putMembership({freezeDaysAllowed: 5}),
  ],
  [
    'the term was shortened',
    ({member}) => member.putMembership({endDate: '2027-01-09'}),
  ],
  [
    'the term was cancelled',
    ({gym, member}) =>
      gym.office.callRoute(membershipOfficeRoutes.cancelMembership, {
        params: {id: member.membershipId},
      }),
  ],
])(
  'a request cannot be approved after %s',
  async ([, applyChange], {server, gym, member}) => {
    const request = await requestFreeze(member, '2027-01-10', 7);

    await applyChange({server, gym, member});

    await expect(decideFreeze(gym, request, 'approved')).rejects.toMatchObject({
      status: 409,
      code: 'freeze_not_approvable',
    });
  },
);

test('approved days survive a repeated PUT', async ({gym, member}) => {
  await createApprovedFreeze(gym, member, '2027-07-01', 7);

  await member.putMembership();

  expect(await getMembership(member)).toMatchObject({
    endDate: '2028-01-07',
    freezeDaysUsed: 7,
  });
});

test('an extended term keeps its approved days', async ({gym, member}) => {
  await createApprovedFreeze(gym, member, '2027-07-01', 7);

  await member.putMembership({endDate: '2028-01-31'});

  expect((await getMembership(member)).endDate).toBe('2028-02-07');
});

test('approval releases a booking made while the request was pending', async ({
  gym,
  member,
}) => {
  const request = await requestFreeze(member, '2027-01-08', 3);
  const frozenClass = await createTestClass(gym, {
    startsAt: '2027-01-10T17:00:00Z',
  });
  const laterClass = await createTestClass(gym, {
    startsAt: '2027-01-11T17:00:00Z',
  });
  await frozenClass.bookAs(member);
  await laterClass.bookAs(member);

  await decideFreeze(gym, request, 'approved');

  const {items} = await member.callRoute(classRoutes.listBookings, {
    query: {when: 'upcoming'},
  });
  expect(items.filter(({status}) => status === 'booked')).toMatchObject([
    {sessionId: laterClass.id},
  ]);
});
