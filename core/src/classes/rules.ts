import {
  addCalendarDays,
  type CalendarDate,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../time';
import type {
  Booking,
  CancelTerms,
  ClassSession,
  ScheduledClass,
} from './records';

const BOOKING_WINDOW_DAYS = 14;
const BOOKING_WINDOW_MS = BOOKING_WINDOW_DAYS * DAY_MS;
const FREE_CANCEL_NOTICE_MS = 2 * HOUR_MS;
const CHECK_IN_WINDOW_MS = HOUR_MS;

export const SCHEDULE_DAY_COUNT = BOOKING_WINDOW_DAYS + 1;

/** The period of the booking totals and of the usual class. */
export const RECENT_DAY_COUNT = 90;

export type BookingRefusal =
  | 'class_cancelled'
  | 'class_started'
  | 'booking_not_open'
  | NonNullable<ScheduledClass['coverRefusal']>;

/** The 409 code of a cancel whose `expect` differs, by the terms that now apply. */
export const CHANGED_TERMS_CODES = {
  free: 'cancel_terms_free',
  late: 'cancel_terms_late',
  waitlist: 'cancel_terms_waitlist',
} as const satisfies Record<CancelTerms, string>;

export const listScheduleDates = (today: CalendarDate): CalendarDate[] =>
  Array.from({length: SCHEDULE_DAY_COUNT}, (_value, index) =>
    addCalendarDays(today, index),
  );

export const getLatestBookableStart = (now: Date): Date =>
  new Date(now.getTime() + BOOKING_WINDOW_MS);

export const getEarliestFreeCancelStart = (now: Date): Date =>
  new Date(now.getTime() + FREE_CANCEL_NOTICE_MS);

export const getLatestCheckInStart = (now: Date): Date =>
  new Date(now.getTime() + CHECK_IN_WINDOW_MS);

export const getRecentPeriodStart = (now: Date): Date =>
  new Date(now.getTime() - RECENT_DAY_COUNT * DAY_MS);

export const getBookingOpenTime = ({startsAt}: ClassSession): Date =>
  new Date(Date.parse(startsAt) - BOOKING_WINDOW_MS);

export const getClassEnd = ({startsAt, durationMin}: ClassSession): Date =>
  new Date(Date.parse(startsAt) + durationMin * MINUTE_MS);

export const hasClassStarted = ({startsAt}: ClassSession, now: Date): boolean =>
  new Date(startsAt) <= now;

export const countSpotsLeft = ({capacity, bookedCount}: ClassSession): number =>
  Math.max(capacity - bookedCount, 0);

/** Returns why the member can neither book `session` nor join its waitlist, or null. */
export const getBookingRefusal = (
  session: ScheduledClass,
  now: Date,
): BookingRefusal | null => {
  if (session.cancelled) {
    return 'class_cancelled';
  }
  if (hasClassStarted(session, now)) {
    return 'class_started';
  }
  return (
    session.coverRefusal ??
    (now < getBookingOpenTime(session) ? 'booking_not_open' : null)
  );
};

/** Returns the last instant of a free cancel, or null for a moved class, which is never late. */
export const getFreeCancelDeadline = (booking: Booking): Date | null =>
  booking.movedFrom
    ? null
    : new Date(Date.parse(booking.session.startsAt) - FREE_CANCEL_NOTICE_MS);

export const canCancelBooking = (
  {status, session}: Booking,
  now: Date,
): boolean =>
  (status === 'booked' || status === 'waitlisted') &&
  !hasClassStarted(session, now);

export const getCancelTerms = (booking: Booking, now: Date): CancelTerms => {
  if (booking.status === 'waitlisted') {
    return 'waitlist';
  }
  const deadline = getFreeCancelDeadline(booking);
  return deadline && now > deadline ? 'late' : 'free';
};

export const canReviewBooking = ({status, rating}: Booking): boolean =>
  status === 'attended' && rating === null;

export const isUpcomingBooking = (booking: Booking, now: Date): boolean =>
  booking.cancelReason !== 'member' && now < getClassEnd(booking.session);

/** True while the booking holds a seat or a waitlist position. */
export const isActiveBooking = ({status}: Booking): boolean =>
  status !== 'cancelled';

export const findActiveBooking = (
  session: ClassSession,
  bookings: readonly Booking[],
): Booking | undefined =>
  bookings.find(
    booking => booking.sessionId === session.id && isActiveBooking(booking),
  );

/** Returns an active booking of another class that runs at the same time as `session`. */
export const findOverlappingBooking = (
  session: ClassSession,
  bookings: readonly Booking[],
): Booking | undefined =>
  bookings.find(
    booking =>
      booking.sessionId !== session.id &&
      isActiveBooking(booking) &&
      new Date(booking.session.startsAt) < getClassEnd(session) &&
      new Date(session.startsAt) < getClassEnd(booking.session),
  );
