import {z} from 'zod';
import {idSchema} from '../contract/schemas';

const responseInstantSchema = z.iso.datetime();

export const classSessionSchema = z.object({
  id: idSchema,
  branchId: idSchema,
  name: z.string(),
  category: z.string(),
  coachName: z.string(),
  description: z.string(),
  date: z.iso.date().describe('The date of startsAt in the gym’s zone.'),
  startsAt: responseInstantSchema,
  durationMin: z.int(),
  capacity: z.int(),
  bookedCount: z.int().describe('Exceeds capacity if the gym reduced it.'),
  waitlistCount: z.int(),
  cancelled: z.boolean(),
});

export const scheduledClassSchema = classSessionSchema.extend({
  coverRefusal: z
    .enum(['date_not_covered', 'branch_not_covered', 'membership_frozen'])
    .nullable()
    .describe('Why the membership does not cover this class. Null if it does.'),
});

export const cancelTermsSchema = z.enum(['free', 'late', 'waitlist']);

export const bookingSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  sessionId: idSchema,
  status: z.enum(['booked', 'waitlisted', 'cancelled', 'attended', 'noShow']),
  waitlistPos: z.int().nullable(),
  createdAt: responseInstantSchema,
  late: z.boolean().describe('Whether the member cancelled late.'),
  cancelReason: z
    .enum(['member', 'desk', 'classCancelled', 'coverEnded'])
    .nullable(),
  outcome: z
    .enum([
      'attended',
      'noShow',
      'notRecorded',
      'cancelled',
      'lateCancel',
      'gymCancelled',
      'noSpot',
    ])
    .describe('How the booking reads once it is past.'),
  promotedAt: responseInstantSchema.nullable(),
  movedFrom: responseInstantSchema
    .nullable()
    .describe('The start before the gym last changed the time or branch.'),
  rating: z.int().nullable().describe('The member’s review of the class.'),
  session: classSessionSchema,
});

const bookingEventSchema = z.object({
  type: z.enum([
    'booked',
    'waitlisted',
    'promoted',
    'moved',
    'cancelled',
    'lateCancel',
    'lateMarkRemoved',
    'leftWaitlist',
    'removedByDesk',
    'classCancelled',
    'coverEnded',
    'attended',
    'noShow',
    'attendanceCleared',
  ]),
  occurredAt: responseInstantSchema,
  classStartsAt: responseInstantSchema.describe('As it was after the event.'),
});

export const bookingWithEventsSchema = bookingSchema.extend({
  events: z.array(bookingEventSchema).describe('The last 100, oldest first.'),
});

export const bookingTotalsSchema = z.object({
  recent: z
    .object({attended: z.int(), noShow: z.int(), lateCancel: z.int()})
    .describe('Counts for the last 90 days.'),
  attendedByMonth: z
    .record(z.string(), z.int())
    .describe('Keyed by YYYY-MM in the gym’s zone.'),
});

export const rosterEntrySchema = bookingSchema
  .omit({session: true})
  .extend({memberName: z.string()});

export type ClassSession = z.infer<typeof classSessionSchema>;
export type ScheduledClass = z.infer<typeof scheduledClassSchema>;
export type CancelTerms = z.infer<typeof cancelTermsSchema>;
export type Booking = z.infer<typeof bookingSchema>;
export type BookingOutcome = Booking['outcome'];
export type BookingEvent = z.infer<typeof bookingEventSchema>;
export type BookingWithEvents = z.infer<typeof bookingWithEventsSchema>;
export type BookingTotals = z.infer<typeof bookingTotalsSchema>;
export type RosterEntry = z.infer<typeof rosterEntrySchema>;
