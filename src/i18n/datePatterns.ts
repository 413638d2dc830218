/** date-fns patterns for `formatInstant`, `formatCalendarDate` and `format`. */
export const DATE_PATTERNS = {
  time: 'HH:mm',
  day: 'd',
  weekday: 'EEE',
  weekdayTime: 'EEE HH:mm',
  weekdayDate: 'EEE d MMM',
  weekdayDateTime: 'EEE d MMM HH:mm',
  longWeekdayDate: 'EEEE d MMMM',
  dayMonth: 'd MMM',
  dayMonthTime: 'd MMM, HH:mm',
  fullDate: 'd MMM yyyy',
  fullDateTime: 'd MMM yyyy, HH:mm',
  month: 'MMM',
  monthYear: 'MMMM yyyy',
} as const;
