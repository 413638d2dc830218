import {TZDate, tzOffset} from '@date-fns/tz';
import {UTCDateMini} from '@date-fns/utc';
import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';

/** A calendar date as `YYYY-MM-DD`. It has no zone and compares as text. */
export type CalendarDate = string;

/** A `Date`, an ISO 8601 string with an offset, or epoch milliseconds. */
export type Instant = Date | string | number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CALENDAR_DATE_PATTERN = 'yyyy-MM-dd';

/** Returns how far clocks in `timezone` are ahead of UTC at `instant`. */
export const getUtcOffsetMinutes = (
  instant: Instant,
  timezone: string,
): number => tzOffset(timezone, new Date(instant));

/**
 * Formats `instant` as seen in `timezone`, with a date-fns `pattern` that has no
 * zone tokens. It reads the offset once; a TZDate reads it about ten times, which
 * is slow with the phone's Intl polyfill.
 */
export const formatInstant = (
  instant: Instant,
  timezone: string,
  pattern: string,
): string => {
  const offsetMs = getUtcOffsetMinutes(instant, timezone) * MINUTE_MS;
  return format(
    new UTCDateMini(new Date(instant).getTime() + offsetMs),
    pattern,
  );
};

/** Returns a label such as `GMT+5:30`. */
export const formatUtcOffset = (instant: Instant, timezone: string): string =>
  format(new TZDate(new Date(instant), timezone), 'O');

/** Formats `date` with a date-fns `pattern`, identically in every zone. */
export const formatCalendarDate = (
  date: CalendarDate,
  pattern: string,
): string => format(parseISO(date), pattern);

/** Returns the date on which `instant` falls in `timezone`. */
export const getCalendarDate = (
  instant: Instant,
  timezone: string,
): CalendarDate => formatInstant(instant, timezone, CALENDAR_DATE_PATTERN);

/** Returns the date of `instant` in the device's zone. */
export const getLocalDate = (instant: Date): CalendarDate =>
  formatISO(instant, {representation: 'date'});

export const addCalendarDays = (
  date: CalendarDate,
  dayCount: number,
): CalendarDate =>
  format(addDays(parseISO(date), dayCount), CALENDAR_DATE_PATTERN);

/** Returns `endDate` minus `startDate`, in days. */
export const countDaysBetween = (
  startDate: CalendarDate,
  endDate: CalendarDate,
): number => differenceInCalendarDays(parseISO(endDate), parseISO(startDate));

/** Returns the Monday of the week that contains `date`. */
export const getWeekStart = (date: CalendarDate): CalendarDate =>
  format(startOfISOWeek(parseISO(date)), CALENDAR_DATE_PATTERN);

/** Returns the instant at which clocks in `timezone` show `time` (`HH:mm`) on `date`. */
export const getZonedInstant = (
  date: CalendarDate,
  time: string,
  timezone: string,
): Date => {
  const fields = new Date(`${date}T${time}Z`);
  const zonedDate = new TZDate(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    timezone,
  );
  return new Date(zonedDate.getTime());
};
