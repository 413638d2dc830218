import {z} from 'zod';
import {defineRoute} from '../contract/route';
import {
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageQuerySchema,
} from '../contract/schemas';
import {
  bookingSchema,
  bookingTotalsSchema,
  bookingWithEventsSchema,
  cancelTermsSchema,
  classSessionSchema,
  rosterEntrySchema,
  scheduledClassSchema,
} from './records';
import {SCHEDULE_DAY_COUNT} from './rules';

const MAX_CAPACITY = 10_000;
const MAX_DURATION_MIN = 1440;

const scheduleQuerySchema = pageQuerySchema.extend({
  date: dateSchema.optional().describe('The first day. Defaults to today.'),
  days: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(SCHEDULE_DAY_COUNT)
    .default(1),
  branchId: idSchema.optional(),
});

const pastFilterSchema = z
  .enum(bookingSchema.shape.outcome.options)
  .describe('`cancelled` also matches lateCancel and gymCancelled.');

const bookingsQuerySchema = pageQuerySchema.extend({
  when: z.enum(['upcoming', 'past']).default('upcoming'),
  outcome: pastFilterSchema.optional(),
});

const classOfferSchema = z.object({session: scheduledClassSchema.nullable()});

const officeClassSchema = z.object({
  branchId: idSchema,
  name: nameSchema,
  category: createRequiredTextSchema(60),
  coachName: nameSchema,
  description: createTextSchema(1000).default(''),
  startsAt: instantSchema,
  durationMin: z.int().min(1).max(MAX_DURATION_MIN),
  capacity: z.int().min(1).max(MAX_CAPACITY),
});

const rosterParamsSchema = idParamsSchema.extend({memberId: idSchema});

const attendanceSchema = z
  .enum(['attended', 'noShow', 'booked'])
  .describe('`booked` clears the mark.');

export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>;
export type BookingsQuery = z.infer<typeof bookingsQuerySchema>;
export type ClassOffer = z.infer<typeof classOfferSchema>;
export type OfficeClass = z.infer<typeof officeClassSchema>;
export type Attendance = z.infer<typeof attendanceSchema>;

export const classRoutes = {
  listClasses: defineRoute({
    method: 'GET',
    path: '/classes',
    summary: 'The classes of one or more days, earliest first',
    access: 'activeMember',
    query: scheduleQuerySchema,
    response: createPageSchema(scheduledClassSchema),
  }),
  listCategories: defineRoute({
    method: 'GET',
    path: '/classes/categories',
    summary: 'The categories of today and the next 14 days',
    access: 'activeMember',
    response: createPageSchema(z.string()),
  }),
  getUsualClass: defineRoute({
    method: 'GET',
    path: '/classes/usual',
    summary: 'The member’s most attended weekly slot, if open and not booked',
    access: 'activeMember',
    response: classOfferSchema,
  }),
  getClass: defineRoute({
    method: 'GET',
    path: '/classes/:id',
    summary: 'One class',
    access: 'activeMember',
    params: idParamsSchema,
    response: scheduledClassSchema,
  }),
  getNextOccurrence: defineRoute({
    method: 'GET',
    path: '/classes/:id/next',
    summary: 'The next class with the same name at the same branch',
    access: 'activeMember',
    params: idParamsSchema,
    response: classOfferSchema,
  }),
  bookClass: defineRoute({
    method: 'PUT',
    path: '/classes/:id/booking',
    summary: 'Takes a seat, or joins the waitlist of a full class',
    access: 'activeMember',
    params: idParamsSchema,
    response: bookingSchema,
  }),
  cancelBooking: defineRoute({
    method: 'DELETE',
    path: '/classes/:id/booking',
    summary: 'Cancels the booking or leaves the waitlist',
    access: 'activeMember',
    params: idParamsSchema,
    query: z.object({
      expect: cancelTermsSchema
        .optional()
        .describe('The terms that the member agreed to. Others answer 409.'),
    }),
    response: bookingSchema,
  }),
  listBookings: defineRoute({
    method: 'GET',
    path: '/bookings',
    summary: 'Upcoming bookings, soonest first, or past ones, newest first',
    access: 'activeMember',
    query: bookingsQuerySchema,
    response: createPageSchema(bookingSchema),
  }),
  getBookingTotals: defineRoute({
    method: 'GET',
    path: '/bookings/totals',
    summary: 'Counts of the member’s attendance and late cancels',
    access: 'activeMember',
    response: bookingTotalsSchema,
  }),
  getBooking: defineRoute({
    method: 'GET',
    path: '/bookings/:id',
    summary: 'One booking with its history',
    access: 'activeMember',
    params: idParamsSchema,
    response: bookingWithEventsSchema,
  }),
  downloadCalendarEvent: defineRoute({
    method: 'GET',
    path: '/bookings/:id/calendar',
    summary: 'The booking as an .ics file',
    access: 'activeMember',
    params: idParamsSchema,
    download: 'text/calendar',
  }),
};

export const classOfficeRoutes = {
  putClass: defineRoute({
    method: 'PUT',
    path: '/office/classes/:id',
    summary: 'Creates, edits, moves or resizes a class',
    access: 'office',
    params: idParamsSchema,
    body: officeClassSchema,
    response: classSessionSchema,
  }),
  cancelClass: defineRoute({
    method: 'POST',
    path: '/office/classes/:id/cancellation',
    summary: 'Cancels a class and tells everyone on it',
    access: 'office',
    params: idParamsSchema,
    response: classSessionSchema,
  }),
  listRoster: defineRoute({
    method: 'GET',
    path: '/office/classes/:id/bookings',
    summary: 'Every booking of a class, cancelled ones included',
    access: 'office',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(rosterEntrySchema),
  }),
  bookMember: defineRoute({
    method: 'PUT',
    path: '/office/classes/:id/bookings/:memberId',
    summary: 'Books or waitlists a member, by the rules of the app',
    access: 'office',
    params: rosterParamsSchema,
    response: bookingSchema,
  }),
  removeMember: defineRoute({
    method: 'DELETE',
    path: '/office/classes/:id/bookings/:memberId',
    summary: 'Removes a member from a class, without a late mark',
    access: 'office',
    params: rosterParamsSchema,
    response: bookingSchema,
  }),
  markAttendance: defineRoute({
    method: 'PUT',
    path: '/office/classes/:id/bookings/:memberId/attendance',
    summary: 'Marks a member who has a seat as attended or no-show',
    access: 'office',
    params: rosterParamsSchema,
    body: z.object({status: attendanceSchema}),
    response: bookingSchema,
  }),
};
