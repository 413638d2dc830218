import {persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import type {NotificationRestriction} from '../../src/services/push';
import type {NetworkFaults} from '../fakes/simulatedFaults';

/** The conditions that the stand-ins simulate. They survive a reload, as on a phone. */
export interface Controls extends NetworkFaults {
  isOffline: boolean;
  isDiskFull: boolean;
  healthPermission:
    | 'notAsked'
    | 'granted'
    | 'grantedWithoutData'
    | 'denied'
    | 'installRequired'
    | 'unavailable';
  notificationPermission: 'granted' | NotificationRestriction;
}

export const controls = createStore<Controls>()(
  persist(
    (): Controls => ({
      isOffline: false,
      delayMs: 0,
      failure: 'none',
      isDiskFull: false,
      healthPermission: 'notAsked',
      notificationPermission: 'granted',
    }),
    {name: 'dev:controls'},
  ),
);

// On a phone, a permission changes in Settings, and the app then returns to the foreground.
controls.subscribe((state, previousState) => {
  if (
    state.healthPermission !== previousState.healthPermission ||
    state.notificationPermission !== previousState.notificationPermission
  ) {
    document.dispatchEvent(new Event('visibilitychange'));
  }
});
