import {membershipOfficeRoutes} from '@chalkspot/core/membership/contract';
import {expect} from 'vitest';
import {createFullClass, createTestClass} from '../../../dev/harness/classes';
import {releaseUncoveredBookings} from '../../src/classes/cover';
import {releaseLapsedBookingsJob} from '../../src/classes/jobs';
import {lockMemberships} from '../../src/membership/memberships';
import {test} from '../support/fixtures';
import {
  getBooking,
  getClass,
  listBookings,
  listInbox,
  listRoster,
} from './support';

const NEXT_WEEK = {startsAt: '2027-01-14T17:00:00Z'};

const freezeNextWeek = (server, gym, member) =>
  server.context.database.db.transaction().execute(async transaction => {
    const now = server.clock.getNow();
    await lockMemberships(transaction, gym.id, member.id);
    await transaction
      .insertInto('freezeRequests')
      .values({
        gymId: gym.id,
        memberId: member.id,
        membershipId: member.membershipId,
        startDate: '2027-01-11',
        days: 7,
        status: 'approved',
        createdAt: now,
      })
      .execute();
    await releaseUncoveredBookings(
      transaction,
      {now, today: '2027-01-07'},
      member.id,
    );
  });

const expectCoverRefusal = async (member, testClass, code) => {
  expect(await getClass(member, testClass)).toMatchObject({coverRefusal: code});
  await expect(testClass.bookAs(member)).rejects.toMatchObject({code});
};

test('refuses a class at a branch outside the plan', async ({gym, member}) => {
  const spin = await createTestClass(gym, {
    branchId: await gym.createBranch('Harbour'),
  });

  await expectCoverRefusal(member, spin, 'branch_not_covered');
});

test('refuses a class just after midnight at the end of the membership', async ({
  gym,
  member,
}) => {
  await member.putMembership({endDate: '2027-01-10'});
  const spin = await createTestClass(gym, {startsAt: '2027-01-10T23:30:00Z'});

  await expectCoverRefusal(member, spin, 'date_not_covered');
});

test('refuses a class during a freeze', async ({server, gym, member}) => {
  await freezeNextWeek(server, gym, member);

  await expectCoverRefusal(
    member,
    await createTestClass(gym, NEXT_WEEK),
    'membership_frozen',
  );
});

test('lets a frozen member book a class after the freeze', async ({
  server,
  gym,
  member,
}) => {
  await freezeNextWeek(server, gym, member);
  server.clock.setNow('2027-01-12T09:00:00Z');
  const spin = await createTestClass(gym, {startsAt: '2027-01-18T06:00:00Z'});

  expect(await spin.bookAs(member)).toMatchObject({status: 'booked'});
});

test('a freeze releases only the bookings inside it and says why', async ({
  server,
  gym,
  member,
}) => {
  await (await createTestClass(gym)).bookAs(member);
  await (await createFullClass(gym, NEXT_WEEK)).bookAs(member);

  await freezeNextWeek(server, gym, member);

  expect(await listBookings(member, 'upcoming')).toMatchObject([
    {status: 'booked'},
    {
      status: 'cancelled',
      cancelReason: 'coverEnded',
      session: {waitlistCount: 0},
    },
  ]);
  expect(await listInbox(member)).toMatchObject([
    {body: expect.stringContaining('is frozen on that day')},
  ]);
});

test('no booking slips past a concurrent freeze', async ({
  server,
  gym,
  member,
}) => {
  const classes = await Promise.all(
    Array.from({length: 12}, () => createTestClass(gym, NEXT_WEEK)),
  );

  const requests = classes.map(testClass => testClass.bookAs(member));
  const results = Promise.allSettled(requests);
  await Promise.race(requests);
  await freezeNextWeek(server, gym, member);
  await results;

  const bookings = await listBookings(member, 'upcoming');
  expect(bookings.filter(({status}) => status !== 'cancelled')).toEqual([]);
});

test.for([
  [
    'a branch change',
    async (gym, member) =>
      member.putMembership({branchIds: [await gym.createBranch('Harbour')]}),
  ],
  [
    'a shorter term',
    (_gym, member) => member.putMembership({endDate: '2027-01-10'}),
  ],
  [
    'a cancelled membership',
    (gym, member) =>
      gym.office.callRoute(membershipOfficeRoutes.cancelMembership, {
        params: {id: member.membershipId},
      }),
  ],
])('%s gives the seat to the waitlist', async ([, endCover], {gym, member}) => {
  const spin = await createFullClass(gym, NEXT_WEEK);
  const booking = await spin.bookAs(member);

  await endCover(gym, spin.seatHolder);

  expect(await getBooking(member, booking)).toMatchObject({
    status: 'booked',
    session: {bookedCount: 1},
  });
});

test.for([
  ['2027-01-11T22:59:00Z', 'booked'],
  ['2027-01-11T23:00:00Z', 'cancelled'],
])(
  'a booking that relies on a renewal due on 9 January is, at %s, %s',
  async ([now, status], {server, gym, member}) => {
    await member.putMembership({endDate: '2027-01-08', autoRenew: true});
    const spin = await createTestClass(gym, NEXT_WEEK);
    await spin.bookAs(member);
    server.clock.setNow(now);

    await releaseLapsedBookingsJob.run(server.context);

    expect(await listRoster(gym, spin)).toMatchObject([{status}]);
  },
);

test('moving a class out of a member’s cover releases the seat', async ({
  gym,
  member,
}) => {
  const spin = await createTestClass(gym);
  const booking = await spin.bookAs(member);

  await spin.putClass({branchId: await gym.createBranch('Harbour')});

  expect(await getBooking(member, booking)).toMatchObject({
    cancelReason: 'coverEnded',
  });
});
