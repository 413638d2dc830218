import {AppState} from 'react-native';
import type {Unsubscribe} from '../services/unsubscribe';
import {isOffline, type NetworkStore} from '../stores/networkStore';

export const combineUnsubscribes =
  (unsubscribes: Unsubscribe[]): Unsubscribe =>
  () =>
    unsubscribes.forEach(unsubscribe => unsubscribe());

export const subscribeToResume = (listener: () => void): Unsubscribe => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
};

/** Calls `listener` when the app returns to the foreground or comes back online. */
export const subscribeToSyncTriggers = (
  network: NetworkStore,
  listener: () => void,
): Unsubscribe =>
  combineUnsubscribes([
    subscribeToResume(listener),
    network.subscribe((state, previousState) => {
      if (isOffline(previousState) && !isOffline(state)) {
        listener();
      }
    }),
  ]);
