import type {ActivityTotals} from '@chalkspot/core/activity/days';
import {type CalendarDate, getLocalDate} from '@chalkspot/core/time';
import {v5 as createNameUuid} from 'uuid';

/** The health stand-in and Maya's demo history share this seed, so that they agree. */
export const PHONE_OWNER_SEED = 'phoneOwner';

/** Returns a number from 0 to 1 that depends only on `key`. */
const hashToFraction = (key: string): number =>
  parseInt(createNameUuid(key, createNameUuid.URL).slice(0, 4), 16) / 0xffff;

/** Returns the share of a day's activity that has happened by `now`. */
const getDayProgress = (now: Date): number =>
  Math.min(Math.max((now.getHours() - 5) / 16, 0.02), 1);

/** Returns the same totals for the same `seed` and past `date`. Today's grow each hour. */
export const buildSampleTotals = (
  seed: string,
  date: CalendarDate,
  now: Date,
): ActivityTotals => {
  const usualSteps =
    seed === PHONE_OWNER_SEED ? 8200 : 4000 + 8000 * hashToFraction(seed);
  const progress = date === getLocalDate(now) ? getDayProgress(now) : 1;
  const steps = usualSteps * (0.5 + hashToFraction(seed + date)) * progress;
  const intensity = 0.85 + 0.3 * hashToFraction(date + seed);
  return {
    steps: Math.round(steps),
    calories: Math.round((steps / 20) * intensity),
    activeMin: Math.round((steps / 150) * intensity),
  };
};
