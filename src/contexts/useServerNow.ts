import {SECOND_MS} from '@chalkspot/core/time';
import {useEffect, useState} from 'react';
import {getServerNow} from '../stores/networkStore';
import {combineUnsubscribes, subscribeToResume} from '../tasks/syncTriggers';
import {useRuntime} from './RuntimeContext';

/** Returns the server's time, and re-renders the caller every `intervalMs`. */
export const useServerNow = (intervalMs = 15 * SECOND_MS): Date => {
  const {network} = useRuntime();
  const [now, setNow] = useState(() => getServerNow(network));
  useEffect(() => {
    const updateNow = (): void => setNow(getServerNow(network));
    const interval = setInterval(updateNow, intervalMs);
    return combineUnsubscribes([
      () => clearInterval(interval),
      subscribeToResume(updateNow),
      network.subscribe((state, previousState) => {
        if (state.clockOffsetMs !== previousState.clockOffsetMs) {
          updateNow();
        }
      }),
    ]);
  }, [network, intervalMs]);
  return now;
};
