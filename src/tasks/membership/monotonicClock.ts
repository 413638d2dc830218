import {AppState} from 'react-native';
import type {Unsubscribe} from '../../services/unsubscribe';

/** React Native provides this global but does not declare its type. */
declare const performance: {now(): number};

/** Measures durations. It never runs backwards, whatever the phone's clock is set to. */
export interface MonotonicClock {
  getNowMs(): number;
  /** Until this is called, the clock leaves out the time that the phone sleeps. */
  startSleepTracking(): Unsubscribe;
}

const getWallClockOffsetMs = (): number => Date.now() - performance.now();

/**
 * `performance.now()` stops while the phone sleeps, which it does only with the
 * app in the background. What the wall clock gains on it there counts as sleep.
 */
export const createMonotonicClock = (): MonotonicClock => {
  let pastSleepMs = 0;
  let offsetAtBackgroundMs: number | undefined;

  const getSleepMs = (): number =>
    offsetAtBackgroundMs === undefined
      ? pastSleepMs
      : pastSleepMs +
        Math.max(getWallClockOffsetMs() - offsetAtBackgroundMs, 0);

  return {
    getNowMs: () => performance.now() + getSleepMs(),
    startSleepTracking: () => {
      const subscription = AppState.addEventListener('change', state => {
        pastSleepMs = getSleepMs();
        offsetAtBackgroundMs =
          state === 'active' ? undefined : getWallClockOffsetMs();
      });
      return () => subscription.remove();
    },
  };
};
