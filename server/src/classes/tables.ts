import type {
  Booking,
  BookingEvent,
  ClassSession,
} from '@chalkspot/core/classes/records';
import type {Generated, GeneratedAlways} from 'kysely';
import type {InstantColumn} from '../database/columns';

/** A row of the booking_details view: a booking and its class, side by side. */
export type BookingRow = Omit<Booking, 'session'> & Omit<ClassSession, 'id'>;

export interface ClassTables {
  classSessions: {
    id: string;
    gymId: string;
    branchId: string;
    name: string;
    category: string;
    coachName: string;
    description: string;
    date: string;
    startsAt: InstantColumn;
    durationMin: number;
    capacity: number;
    bookedCount: Generated<number>;
    waitlistCount: Generated<number>;
    cancelled: Generated<boolean>;
  };
  bookings: {
    id: Generated<string>;
    memberId: string;
    sessionId: string;
    startsAt: InstantColumn;
    status: Booking['status'];
    queueNumber: number | null;
    late: Generated<boolean>;
    cancelReason: Booking['cancelReason'];
    promotedAt: InstantColumn | null;
    movedFrom: InstantColumn | null;
    reminded: Generated<boolean>;
    createdAt: InstantColumn;
  };
  bookingEvents: BookingEvent & {
    bookingId: string;
    sequenceNumber: GeneratedAlways<number>;
  };
  bookingDetails: BookingRow;
}
