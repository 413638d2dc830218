import {SECOND_MS} from '@chalkspot/core/time';
import {useSyncExternalStore} from 'react';
import type {Unsubscribe} from '../../../services/unsubscribe';

const POLL_INTERVAL_MS = 250;

const subscribeToClock = (listener: () => void): Unsubscribe => {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
};

export const useSecondsSince = (startMs: number): number =>
  useSyncExternalStore(subscribeToClock, () =>
    Math.max(Math.floor((Date.now() - startMs) / SECOND_MS), 0),
  );

export const useSecondsUntil = (endMs: number): number =>
  useSyncExternalStore(subscribeToClock, () =>
    Math.max(Math.ceil((endMs - Date.now()) / SECOND_MS), 0),
  );
