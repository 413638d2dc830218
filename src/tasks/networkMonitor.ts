import type {Transport} from '../api/transport';
import type {Connectivity} from '../services/connectivity';
import type {Unsubscribe} from '../services/unsubscribe';
import type {NetworkStore} from '../stores/networkStore';
import {combineUnsubscribes, subscribeToResume} from './syncTriggers';

const PROBE_INTERVAL_MS = 3000;

/** Mirrors `connectivity` into `network`, and probes an unreachable server until it answers. */
export const startNetworkMonitor = (
  connectivity: Connectivity,
  network: NetworkStore,
  transport: Transport,
): Unsubscribe => {
  const probeIfUnreachable = (): void => {
    const {isDeviceConnected, isServerReachable} = network.getState();
    if (isDeviceConnected && !isServerReachable) {
      transport.probeServer();
    }
  };
  const interval = setInterval(probeIfUnreachable, PROBE_INTERVAL_MS);
  return combineUnsubscribes([
    () => clearInterval(interval),
    subscribeToResume(probeIfUnreachable),
    connectivity.subscribe(isDeviceConnected => {
      network.setState({isDeviceConnected});
      probeIfUnreachable();
    }),
  ]);
};
