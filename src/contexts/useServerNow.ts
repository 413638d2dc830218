import {SECOND_MS} from '@chalkspot/core/time';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {getServerNow} from '../stores/networkStore';
import {combineUnsubscribes, subscribeToResume} from '../tasks/syncTriggers';
import {useRuntime} from './RuntimeContext';

/** Returns the server's time, and re-renders the caller every `intervalMs` while its screen is focused. */
export const useServerNow = (intervalMs = 15 * SECOND_MS): Date => {
  const {network} = useRuntime();
  const navigation = useNavigation();
  const [now, setNow] = useState(() => getServerNow(network));
  useEffect(() => {
    let isUpdateDeferred = false;
    const updateNow = (): void => {
      isUpdateDeferred = !navigation.isFocused();
      if (!isUpdateDeferred) {
        setNow(getServerNow(network));
      }
    };
    const interval = setInterval(updateNow, intervalMs);
    return combineUnsubscribes([
      () => clearInterval(interval),
      subscribeToResume(updateNow),
      navigation.addListener('focus', () => {
        if (isUpdateDeferred) {
          updateNow();
        }
      }),
      network.subscribe((state, previousState) => {
        if (state.clockOffsetMs !== previousState.clockOffsetMs) {
          updateNow();
        }
      }),
    ]);
  }, [network, navigation, intervalMs]);
  return now;
};
