import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {buildLink} from '@chalkspot/core/links';
import {describe, expect} from 'vitest';
import {createFullClass, createTestClass} from '../../../dev/harness/classes';
import {createTestGym} from '../../../dev/harness/testGym';
import {test} from '../support/fixtures';
import {
  buildSequence,
  createMembers,
  getBooking,
  getClass,
  listInbox,
  listInboxTitles,
  listPositions,
  listPushMessages,
  registerDevice,
} from './support';

describe('booking', () => {
  test.for([2, 50])(
    'gives one seat to one of %i racing members and queues the rest',
    async (memberCount, {gym}) => {
      const spin = await createTestClass(gym, {capacity: 1});
      const members = await createMembers(gym, memberCount);

      const bookings = await Promise.all(members.map(spin.bookAs));

      expect(bookings.filter(({status}) => status === 'booked')).toHaveLength(
        1,
      );
      expect(listPositions(bookings)).toEqual(buildSequence(memberCount - 1));
    },
  );

  test('takes one seat when Book is sent twice', async ({gym, member}) => {
    const spin = await createTestClass(gym);

    const [first, second] = await Promise.all(
      [member, member].map(spin.bookAs),
    );

    expect(second).toEqual(first);
    expect(await getClass(member, spin)).toMatchObject({bookedCount: 1});
  });

  test('reuses the booking after a late cancel, without the mark', async ({
    gym,
    member,
  }) => {
    const spin = await createTestClass(gym, {startsAt: '2027-01-07T10:00:00Z'});
    const {id} = await spin.bookAs(member);
    await spin.cancelAs(member, 'late');

    expect(await spin.bookAs(member)).toMatchObject({
      id,
      status: 'booked',
      late: false,
    });
  });

  test('puts a member who rejoins at the back of the queue', async ({
    gym,
    member,
  }) => {
    const spin = await createFullClass(gym);
    await spin.bookAs(member);
    await spin.bookAs(await gym.createMember());
    await spin.cancelAs(member);

    expect(await spin.bookAs(member)).toMatchObject({waitlistPos: 2});
  });

  test('opens exactly 14 × 24 hours before the start', async ({
    gym,
    member,
  }) => {
    const spin = await createTestClass(gym, {startsAt: '2027-01-21T09:00:00Z'});

    expect(await spin.bookAs(member)).toMatchObject({status: 'booked'});
  });

  test.for([
    ['2027-01-21T09:00:01Z', 'booking_not_open'],
    ['2027-01-07T09:00:00Z', 'class_started'],
  ])(
    'refuses a class at %s with %s',
    async ([startsAt, code], {gym, member}) => {
      const spin = await createTestClass(gym, {startsAt});

      await expect(spin.bookAs(member)).rejects.toMatchObject({
        status: 409,
        code,
      });
    },
  );

  test('answers 404 for another gym’s class', async ({otherGym, member}) => {
    const spin = await createTestClass(otherGym);

    await expect(spin.bookAs(member)).rejects.toMatchObject({status: 404});
  });

  test('asks only the member’s other devices to reload', async ({
    gym,
    member,
  }) => {
    const secondDevice = await member.signIn();
    await Promise.all([member, secondDevice].map(registerDevice));
    const spin = await createTestClass(gym);

    await spin.bookAs(member);

    expect(await listPushMessages(member)).toEqual([]);
    expect(await listPushMessages(secondDevice)).toMatchObject([
      {alert: false, notification: null},
    ]);
  });
});

describe('cancelling', () => {
  test.for([
    ['16:00:00', false],
    ['16:00:01', true],
  ])(
    'an 18:00 class in Chicago at %s has late = %s',
    async ([time, late], {server}) => {
      const gym = await createTestGym(server, {timezone: 'America/Chicago'});
      const spin = await createFullClass(gym, {
        startsAt: '2027-01-07T18:00:00-06:00',
      });
      server.clock.setNow(`2027-01-07T${time}-06:00`);

      expect(await spin.cancelAs(spin.seatHolder)).toMatchObject({
        status: 'cancelled',
        late,
      });
    },
  );

  test('never marks leaving a waitlist late', async ({server, gym, member}) => {
    const spin = await createFullClass(gym);
    await spin.bookAs(member);
    server.clock.setNow('2027-01-07T16:59:00Z');

    expect(await spin.cancelAs(member, 'waitlist')).toMatchObject({
      late: false,
    });
  });

  test('keeps a free cancel free when it is repeated after the deadline', async ({
    server,
    gym,
  }) => {
    const spin = await createFullClass(gym);
    const cancelled = await spin.cancelAs(spin.seatHolder, 'free');
    server.clock.setNow('2027-01-07T16:00:00Z');

    expect(await spin.cancelAs(spin.seatHolder, 'free')).toEqual(cancelled);
  });

  test('is refused once the class has started', async ({server, gym}) => {
    const spin = await createFullClass(gym);
    server.clock.setNow('2027-01-07T17:00:00Z');

    await expect(spin.cancelAs(spin.seatHolder)).rejects.toMatchObject({
      code: 'class_started',
    });
  });

  test('keeps the seat when a cancel agreed as free has become late', async ({
    server,
    gym,
  }) => {
    const spin = await createFullClass(gym);
    server.clock.setNow('2027-01-07T15:00:01Z');

    await expect(spin.cancelAs(spin.seatHolder, 'free')).rejects.toMatchObject({
      status: 409,
      code: 'cancel_terms_late',
    });
    expect(await getClass(spin.seatHolder, spin)).toMatchObject({
      bookedCount: 1,
    });
  });

  test('keeps the seat of a member promoted while leaving the waitlist', async ({
    gym,
    member,
  }) => {
    const spin = await createFullClass(gym);
    await spin.bookAs(member);
    await spin.cancelAs(spin.seatHolder);

    await expect(spin.cancelAs(member, 'waitlist')).rejects.toMatchObject({
      status: 409,
      code: 'cancel_terms_free',
    });
  });

  test('answers 404 without a booking', async ({gym, member}) => {
    const spin = await createFullClass(gym);

    await expect(spin.cancelAs(member)).rejects.toMatchObject({status: 404});
  });
});

describe('promotion', () => {
  test.for(['cancelAs', 'removeMember'])(
    'promotes only the first in line when %s is sent twice',
    async (method, {gym}) => {
      const spin = await createFullClass(gym);
      const [first, second] = await createMembers(gym, 2);
      const firstBooking = await spin.bookAs(first);
      const secondBooking = await spin.bookAs(second);

      await Promise.all([
        spin[method](spin.seatHolder),
        spin[method](spin.seatHolder),
      ]);

      expect(await getBooking(first, firstBooking)).toMatchObject({
        status: 'booked',
      });
      expect(await getBooking(second, secondBooking)).toMatchObject({
        waitlistPos: 1,
      });
      expect(await listInboxTitles(first)).toEqual(['You’re in: Spin 45']);
      expect(await listInbox(second)).toEqual([]);
    },
  );

  test('alerts and mails a member who turned reminders off', async ({
    server,
    gym,
    member,
  }) => {
    await member.callRoute(notificationRoutes.updatePrefs, {
      body: {reminders: false},
    });
    await registerDevice(member);
    const spin = await createFullClass(gym, {name: '100% Spin'});
    const booking = await spin.bookAs(member);

    await spin.cancelAs(spin.seatHolder);

    expect(await listPushMessages(member)).toMatchObject([
      {alert: true, notification: {link: buildLink('bookings', booking.id)}},
    ]);
    expect((await server.mailbox.takeMail(member.email)).text).toContain(
      '100% Spin on Thu 7 Jan 18:00 at Riverside',
    );
  });

  test('runs until the start', async ({server, gym, member}) => {
    const spin = await createFullClass(gym);
    const booking = await spin.bookAs(member);
    server.clock.setNow('2027-01-07T16:59:59.000Z');

    await spin.cancelAs(spin.seatHolder);

    expect(await getBooking(member, booking)).toMatchObject({
      promotedAt: '2027-01-07T16:59:59.000Z',
    });
  });
});
