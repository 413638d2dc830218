import {membershipOfficeRoutes} from '@chalkspot/core/membership/contract';
import {expect} from 'vitest';
import {
  createApprovedFreeze,
  decideFreeze,
  getMembership,
  requestFreeze,
} from '../../../dev/harness/membership';
import {test} from '../support/fixtures';

const listRequests = (gym, query = {}) =>
  gym.office.callRoute(membershipOfficeRoutes.listFreezeRequests, {query});

test('a request is pending and spends nothing', async ({member}) => {
  const request = await requestFreeze(member, '2027-01-08', 10);

  expect(request).toMatchObject({status: 'pending', endDate: '2027-01-17'});
  expect(await getMembership(member)).toMatchObject({
    status: 'freezePending',
    endDate: '2027-12-31',
    freezeDaysUsed: 0,
    freezes: [request],
  });
});

test.for([
  ['2027-01-07', 3, 'tomorrow at the earliest'],
  ['2028-01-01', 3, 'ends on 31 Dec 2027'],
  ['2027-02-01', 11, 'from 1 to 10 days'],
  ['2027-02-01', 0, 'days:'],
  ['2027-02-01', 1.5, 'days:'],
  ['2027-02-30', 3, 'startDate:'],
])(
  'refuses a freeze from %s for %s days',
  async ([startDate, days, expectedMessage], {member}) => {
    await expect(requestFreeze(member, startDate, days)).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining(expectedMessage),
    });
  },
);

test('tomorrow is counted in the gym’s zone', async ({server, member}) => {
  server.clock.setNow('2027-01-07T23:00:00Z');

  await expect(requestFreeze(member, '2027-01-08', 1)).rejects.toThrow(
    'tomorrow at the earliest',
  );
});

test('a freeze can start on the last day of the term', async ({
  gym,
  member,
}) => {
  await createApprovedFreeze(gym, member, '2027-12-31', 5);

  expect((await getMembership(member)).endDate).toBe('2028-01-05');
});

test('only one of several parallel requests becomes pending', async ({
  member,
}) => {
  const results = await Promise.allSettled(
    [1, 2, 3].map(days => requestFreeze(member, '2027-02-01', days)),
  );

  expect(
    results.map(result => result.value?.status ?? result.reason.code).sort(),
  ).toEqual(['freeze_pending', 'freeze_pending', 'pending']);
});

test('used days reduce the allowance', async ({gym, member}) => {
  await createApprovedFreeze(gym, member, '2027-02-01', 7);

  await expect(requestFreeze(member, '2027-03-01', 4)).rejects.toThrow(
    'from 1 to 3 days',
  );
});

test.for(['2027-02-08', '2027-02-12'])(
  'refuses 3 days from %s, which overlap 10 to 12 February',
  async (startDate, {gym, member}) => {
    await createApprovedFreeze(gym, member, '2027-02-10', 3);

    await expect(requestFreeze(member, startDate, 3)).rejects.toThrow(
      'overlaps',
    );
  },
);

test.for(['2027-02-07', '2027-02-13'])(
  'accepts 3 days from %s, which adjoin 10 to 12 February',
  async (startDate, {gym, member}) => {
    await createApprovedFreeze(gym, member, '2027-02-10', 3);

    expect((await requestFreeze(member, startDate, 3)).status).toBe('pending');
  },
);

test('the back office filters requests by status', async ({gym, member}) => {
  await createApprovedFreeze(gym, member, '2027-02-01', 2);
  const request = await requestFreeze(member, '2027-03-01', 2);

  const {items} = await listRequests(gym, {status: 'pending'});

  expect(items).toMatchObject([{...request, memberName: 'Maya Okafor'}]);
});

test('paging lists each request once', async ({gym, member}) => {
  for (let index = 0; index < 32; index += 1) {
    await decideFreeze(
      gym,
      await requestFreeze(member, '2027-02-01', 1),
      'rejected',
    );
  }

  const firstPage = await listRequests(gym);
  const lastPage = await listRequests(gym, {cursor: firstPage.nextCursor});

  expect(lastPage).toMatchObject({items: {length: 2}, nextCursor: null});
  expect(
    new Set([...firstPage.items, ...lastPage.items].map(({id}) => id)).size,
  ).toBe(32);
});

test('another gym neither sees nor decides a request', async ({
  otherGym,
  member,
}) => {
  const request = await requestFreeze(member, '2027-02-01', 2);

  expect((await listRequests(otherGym)).items).toEqual([]);
  await expect(
    decideFreeze(otherGym, request, 'approved'),
  ).rejects.toMatchObject({status: 404});
});
