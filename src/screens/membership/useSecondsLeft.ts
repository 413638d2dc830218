import {SECOND_MS} from '@chalkspot/core/time';
import {useSyncExternalStore} from 'react';
import {useSession} from '../../contexts/SessionContext';
import type {Unsubscribe} from '../../services/unsubscribe';

const TICK_INTERVAL_MS = 250;

const subscribeToTicks = (listener: () => void): Unsubscribe => {
  const interval = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
};

/** Counts down to `deadlineMs` on the session's monotonic clock, and stops at 0. */
export const useSecondsLeft = (deadlineMs: number): number => {
  const {getNowMs} = useSession().monotonicClock;
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(Math.ceil((deadlineMs - getNowMs()) / SECOND_MS), 0),
  );
};
