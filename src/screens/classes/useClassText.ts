import type {
  Booking,
  ClassSession,
  ScheduledClass,
} from '@chalkspot/core/classes/records';
import {
  countSpotsLeft,
  getBookingOpenTime,
  getBookingRefusal,
  getCancelTerms,
  getFreeCancelDeadline,
} from '@chalkspot/core/classes/rules';
import {
  type CalendarDate,
  countDaysBetween,
  DAY_MS,
  formatCalendarDate,
  formatInstant,
  getCalendarDate,
  type Instant,
  MINUTE_MS,
} from '@chalkspot/core/time';
import {useTranslation} from 'react-i18next';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {useGym} from '../../queries/gyms';

/** The phrases that several class screens share. Every time is in the gym's zone. */
interface ClassText {
  formatTime(instant: Instant, pattern?: string): string;
  formatDuration(totalMinutes: number): string;
  formatDay(date: CalendarDate, today: CalendarDate): string;
  formatCountdown(session: ClassSession, now: Date): string;
  getBranchName(session: ClassSession): string;
  /** Spots left, or the length of the waitlist once there is one. */
  describeAvailability(session: ClassSession): string;
  describeRefusal(session: ScheduledClass, now: Date): string | undefined;
  describeOverlap(otherBooking: Booking): string;
  describeFreeCancel(booking: Booking, now: Date): string;
  describeCancelTerms(booking: Booking, now: Date): string;
}

export const useClassText = (): ClassText => {
  const {t} = useTranslation();
  const {timezone, branches} = useGym();

  const text: ClassText = {
    formatTime: (instant, pattern = DATE_PATTERNS.time) =>
      formatInstant(instant, timezone, pattern),
    formatDuration: totalMinutes => {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) {
        return t('classes.time.minutes', {minutes});
      }
      return minutes === 0
        ? t('classes.time.hours', {hours})
        : t('classes.time.hoursAndMinutes', {hours, minutes});
    },
    formatDay: (date, today) => {
      switch (countDaysBetween(today, date)) {
        case 0:
          return t('common.today');
        case 1:
          return t('common.tomorrow');
        default:
          return formatCalendarDate(
            date,
            date < today
              ? DATE_PATTERNS.fullDate
              : DATE_PATTERNS.longWeekdayDate,
          );
      }
    },
    formatCountdown: ({startsAt, date}, now) => {
      const remainingMs = Date.parse(startsAt) - now.getTime();
      if (remainingMs <= 0) {
        return t('classes.time.running');
      }
      const duration =
        remainingMs < DAY_MS
          ? text.formatDuration(Math.ceil(remainingMs / MINUTE_MS))
          : t('classes.time.days', {
              count: countDaysBetween(getCalendarDate(now, timezone), date),
            });
      return t('classes.time.countdown', {duration});
    },
    getBranchName: ({branchId}) =>
      branches.find(({id}) => id === branchId)?.name ?? '',
    describeAvailability: session =>
      session.waitlistCount > 0
        ? t('classes.waitlistLength', {length: session.waitlistCount})
        : t('classes.spotsLeft', {count: countSpotsLeft(session)}),
    describeRefusal: (session, now) => {
      const refusal = getBookingRefusal(session, now);
      if (refusal === 'booking_not_open') {
        return t('classes.refusals.booking_not_open', {
          time: text.formatTime(
            getBookingOpenTime(session),
            DATE_PATTERNS.weekdayDateTime,
          ),
        });
      }
      return refusal ? t(`classes.refusals.${refusal}`) : undefined;
    },
    describeOverlap: ({session: {name, startsAt}}) =>
      t('classes.notices.overlap', {name, time: text.formatTime(startsAt)}),
    describeFreeCancel: (booking, now) => {
      const deadline = getFreeCancelDeadline(booking);
      if (!deadline) {
        return t('classes.terms.freeUntilStart');
      }
      const isWeekdayAmbiguous =
        deadline.getTime() - now.getTime() > 6 * DAY_MS;
      const pattern = isWeekdayAmbiguous
        ? DATE_PATTERNS.weekdayDateTime
        : DATE_PATTERNS.weekdayTime;
      return t('classes.terms.free', {
        time: text.formatTime(deadline, pattern),
      });
    },
    describeCancelTerms: (booking, now) => {
      const terms = getCancelTerms(booking, now);
      return terms === 'free'
        ? text.describeFreeCancel(booking, now)
        : t(`classes.terms.${terms}`);
    },
  };
  return text;
};
