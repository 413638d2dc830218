import {type CalendarDate, formatCalendarDate} from '@chalkspot/core/time';
import {DATE_PATTERNS} from './datePatterns';

export const formatFullDate = (date: CalendarDate): string =>
  formatCalendarDate(date, DATE_PATTERNS.fullDate);

/** Skips empty `details`. The no-break space keeps a separator from starting a line. */
export const joinDetails = (
  ...details: (string | false | null | undefined)[]
): string => details.filter(Boolean).join('\u00A0· ');
