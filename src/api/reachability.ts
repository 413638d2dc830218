import {systemRoutes} from '@chalkspot/core/contract/system';
import type {AxiosInstance} from 'axios';
import type {NetworkStore} from '../stores/networkStore';

const PROBE_TIMEOUT_MS = 5000;

/** Returns a function that requests `/health` and records the outcome in `network`. Concurrent calls share one request. */
export const createReachabilityProbe = (
  http: AxiosInstance,
  network: NetworkStore,
): (() => Promise<void>) => {
  let pendingProbe: Promise<void> | undefined;

  const probeServer = async (): Promise<void> => {
    const {path, response: healthSchema} = systemRoutes.getHealth;
    // Checking the body keeps a captive portal's 200 from counting as the server.
    const isServerReachable = await http
      .get<unknown>(path, {timeout: PROBE_TIMEOUT_MS})
      .then(
        response => healthSchema.safeParse(response.data).success,
        () => false,
      );
    pendingProbe = undefined;
    network.setState({isServerReachable});
  };

  return () => (pendingProbe ??= probeServer());
};
