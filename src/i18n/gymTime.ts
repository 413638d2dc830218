import {
  formatInstant,
  getUtcOffsetMinutes,
  type Instant,
} from '@chalkspot/core/time';
import type {TFunction} from 'i18next';
import {DATE_PATTERNS} from './datePatterns';

/** True when the phone's clock and clocks in `timezone` show different times at `instant`. */
export const isPhoneInOtherZone = (
  instant: Instant,
  timezone: string,
): boolean =>
  -new Date(instant).getTimezoneOffset() !==
  getUtcOffsetMinutes(instant, timezone);

/** Formats the time of day in the gym's zone, and says so when the phone's zone differs. */
export const formatLabelledGymTime = (
  t: TFunction,
  instant: Instant,
  timezone: string,
): string => {
  const time = formatInstant(instant, timezone, DATE_PATTERNS.time);
  return isPhoneInOtherZone(instant, timezone)
    ? t('classes.time.gymTime', {time})
    : time;
};
