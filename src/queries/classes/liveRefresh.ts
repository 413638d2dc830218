import {SECOND_MS} from '@chalkspot/core/time';
import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useIsOffline} from '../../contexts/RuntimeContext';
import type {Unsubscribe} from '../../services/unsubscribe';

const LIVE_REFRESH_INTERVAL_MS = 15 * SECOND_MS;

const subscribeToAppState = (listener: () => void): Unsubscribe => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const isAppInBackground = (): boolean => AppState.currentState === 'background';

/** Returns the `refetchInterval` of counts and positions: they refresh only while they can be seen. */
export const useLiveRefreshInterval = (): number | false => {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    isAppInBackground,
  );
  return isFocused && !isOffline && !isInBackground && LIVE_REFRESH_INTERVAL_MS;
};
