import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../services/connectivity';
import {combineUnsubscribes, subscribeToResume} from '../tasks/syncTriggers';

export const createConnectivity = (): Connectivity => {
  // NetInfo's own probe calls a third party; the app probes its server instead.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      combineUnsubscribes([
        // isConnected is null while unknown, which must not count as offline.
        NetInfo.addEventListener(({isConnected}) =>
          listener(isConnected !== false),
        ),
        // iOS drops changes that happen in the background.
        subscribeToResume(() => NetInfo.refresh()),
      ]),
  };
};
