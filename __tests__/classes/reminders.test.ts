import {classRoutes} from '@chalkspot/core/classes/contract';
import {membershipRoutes} from '@chalkspot/core/membership/contract';
import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {HOUR_MS, MINUTE_MS} from '@chalkspot/core/time';
import {FakeHttpError} from '../../dev/fakes/fakeApi';
import {
  buildFixtureId,
  membershipFixture,
} from '../../dev/fakes/fixtures/account';
import {
  addClassFixtures,
  buildBookingFixture,
  buildClassFixture,
} from '../../dev/fakes/fixtures/classes';
import {syncInBackground} from '../../src/tasks/backgroundSync';
import {startReminders} from '../../src/tasks/classes/reminders';
import {createRuntime} from '../../src/tasks/runtime';
import {
  advanceTime,
  createDeferred,
  renderSignedInApp,
  startSignedInRuntime,
} from '../support/app';
import {createClassServices} from './support';

const CANCELLED_MEMBERSHIP = {...membershipFixture, status: 'cancelled'};

const buildBookingAt = (startsAt, serialNumber = 500) =>
  buildBookingFixture(
    {},
    buildClassFixture({id: buildFixtureId(serialNumber), startsAt}),
  );

const startWithBookings = async (upcoming = [buildBookingFixture()]) => {
  const started = await startSignedInRuntime(createClassServices({upcoming}));
  const stopReminders = startReminders(started.session);
  await advanceTime();
  return {...started, stopReminders};
};

const refetchQueries = async session => {
  await session.queryClient.invalidateQueries();
  await advanceTime();
};

const listTriggerTimes = ({notifier}) =>
  [...notifier.scheduled.values()].map(({triggerAtMs}) =>
    new Date(triggerAtMs).toISOString(),
  );

test('reminds at 15:00 UTC for 18:00 in Berlin after the clocks change', async () => {
  jest.setSystemTime(new Date('2027-03-27T09:00:00Z'));
  const booking = buildBookingAt('2027-03-29T16:00:00.000Z');

  const {services} = await startWithBookings([booking]);

  expect([...services.notifier.scheduled.values()]).toMatchObject([
    {
      triggerAtMs: Date.parse('2027-03-29T15:00:00Z'),
      body: expect.stringContaining('18:00'),
      link: `chalkspot://bookings/${booking.id}`,
    },
  ]);
});

test.each(['waitlisted', 'cancelled'])(
  'does not remind of a %s booking',
  async status => {
    const {services} = await startWithBookings([buildBookingFixture({status})]);

    expect(listTriggerTimes(services)).toEqual([]);
  },
);

test.each([
  [{reminders: true, reminderLeadMin: 30}, ['2027-01-07T16:30:00.000Z']],
  [{reminders: false, reminderLeadMin: 60}, []],
])('follows a change of preferences to %o', async (prefs, expected) => {
  const {services, session} = await startWithBookings();

  services.api.setResponder(notificationRoutes.getPrefs, () => prefs);
  await refetchQueries(session);

  expect(listTriggerTimes(services)).toEqual(expected);
});

test.each([
  ['2027-01-07T19:00:00.000Z', ['2027-01-07T18:00:00.000Z']],
  ['2027-01-07T09:30:00.000Z', []],
])('follows a class that moves to %s', async (startsAt, expected) => {
  const {services, session} = await startWithBookings();

  addClassFixtures(services.api, {upcoming: [buildBookingAt(startsAt)]});
  await refetchQueries(session);

  expect(listTriggerTimes(services)).toEqual(expected);
});

test('allows for a phone clock that is 10 minutes slow', async () => {
  const {services, session} = await startWithBookings();

  session.network.setState({clockOffsetMs: 10 * MINUTE_MS});
  await advanceTime();

  expect(listTriggerTimes(services)).toEqual(['2027-01-07T15:50:00.000Z']);
});

test('stays below Android’s limit of 50 scheduled notifications', async () => {
  const bookings = Array.from({length: 60}, (_value, index) =>
    buildBookingAt(
      new Date(Date.now() + (index + 2) * HOUR_MS).toISOString(),
      500 + index,
    ),
  );

  const {services} = await startWithBookings(bookings);

  expect(listTriggerTimes(services)).toHaveLength(45);
});

test('leaves the rest timer’s notification alone', async () => {
  const {services, session} = await startWithBookings();
  await session.push.schedule({
    id: 'rest',
    triggerAtMs: Date.now() + MINUTE_MS,
  });

  addClassFixtures(services.api);
  await refetchQueries(session);

  expect(await session.push.listScheduledIds()).toEqual(['rest']);
});

test('removes the reminders when the membership lapses with the app open', async () => {
  const {services, session} = await renderSignedInApp(
    createClassServices({upcoming: [buildBookingFixture()]}),
  );
  expect(listTriggerTimes(services)).toHaveLength(1);

  services.api.setResponder(
    membershipRoutes.getMembership,
    () => CANCELLED_MEMBERSHIP,
  );
  await refetchQueries(session);

  expect(listTriggerTimes(services)).toEqual([]);
});

describe('a background fetch', () => {
  test('schedules the reminder of a seat won while the app was closed', async () => {
    const {services} = await startSignedInRuntime();
    addClassFixtures(services.api, {upcoming: [buildBookingFixture()]});

    await syncInBackground(createRuntime(services));

    expect(listTriggerTimes(services)).toEqual(['2027-01-07T16:00:00.000Z']);
  });

  test('keeps the reminders when the bookings fail to load', async () => {
    const {services, stopReminders} = await startWithBookings();
    stopReminders();
    services.api.setResponder(classRoutes.listBookings, () => {
      throw new FakeHttpError(500);
    });

    await syncInBackground(createRuntime(services));

    expect(listTriggerTimes(services)).toHaveLength(1);
  });

  test('removes the reminders of a member who has lapsed', async () => {
    const {services, stopReminders} = await startWithBookings();
    stopReminders();
    services.api.setResponder(
      membershipRoutes.getMembership,
      () => CANCELLED_MEMBERSHIP,
    );

    await syncInBackground(createRuntime(services));

    expect(listTriggerTimes(services)).toEqual([]);
  });

  test('schedules nothing for a member who signs out meanwhile', async () => {
    const {runtime, services, stopReminders} = await startWithBookings();
    stopReminders();
    const response = createDeferred();
    services.api.setResponder(classRoutes.listBookings, () => response.promise);
    const sync = syncInBackground(runtime);
    await advanceTime();

    await runtime.signOut();
    response.resolve({items: [buildBookingFixture()], nextCursor: null});
    await sync;

    expect(listTriggerTimes(services)).toEqual([]);
  });
});
