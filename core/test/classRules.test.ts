import {expect, test} from 'vitest';
import {
  countSpotsLeft,
  findOverlappingBooking,
  getBookingRefusal,
  getCancelTerms,
  listScheduleDates,
} from '../src/classes/rules';

const session = {
  id: 'spin',
  startsAt: '2027-01-21T17:00:00.000Z',
  durationMin: 45,
  cancelled: false,
  coverRefusal: null,
};
const booking = {sessionId: 'spin', status: 'booked', movedFrom: null, session};

test('the strip runs from today through the next 14 days', () => {
  const dates = listScheduleDates('2027-03-20');

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([
    15,
    '2027-03-20',
    '2027-04-03',
  ]);
});

test.each([
  ['2027-01-07T16:59:59Z', 'booking_not_open'],
  ['2027-01-07T17:00:00Z', null],
  ['2027-01-21T16:59:59Z', null],
  ['2027-01-21T17:00:00Z', 'class_started'],
])('at %s the booking refusal is %s', (now, expected) => {
  expect(getBookingRefusal(session, new Date(now))).toBe(expected);
});

test('a class outside the plan does not promise that booking opens', () => {
  const uncovered = {...session, coverRefusal: 'branch_not_covered'};

  expect(getBookingRefusal(uncovered, new Date('2027-01-07T09:00:00Z'))).toBe(
    'branch_not_covered',
  );
});

test.each([
  ['15:00:00', {}, 'free'],
  ['15:00:01', {}, 'late'],
  ['16:59:00', {status: 'waitlisted'}, 'waitlist'],
  ['16:59:00', {movedFrom: '2027-01-21T19:00:00.000Z'}, 'free'],
])('a cancel at %s with %o is on the terms %s', (time, fields, expected) => {
  expect(
    getCancelTerms({...booking, ...fields}, new Date(`2027-01-21T${time}Z`)),
  ).toBe(expected);
});

test.each([
  ['17:44', 'booked', true],
  ['17:45', 'booked', false],
  ['16:16', 'waitlisted', true],
  ['16:15', 'booked', false],
  ['17:00', 'cancelled', false],
])(
  'a class at %s against a %s class at 17:00 overlaps: %s',
  (time, status, expected) => {
    const otherClass = {
      ...session,
      id: 'yoga',
      startsAt: `2027-01-21T${time}:00Z`,
    };

    expect(
      Boolean(findOverlappingBooking(otherClass, [{...booking, status}])),
    ).toBe(expected);
  },
);

test('a class reduced below its bookings has 0 spots left', () => {
  expect(countSpotsLeft({capacity: 2, bookedCount: 5})).toBe(0);
});
