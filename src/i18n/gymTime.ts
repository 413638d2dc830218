import {formatInstant, type Instant} from '@chalkspot/core/time';
import {format} from 'date-fns/format';
import type {TFunction} from 'i18next';
import {DATE_PATTERNS} from './datePatterns';

const UTC_OFFSET_PATTERN = 'xxx';

/** True when the phone's clock and clocks in `timezone` show different times at `instant`. */
export const isPhoneInOtherZone = (
  instant: Instant,
  timezone: string,
): boolean =>
  format(instant, UTC_OFFSET_PATTERN) !==
  formatInstant(instant, timezone, UTC_OFFSET_PATTERN);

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
