import type {Booking, BookingEvent} from '@chalkspot/core/classes/records';
import {
  addCalendarDays,
  formatCalendarDate,
  MINUTE_MS,
} from '@chalkspot/core/time';
import type {Queryable} from '@chalkspot/server/database/connection';
import {type Demo, DEMO_LOGINS} from '../demo';
import {buildDemoClass, type DemoClass, getStableInteger} from './timetable';

const HISTORY_DAY_COUNT = 365;
const MEMBER_ID = DEMO_LOGINS.longStanding.id;

/** The start times between which the member chooses. Tuesday's never varies, so it is her usual class. */
const START_TIMES_BY_WEEKDAY: Record<string, string[]> = {
  Tue: ['07:00'],
  Thu: ['18:30', '12:15', '19:30'],
  Sat: ['10:00', '09:30'],
};

interface BookingTemplate
  extends
    Pick<Booking, 'status'>,
    Partial<Pick<Booking, 'cancelReason' | 'late'>> {
  /** The time of each event, in minutes from the start of the class. */
  events: Partial<Record<BookingEvent['type'], number>>;
}

const ATTENDED: BookingTemplate = {
  status: 'attended',
  events: {booked: -2832, attended: -6},
};

const OTHER_TEMPLATES: BookingTemplate[] = [
  {status: 'booked', events: {booked: -1371}},
  {
    status: 'cancelled',
    cancelReason: 'member',
    late: true,
    events: {booked: -2790, lateCancel: -47},
  },
  {status: 'noShow', events: {booked: -4245, noShow: 15}},
  {
    status: 'cancelled',
    cancelReason: 'member',
    events: {booked: -5702, cancelled: -1388},
  },
  {status: 'waitlisted', events: {waitlisted: -1415}},
  {
    status: 'cancelled',
    cancelReason: 'classCancelled',
    events: {booked: -4263, classCancelled: -1320},
  },
  {
    status: 'attended',
    events: {waitlisted: -2811, promoted: -1352, attended: -4},
  },
];

/** Every other booking differs at first, so the newest page shows each state; then one in five does. */
const chooseTemplate = (index: number): BookingTemplate => {
  const interval = index < 2 * OTHER_TEMPLATES.length ? 2 : 5;
  const template =
    OTHER_TEMPLATES[Math.floor(index / interval) % OTHER_TEMPLATES.length];
  return template && index % interval === 1 ? template : ATTENDED;
};

/** Newest first. */
const listPastClasses = (today: string): DemoClass[] =>
  Array.from({length: HISTORY_DAY_COUNT}).flatMap((_value, index) => {
    const date = addCalendarDays(today, -1 - index);
    const times = START_TIMES_BY_WEEKDAY[formatCalendarDate(date, 'EEE')];
    const time = times?.[index % times.length];
    return time ? buildDemoClass(date, time) : [];
  });

const insertPastBooking = async (
  db: Queryable,
  demoClass: DemoClass,
  index: number,
): Promise<void> => {
  const {events, ...state} = chooseTemplate(index);
  const {id: sessionId, gymId, startsAt, date, capacity} = demoClass;
  const getInstant = (offsetMin: number): string =>
    new Date(Date.parse(startsAt) + offsetMin * MINUTE_MS).toISOString();
  const cancelled = state.cancelReason === 'classCancelled';
  const isWaitlisted = state.status === 'waitlisted';

  await db
    .insertInto('classSessions')
    .values({
      ...demoClass,
      cancelled,
      bookedCount: cancelled ? 0 : capacity,
      waitlistCount: isWaitlisted ? 1 : 0,
    })
    .execute();
  const booking = await db
    .insertInto('bookings')
    .values({
      ...state,
      memberId: MEMBER_ID,
      sessionId,
      startsAt,
      queueNumber: isWaitlisted ? 0 : null,
      promotedAt: events.promoted ? getInstant(events.promoted) : null,
      createdAt: getInstant(Math.min(...Object.values(events))),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('bookingEvents')
    .values(
      Object.entries(events).map(([type, offsetMin]) => ({
        bookingId: booking.id,
        type: type as BookingEvent['type'],
        occurredAt: getInstant(offsetMin),
        classStartsAt: startsAt,
      })),
    )
    .execute();
  if (state.status === 'attended' && index % 4 !== 0) {
    await db
      .insertInto('reviews')
      .values({
        gymId,
        memberId: MEMBER_ID,
        sessionId,
        rating: 5 - getStableInteger(demoClass, 2),
        createdAt: getInstant(90),
        createdDate: date,
      })
      .execute();
  }
};

/** Gives the long-standing member a year of bookings, once. The API books no past class, so this writes rows. */
export const seedPastBookings = ({context, getToday}: Demo): Promise<void> =>
  context.database.db.transaction().execute(async transaction => {
    const existingBooking = await transaction
      .selectFrom('bookings')
      .select('id')
      .where('memberId', '=', MEMBER_ID)
      .limit(1)
      .executeTakeFirst();
    if (!existingBooking) {
      for (const [index, demoClass] of listPastClasses(getToday()).entries()) {
        await insertPastBooking(transaction, demoClass, index);
      }
    }
  });
