import {classRoutes} from '@chalkspot/core/classes/contract';
import {DAY_MS} from '@chalkspot/core/time';
import {expect} from 'vitest';
import {
  createAttendedClass,
  createFullClass,
  createTestClass,
} from '../../../dev/harness/classes';
import {TEST_NOW} from '../../../dev/harness/testServer';
import {test} from '../support/fixtures';
import {buildSequence, getBooking, listBookings} from './support';

const OUTCOMES = [
  'attended',
  'noShow',
  'notRecorded',
  'cancelled',
  'lateCancel',
  'gymCancelled',
  'noSpot',
];

/** Gives the member one past booking for each outcome, in a class named after it. */
const createEveryOutcome = async (server, gym, member) => {
  const classes = {};
  for (const name of OUTCOMES) {
    const createClass = name === 'noSpot' ? createFullClass : createTestClass;
    classes[name] = await createClass(gym, {name});
    await classes[name].bookAs(member);
  }
  await classes.cancelled.cancelAs(member);
  await classes.gymCancelled.cancelClass();
  server.clock.setNow('2027-01-07T16:00:00Z');
  await classes.lateCancel.cancelAs(member);
  server.clock.setNow('2027-01-07T18:00:00Z');
  await classes.attended.markAttendance(member, 'attended');
  await classes.noShow.markAttendance(member, 'noShow');
};

test('names the outcome of each past booking', async ({
  server,
  gym,
  member,
}) => {
  await createEveryOutcome(server, gym, member);

  const bookings = await listBookings(member, 'past');

  expect(bookings).toHaveLength(OUTCOMES.length);
  expect(bookings.map(({outcome}) => outcome)).toEqual(
    bookings.map(({session}) => session.name),
  );
});

test.for([
  ['noShow', ['noShow']],
  ['cancelled', ['cancelled', 'gymCancelled', 'lateCancel']],
])('filters Past by %s', async ([filter, expected], {server, gym, member}) => {
  await createEveryOutcome(server, gym, member);

  const bookings = await listBookings(member, 'past', filter);

  expect(bookings.map(({outcome}) => outcome).sort()).toEqual(expected);
});

test('counts the last 90 days, and each month in the gym’s zone', async ({
  server,
  gym,
  member,
}) => {
  await createAttendedClass(server, gym, member, {
    startsAt: '2026-05-31T22:30:00Z',
  });
  await createEveryOutcome(server, gym, member);

  expect(await member.callRoute(classRoutes.getBookingTotals, {})).toEqual({
    recent: {attended: 1, noShow: 1, lateCancel: 1},
    attendedByMonth: {'2026-06': 1, '2027-01': 1},
  });
});

test.for([
  ['2027-01-07T17:44:59Z', 'upcoming', 'past'],
  ['2027-01-07T17:45:00Z', 'past', 'upcoming'],
])(
  'at %s, a class that ends at 17:45 is %s',
  async ([now, when, otherList], {server, gym}) => {
    const {seatHolder} = await createFullClass(gym);
    server.clock.setNow(now);

    expect(await listBookings(seatHolder, when)).toHaveLength(1);
    expect(await listBookings(seatHolder, otherList)).toEqual([]);
  },
);

test('keeps a gym cancellation in Upcoming and moves the member’s own to Past', async ({
  gym,
  member,
}) => {
  const [spin, yoga] = [await createTestClass(gym), await createTestClass(gym)];
  await Promise.all([spin.bookAs(member), yoga.bookAs(member)]);

  await Promise.all([spin.cancelClass(), yoga.cancelAs(member)]);

  expect(await listBookings(member, 'upcoming')).toMatchObject([
    {sessionId: spin.id},
  ]);
  expect(await listBookings(member, 'past')).toMatchObject([
    {sessionId: yoga.id},
  ]);
});

test('pages Past from the newest booking to the very first', async ({
  server,
  gym,
  member,
}) => {
  const expectedIds = [];
  for (const dayCount of buildSequence(32)) {
    const startsAt = new Date(
      Date.parse(TEST_NOW) - dayCount * DAY_MS,
    ).toISOString();
    expectedIds.push(
      (await createAttendedClass(server, gym, member, {startsAt})).id,
    );
  }
  const getPage = cursor =>
    member.callRoute(classRoutes.listBookings, {query: {when: 'past', cursor}});

  const firstPage = await getPage();
  const lastPage = await getPage(firstPage.nextCursor);

  expect(
    [...firstPage.items, ...lastPage.items].map(({sessionId}) => sessionId),
  ).toEqual(expectedIds);
  expect(lastPage.nextCursor).toBeNull();
});

test('records when a booking was waitlisted, promoted and cancelled late', async ({
  server,
  gym,
  member,
}) => {
  const spin = await createFullClass(gym);
  const booking = await spin.bookAs(member);
  server.clock.setNow('2027-01-07T12:00:00Z');
  await spin.cancelAs(spin.seatHolder);
  server.clock.setNow('2027-01-07T16:10:00Z');
  await spin.cancelAs(member);

  expect((await getBooking(member, booking)).events).toMatchObject([
    {type: 'waitlisted', occurredAt: TEST_NOW},
    {type: 'promoted', occurredAt: '2027-01-07T12:00:00.000Z'},
    {type: 'lateCancel', occurredAt: '2027-01-07T16:10:00.000Z'},
  ]);
});

test('writes a calendar event in UTC with the name escaped', async ({
  gym,
  member,
}) => {
  const spin = await createTestClass(gym, {name: 'Legs, Bums;\nEND:VEVENT'});
  const {id} = await spin.bookAs(member);

  const response = await member.fetchRoute(classRoutes.downloadCalendarEvent, {
    params: {id},
  });

  expect((await response.text()).split('\r\n')).toEqual(
    expect.arrayContaining([
      `UID:${id}`,
      'DTSTART:20270107T170000Z',
      'DTEND:20270107T174500Z',
      'SUMMARY:Legs\\, Bums\\;\\nEND:VEVENT',
    ]),
  );
});

test.for(['getBooking', 'downloadCalendarEvent'])(
  '%s answers 404 for another member’s booking',
  async (routeName, {gym, member}) => {
    const spin = await createTestClass(gym);
    const {id} = await spin.bookAs(await gym.createMember());

    const response = await member.fetchRoute(classRoutes[routeName], {
      params: {id},
    });

    expect(response.status).toBe(404);
  },
);
