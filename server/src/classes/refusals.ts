import type {CancelTerms} from '@chalkspot/core/classes/records';
import type {
  BookingRefusal,
  CHANGED_TERMS_CODES,
} from '@chalkspot/core/classes/rules';
import {createNotFoundError, HttpError} from '../http/errors';

type Conflict =
  | BookingRefusal
  | (typeof CHANGED_TERMS_CODES)[CancelTerms]
  | 'attendance_marked'
  | 'attendance_not_open'
  | 'no_seat';

/** The `refusal` that a seat function in the database returns. */
export type SeatRefusal =
  Conflict | 'member_not_found' | 'class_not_found' | 'booking_not_found';

const CONFLICT_MESSAGES: Record<Conflict, string> = {
  class_cancelled: 'The gym has cancelled this class.',
  class_started: 'This class has already started.',
  booking_not_open: 'Booking opens 14 days before the class.',
  date_not_covered: 'Your membership doesn’t cover the day of this class.',
  branch_not_covered: 'Your plan doesn’t include this branch.',
  membership_frozen: 'Your membership is frozen on the day of this class.',
  cancel_terms_free: 'You have a spot in this class, and cancelling is free.',
  cancel_terms_late:
    'You have a spot in this class, and cancelling now counts as late.',
  cancel_terms_waitlist: 'You’re on the waitlist for this class.',
  attendance_marked: 'This booking is already checked in.',
  attendance_not_open:
    'Mark attended from an hour before the class, and no-show from its start.',
  no_seat: 'This member has no spot in the class.',
};

export const createRefusalError = (refusal: SeatRefusal): HttpError => {
  switch (refusal) {
    case 'member_not_found':
      return createNotFoundError('member');
    case 'class_not_found':
      return createNotFoundError('class');
    case 'booking_not_found':
      return createNotFoundError('booking');
    default:
      return new HttpError(409, refusal, CONFLICT_MESSAGES[refusal]);
  }
};
