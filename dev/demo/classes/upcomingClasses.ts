import {getLatestBookableStart} from '@chalkspot/core/classes/rules';
import {addCalendarDays, HOUR_MS} from '@chalkspot/core/time';
import {sql} from 'kysely';
import {type Demo, DEMO_LOGINS, OTHER_DEMO_MEMBERS} from '../demo';
import {
  addSeat,
  cancelClass,
  type ClassChange,
  postponeClass,
} from './classChanges';
import {
  buildDemoClass,
  type DemoClass,
  getStableInteger,
  listStartTimes,
} from './timetable';

const TIMETABLE_DAY_COUNT = 21;
const FULL_DEMAND_DAY_COUNT = 5;

/** What happens in one class, on top of the ordinary demand. */
interface Scenario {
  /** How many other members book, relative to the capacity. */
  surplus?: number;
  /** The long-standing member books after the others. */
  isBooked?: boolean;
  changeClass?: ClassChange;
}

/** Keyed by the start time, for every day, or by the number of days from today and the start time. */
const SCENARIOS: Record<string, Scenario> = {
  '09:30': {surplus: -1},
  '10:00': {surplus: -1},
  '12:15': {surplus: 0},
  '17:30': {surplus: -1},
  '0 18:30': {surplus: -4, isBooked: true},
  '0 19:30': {surplus: -1},
  '1 09:30': {surplus: -5, isBooked: true},
  '1 18:30': {surplus: -1},
  '1 19:30': {surplus: 3},
  '2 12:15': {surplus: 1, isBooked: true},
  '3 18:30': {surplus: 0, isBooked: true, changeClass: addSeat},
  // Everyone on these two is mailed, so they hold few members.
  '5 19:30': {surplus: -13, isBooked: true, changeClass: postponeClass},
  '6 18:00': {surplus: -15, isBooked: true, changeClass: cancelClass},
};

const listMemberIds = (
  demoClass: DemoClass,
  dayIndex: number,
  {surplus, isBooked}: Scenario,
): string[] => {
  const {capacity} = demoClass;
  const ordinaryCount =
    dayIndex < FULL_DEMAND_DAY_COUNT
      ? capacity - 2 - getStableInteger(demoClass, 7)
      : getStableInteger(demoClass, 6);
  const memberCount =
    surplus === undefined ? ordinaryCount : capacity + surplus;
  const firstIndex = getStableInteger(
    demoClass,
    OTHER_DEMO_MEMBERS.length - memberCount,
  );
  return OTHER_DEMO_MEMBERS.slice(firstIndex, firstIndex + memberCount)
    .concat(isBooked ? DEMO_LOGINS.longStanding : [])
    .map(({id}) => id);
};

/** Calls the seat function directly: one statement a class is much faster than one request a booking. */
const bookMembers = async (
  {context: {database, clock}, getToday}: Demo,
  {id, gymId, startsAt}: DemoClass,
  memberIds: string[],
): Promise<void> => {
  const bookedAt = new Date(
    Math.min(clock.getNow().getTime(), Date.parse(startsAt)) - 5 * HOUR_MS,
  );
  await sql`
    SELECT book_class(
      ${gymId}, ${id}, member_id, ${bookedAt}, NULL, ${getToday()}, ${getLatestBookableStart(bookedAt)}
    ) FROM unnest(${memberIds}::uuid[]) AS member_id`.execute(database.db);
};

/** Inserts the class if it is missing, and returns whether nobody has ever booked it. */
const ensureUnbookedClass = async (
  {context}: Demo,
  demoClass: DemoClass,
): Promise<boolean> => {
  const {db} = context.database;
  await db
    .insertInto('classSessions')
    .values(demoClass)
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const booking = await db
    .selectFrom('bookings')
    .select('id')
    .where('sessionId', '=', demoClass.id)
    .limit(1)
    .executeTakeFirst();
  return booking === undefined;
};

const seedDay = async (demo: Demo, dayIndex: number): Promise<void> => {
  const date = addCalendarDays(demo.getToday(), dayIndex);
  for (const time of listStartTimes(date)) {
    const demoClass = buildDemoClass(date, time);
    if (await ensureUnbookedClass(demo, demoClass)) {
      const scenario =
        SCENARIOS[`${dayIndex} ${time}`] ?? SCENARIOS[time] ?? {};
      await bookMembers(
        demo,
        demoClass,
        listMemberIds(demoClass, dayIndex, scenario),
      );
      await scenario.changeClass?.(demo, demoClass);
    }
  }
};

/** Adds the missing classes and fills the empty ones. A class with a booking is left as it is. */
export const seedUpcomingClasses = async (demo: Demo): Promise<void> => {
  for (let dayIndex = 0; dayIndex < TIMETABLE_DAY_COUNT; dayIndex += 1) {
    await seedDay(demo, dayIndex);
  }
};
