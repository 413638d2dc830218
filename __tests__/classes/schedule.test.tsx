import {classRoutes} from '@chalkspot/core/classes/contract';
import {fireEvent, screen} from '@testing-library/react-native';
import {FakeHttpError} from '../../dev/fakes/fakeApi';
import {buildFixtureId} from '../../dev/fakes/fixtures/account';
import {
  addClassFixtures,
  buildBookingFixture,
  buildClassFixture,
} from '../../dev/fakes/fixtures/classes';
import {advanceTime, renderSignedInApp} from '../support/app';
import {pressControl} from '../support/controls';
import {createClassServices} from './support';

const openSchedule = async (classFields, upcoming) => {
  const session = buildClassFixture(classFields);
  const services = createClassServices({classes: [session], upcoming});
  services.api.setResponder(classRoutes.getClass, () => session);
  services.api.setResponder(classRoutes.bookClass, () =>
    buildBookingFixture({}, session),
  );
  await renderSignedInApp(services);
  await pressControl('tab', 'Classes');
  return services.api;
};

test.each([
  [{coverRefusal: 'branch_not_covered'}, 'Not in your plan'],
  [
    {coverRefusal: 'membership_frozen'},
    'Your membership is frozen on this day',
  ],
  [{cancelled: true}, 'Cancelled by the gym'],
  [{startsAt: '2027-01-07T08:00:00.000Z'}, 'Already started'],
  [{startsAt: '2027-01-21T17:00:00.000Z'}, 'Booking opens Thu 7 Jan 18:00'],
])('a class with %o says "%s" and has no button', async (fields, reason) => {
  await openSchedule(fields);

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Book'})).toBeNull();
});

test('refreshes the counts while the schedule is open', async () => {
  const api = await openSchedule();

  addClassFixtures(api, {
    classes: [buildClassFixture({bookedCount: 20, waitlistCount: 3})],
  });
  await advanceTime(16_000);

  expect(screen.getByText('Waitlist 3')).toBeOnTheScreen();
});

test('stops refreshing the counts on another tab', async () => {
  const api = await openSchedule();
  await pressControl('tab', 'Home');
  const requestCount = api.listRequests(classRoutes.listClasses).length;

  await advanceTime(60_000);

  expect(api.listRequests(classRoutes.listClasses)).toHaveLength(requestCount);
});

test('sends one request when Book is tapped twice', async () => {
  const api = await openSchedule();

  const button = screen.getByRole('button', {name: 'Book'});
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(api.listRequests(classRoutes.bookClass)).toHaveLength(1);
});

test('shows a new booking on its row and day without waiting for a refetch', async () => {
  const api = await openSchedule();
  api.setResponder(classRoutes.listBookings, () => new Promise(() => {}));

  await pressControl('button', 'Book');

  expect(screen.getByRole('button', {name: 'Cancel'})).toBeOnTheScreen();
  expect(
    screen.getByRole('radio', {name: 'Today, you have a booking'}),
  ).toBeOnTheScreen();
});

test('warns on booking that the free cancel deadline has passed', async () => {
  await openSchedule({startsAt: '2027-01-07T10:00:00.000Z'});

  await pressControl('button', 'Book');

  expect(
    screen.getByText(
      'You’re booked for Spin 45. Cancelling now counts as late.',
    ),
  ).toBeOnTheScreen();
});

test('books an overlapping class with a warning', async () => {
  const yoga = buildClassFixture({id: buildFixtureId(501), name: 'Power Yoga'});
  await openSchedule({}, [buildBookingFixture({}, yoga)]);
  expect(screen.getByText('Overlaps Power Yoga at 18:00')).toBeOnTheScreen();

  await pressControl('button', 'Book');

  expect(
    screen.getByText(/^You’re booked.* It overlaps Power Yoga\.$/),
  ).toBeOnTheScreen();
});

test('shows the server’s message for a refused booking', async () => {
  const api = await openSchedule();
  api.setResponder(classRoutes.bookClass, () => {
    throw new FakeHttpError(
      409,
      'class_cancelled',
      'The gym has cancelled this class.',
    );
  });

  await pressControl('button', 'Book');

  expect(
    screen.getByText('The gym has cancelled this class.'),
  ).toBeOnTheScreen();
});

test('class detail shows the description and 0 spots left', async () => {
  await openSchedule({bookedCount: 20});

  await pressControl('button', /Spin 45/);

  expect(screen.getByText('Climbs and sprints.')).toBeOnTheScreen();
  expect(screen.getByText('0 spots left of 20')).toBeOnTheScreen();
});

test('class detail shows a long name without truncating it', async () => {
  const name = 'Spin for Intermediate and Advanced Riders';
  await openSchedule({name});

  await pressControl('button', new RegExp(name));

  expect(screen.getByRole('heading', {name})).not.toHaveProp('numberOfLines');
});
