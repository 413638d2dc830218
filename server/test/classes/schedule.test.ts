import {classRoutes} from '@chalkspot/core/classes/contract';
import {describe, expect} from 'vitest';
import {
  createAttendedClass,
  createTestClass,
} from '../../../dev/harness/classes';
import {createTestGym} from '../../../dev/harness/testGym';
import {test} from '../support/fixtures';
import {getClass, listClasses} from './support';

test('lists a class under its date in the gym’s zone', async ({server}) => {
  const gym = await createTestGym(server, {timezone: 'Australia/Melbourne'});
  const member = await gym.createMember();
  const {id} = await createTestClass(gym, {startsAt: '2027-01-10T19:30:00Z'});

  expect(await listClasses(member, {date: '2027-01-10'})).toEqual([]);
  expect(await listClasses(member, {date: '2027-01-11'})).toMatchObject([
    {id, date: '2027-01-11'},
  ]);
});

test('lists several days of one branch, earliest first', async ({
  gym,
  member,
}) => {
  const later = await createTestClass(gym, {startsAt: '2027-01-08T17:00:00Z'});
  const earlier = await createTestClass(gym);
  await createTestClass(gym, {startsAt: '2027-01-09T17:00:00Z'});
  await createTestClass(gym, {branchId: await gym.createBranch('Harbour')});

  expect(
    await listClasses(member, {days: 2, branchId: gym.branchId}),
  ).toMatchObject([{id: earlier.id}, {id: later.id}]);
});

test('pages classes that start at the same time without a gap', async ({
  gym,
  member,
}) => {
  const classes = await Promise.all(
    Array.from({length: 105}, () => createTestClass(gym)),
  );

  const {items, nextCursor} = await member.callRoute(
    classRoutes.listClasses,
    {},
  );
  const remainder = await listClasses(member, {cursor: nextCursor});

  expect([...items, ...remainder].map(({id}) => id)).toEqual(
    classes.map(({id}) => id).sort(),
  );
});

test('lists each category of the strip once', async ({gym, member}) => {
  await createTestClass(gym, {
    category: 'Yoga',
    startsAt: '2027-01-21T20:00:00Z',
  });
  await createTestClass(gym, {
    category: 'Boxing',
    startsAt: '2027-01-22T06:00:00Z',
  });
  await createTestClass(gym);
  await createTestClass(gym);

  expect(await member.callRoute(classRoutes.listCategories, {})).toMatchObject({
    items: ['Cycle', 'Yoga'],
  });
});

test('hides another gym’s classes', async ({otherGym, member}) => {
  const spin = await createTestClass(otherGym);

  expect(await listClasses(member, {})).toEqual([]);
  await expect(getClass(member, spin)).rejects.toMatchObject({status: 404});
});

test('offers the next class of the same name that is not cancelled', async ({
  gym,
  member,
}) => {
  const {id} = await createTestClass(gym, {startsAt: '2027-01-05T17:00:00Z'});
  await createTestClass(gym, {name: 'Power Yoga'});
  await (await createTestClass(gym)).cancelClass();
  const expected = await createTestClass(gym, {
    startsAt: '2027-01-09T09:00:00Z',
  });

  const offer = await member.callRoute(classRoutes.getNextOccurrence, {
    params: {id},
  });

  expect(offer.session.id).toBe(expected.id);
});

describe('the usual class', () => {
  const getUsualClass = async member =>
    (await member.callRoute(classRoutes.getUsualClass, {})).session;

  /** Two Mondays at 18:00 and one Wednesday, before the clocks go forward on 28 March. */
  const attendInMarch = async (server, gym, member) => {
    server.clock.setNow('2027-03-27T09:00:00Z');
    for (const day of [15, 22, 24]) {
      await createAttendedClass(server, gym, member, {
        startsAt: `2027-03-${day}T18:00:00+01:00`,
      });
    }
  };

  test('keeps its clock time across a daylight saving change', async ({
    server,
    gym,
    member,
  }) => {
    await attendInMarch(server, gym, member);
    await createTestClass(gym, {startsAt: '2027-03-28T18:00:00+02:00'});
    const {id} = await createTestClass(gym, {
      startsAt: '2027-03-29T18:00:00+02:00',
    });

    expect(await getUsualClass(member)).toMatchObject({id});
  });

  test('is not offered once it is booked', async ({server, gym, member}) => {
    await attendInMarch(server, gym, member);
    const spin = await createTestClass(gym, {
      startsAt: '2027-03-29T18:00:00+02:00',
    });
    await spin.bookAs(member);

    expect(await getUsualClass(member)).toBeNull();
  });

  test('is not offered before booking opens', async ({server, gym, member}) => {
    await attendInMarch(server, gym, member);
    await createTestClass(gym, {startsAt: '2027-04-12T18:00:00+02:00'});

    expect(await getUsualClass(member)).toBeNull();
  });
});
