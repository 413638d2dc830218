import {classRoutes} from '@chalkspot/core/classes/contract';
import {reviewRoutes} from '@chalkspot/core/reviews/contract';
import {fireEvent, screen} from '@testing-library/react-native';
import {FakeHttpError} from '../../dev/fakes/fakeApi';
import {
  addClassFixtures,
  buildBookingFixture,
  buildClassFixture,
} from '../../dev/fakes/fixtures/classes';
import {advanceTime, renderSignedInApp} from '../support/app';
import {pressControl} from '../support/controls';
import {createClassServices} from './support';

const PAST_CLASS = buildClassFixture({
  date: '2027-01-05',
  startsAt: '2027-01-05T17:00:00.000Z',
});

const openBookings = async fixtures => {
  const {services} = await renderSignedInApp(createClassServices(fixtures));
  await pressControl('tab', 'Classes');
  await pressControl('tab', 'My bookings');
  return services.api;
};

const openPast = async bookingFields => {
  const api = await openBookings({
    past: [buildBookingFixture(bookingFields, PAST_CLASS)],
  });
  await pressControl('tab', 'Past');
  return api;
};

test.each([
  [{}, 'in 8 h'],
  [{}, 'Free to cancel until Thu 16:00'],
  [
    {promotedAt: '2027-01-07T08:00:00.000Z'},
    'You got a spot from the waitlist',
  ],
  [
    {movedFrom: '2027-01-07T16:00:00.000Z'},
    'Moved by the gym from Thu 7 Jan 17:00',
  ],
  [{movedFrom: '2027-01-07T17:00:00.000Z'}, 'Moved by the gym to Riverside'],
  [
    {
      status: 'cancelled',
      cancelReason: 'classCancelled',
      outcome: 'gymCancelled',
    },
    'The gym cancelled this class',
  ],
])('an upcoming booking with %o shows "%s"', async (fields, expected) => {
  await openBookings({upcoming: [buildBookingFixture(fields)]});

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the waitlist position updates while Upcoming is open', async () => {
  const buildFixtures = waitlistPos => ({
    upcoming: [buildBookingFixture({status: 'waitlisted', waitlistPos})],
  });
  const api = await openBookings(buildFixtures(3));

  addClassFixtures(api, buildFixtures(2));
  await advanceTime(16_000);

  expect(screen.getByText('Position 2')).toBeOnTheScreen();
});

test('a late cancel shows how long before the start it was', async () => {
  const fields = {
    status: 'cancelled',
    cancelReason: 'member',
    outcome: 'lateCancel',
  };
  const api = await openPast(fields);
  api.setResponder(classRoutes.getBooking, () => ({
    ...buildBookingFixture(fields, PAST_CLASS),
    events: [
      {
        type: 'lateCancel',
        occurredAt: '2027-01-05T15:00:01.000Z',
        classStartsAt: PAST_CLASS.startsAt,
      },
    ],
  }));

  await pressControl('button', /Spin 45/);

  expect(screen.getByText('1 h 59 min before the start')).toBeOnTheScreen();
});

test('an empty Past has no totals or filters', async () => {
  await openBookings({});

  await pressControl('tab', 'Past');

  expect(screen.getByText('No past bookings yet')).toBeOnTheScreen();
  expect(screen.queryByText('Attended')).toBeNull();
});

test('Book again says when the class no longer runs', async () => {
  await openPast();

  await pressControl('button', 'Book again');

  expect(
    screen.getByText('This class isn’t on the timetable at the moment.'),
  ).toBeOnTheScreen();
});

describe('a review', () => {
  const writeReview = async text => {
    const api = await openPast({status: 'attended', outcome: 'attended'});
    api.setResponder(reviewRoutes.createReview, () => {
      throw new FakeHttpError(500, 'server_error', 'Please try again.');
    });
    await pressControl('button', 'Review');
    fireEvent.changeText(screen.getByLabelText('Your review (optional)'), text);
    return api;
  };

  test('is not sent without stars or with 1,001 characters', async () => {
    const api = await writeReview('x'.repeat(1001));

    await pressControl('button', 'Send review');

    expect(screen.getByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
    expect(screen.getByText('Use at most 1,000 characters.')).toBeOnTheScreen();
    expect(api.listRequests(reviewRoutes.createReview)).toEqual([]);
  });

  test('keeps its text when sending fails', async () => {
    await writeReview('Great playlist');
    await pressControl('radio', '5 stars');

    await pressControl('button', 'Send review');

    expect(screen.getByText('Please try again.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Great playlist')).toBeOnTheScreen();
  });

  test.each([
    ['Keep writing', true],
    ['Discard', false],
  ])(
    'asks before going back, and after "%s" the text is kept: %s',
    async (answer, isKept) => {
      await writeReview('Great playlist');

      await pressControl('button', 'Back');
      await pressControl('button', answer);

      expect(screen.queryByDisplayValue('Great playlist') !== null).toBe(
        isKept,
      );
    },
  );
});
