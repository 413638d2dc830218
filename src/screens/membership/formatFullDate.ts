import {type CalendarDate, formatCalendarDate} from '@chalkspot/core/time';
import {DATE_PATTERNS} from '../../i18n/datePatterns';

export const formatFullDate = (date: CalendarDate): string =>
  formatCalendarDate(date, DATE_PATTERNS.fullDate);
