import {classOfficeRoutes} from '@chalkspot/core/classes/contract';
import {describe, expect} from 'vitest';
import {
  createAttendedClass,
  createFullClass,
  createTestClass,
} from '../../../dev/harness/classes';
import {test} from '../support/fixtures';
import {
  createMembers,
  getBooking,
  getClass,
  listBookings,
  listInbox,
  listInboxTitles,
  listRoster,
} from './support';

describe('resizing a class', () => {
  test('promotes in queue order when capacity grows', async ({gym}) => {
    const spin = await createFullClass(gym);
    const members = await createMembers(gym, 3);
    for (const member of members) {
      await spin.bookAs(member);
    }

    expect(await spin.putClass({capacity: 3})).toMatchObject({
      bookedCount: 3,
      waitlistCount: 1,
    });
    expect(await listBookings(members[2], 'upcoming')).toMatchObject([
      {waitlistPos: 1},
    ]);
  });

  test('evicts nobody when capacity shrinks', async ({gym}) => {
    const spin = await createTestClass(gym);
    await Promise.all((await createMembers(gym, 3)).map(spin.bookAs));

    expect(await spin.putClass({capacity: 1})).toMatchObject({bookedCount: 3});
  });

  test('promotes nobody after the start', async ({server, gym, member}) => {
    const spin = await createFullClass(gym);
    await spin.bookAs(member);
    server.clock.setNow('2027-01-07T17:00:00Z');

    expect(await spin.putClass({capacity: 2})).toMatchObject({
      waitlistCount: 1,
    });
  });
});

describe.for([
  ['Class moved', spin => spin.putClass({startsAt: '2027-01-07T19:00:00Z'})],
  ['Class cancelled', spin => spin.cancelClass()],
])('%s', ([title, changeClass]) => {
  test('tells the booked and the waiting once', async ({gym, member}) => {
    const spin = await createFullClass(gym);
    await spin.bookAs(member);

    await changeClass(spin);
    await changeClass(spin);

    expect(await listInboxTitles(spin.seatHolder)).toEqual([
      `${title}: Spin 45`,
    ]);
    expect(await listInboxTitles(member)).toEqual([`${title}: Spin 45`]);
  });

  test('removes an earlier late mark', async ({server, gym}) => {
    const spin = await createFullClass(gym);
    server.clock.setNow('2027-01-07T16:00:00Z');
    const booking = await spin.cancelAs(spin.seatHolder, 'late');

    await changeClass(spin);

    expect(await getBooking(spin.seatHolder, booking)).toMatchObject({
      late: false,
    });
  });
});

test('a moved class is free to cancel until it starts', async ({gym}) => {
  const spin = await createFullClass(gym);
  await spin.putClass({startsAt: '2027-01-07T09:30:00Z'});

  expect(await spin.cancelAs(spin.seatHolder)).toMatchObject({
    late: false,
    movedFrom: '2027-01-07T17:00:00.000Z',
  });
});

test('the same start in another offset is not a move', async ({gym}) => {
  const spin = await createFullClass(gym);

  await spin.putClass({
    startsAt: '2027-01-07T18:00:00+01:00',
    coachName: 'Omar',
  });

  expect(await listInbox(spin.seatHolder)).toEqual([]);
});

test('correcting the time of a past class keeps its attendance', async ({
  server,
  gym,
  member,
}) => {
  const spin = await createAttendedClass(server, gym, member, {
    startsAt: '2027-01-05T17:00:00Z',
  });

  await spin.putClass({startsAt: '2027-01-05T17:15:00Z'});

  expect(await listBookings(member, 'past')).toMatchObject([
    {status: 'attended', movedFrom: null},
  ]);
});

test('a cancelled class stays unbookable when it is sent again', async ({
  gym,
  member,
}) => {
  const spin = await createTestClass(gym);
  await spin.cancelClass();
  await spin.putClass();

  await expect(spin.bookAs(member)).rejects.toMatchObject({
    code: 'class_cancelled',
  });
});

describe('the desk', () => {
  test('waitlists a member for a full class', async ({gym, member}) => {
    const spin = await createFullClass(gym);

    await gym.office.callRoute(classOfficeRoutes.bookMember, {
      params: {id: spin.id, memberId: member.id},
    });

    expect(await listRoster(gym, spin)).toContainEqual(
      expect.objectContaining({memberName: 'Maya Okafor', waitlistPos: 1}),
    );
  });

  test('removes a member without a late mark', async ({server, gym}) => {
    const spin = await createFullClass(gym);
    server.clock.setNow('2027-01-07T16:30:00Z');

    expect(await spin.removeMember(spin.seatHolder)).toMatchObject({
      cancelReason: 'desk',
      late: false,
    });
  });

  test.for([
    ['attended', '2027-01-07T15:59:00Z'],
    ['noShow', '2027-01-07T16:59:00Z'],
  ])('cannot mark %s as early as %s', async ([status, now], {server, gym}) => {
    const spin = await createFullClass(gym);
    server.clock.setNow(now);

    await expect(
      spin.markAttendance(spin.seatHolder, status),
    ).rejects.toMatchObject({code: 'attendance_not_open'});
  });

  test('cannot mark a waitlisted member', async ({server, gym, member}) => {
    const spin = await createFullClass(gym);
    await spin.bookAs(member);
    server.clock.setNow('2027-01-07T17:00:00Z');

    await expect(spin.markAttendance(member, 'attended')).rejects.toMatchObject(
      {code: 'no_seat'},
    );
  });
});

describe('another gym', () => {
  test.for(Object.keys(classOfficeRoutes))(
    'gets 404 from %s and changes nothing',
    async (routeName, {gym, otherGym}) => {
      const spin = await createFullClass(gym);
      const original = await getClass(spin.seatHolder, spin);
      const route = classOfficeRoutes[routeName];

      const response = await otherGym.office.fetchRoute(route, {
        params: {id: spin.id, memberId: spin.seatHolder.id},
        body: route.body && {
          ...original,
          branchId: otherGym.branchId,
          status: 'attended',
        },
      });

      expect(response.status).toBe(404);
      expect(await getClass(spin.seatHolder, spin)).toEqual(original);
    },
  );

  test('cannot have its branch used for a class', async ({gym, otherGym}) => {
    await expect(
      createTestClass(gym, {branchId: otherGym.branchId}),
    ).rejects.toMatchObject({status: 404});
  });

  test('cannot book this gym’s member', async ({otherGym, member}) => {
    const {id} = await createTestClass(otherGym);

    const response = await otherGym.office.fetchRoute(
      classOfficeRoutes.bookMember,
      {params: {id, memberId: member.id}},
    );

    expect(response.status).toBe(404);
  });
});
