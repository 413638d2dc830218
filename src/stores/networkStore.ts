import {createStore, type StoreApi} from 'zustand/vanilla';

const CLOCK_OFFSET_TOLERANCE_MS = 2000;

export interface NetworkState {
  isDeviceConnected: boolean;
  isServerReachable: boolean;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

export type NetworkStore = StoreApi<NetworkState>;

export const createNetworkStore = (): NetworkStore =>
  createStore<NetworkState>(() => ({
    isDeviceConnected: true,
    isServerReachable: true,
    clockOffsetMs: 0,
  }));

export const isOffline = (state: NetworkState): boolean =>
  !state.isDeviceConnected || !state.isServerReachable;

/** Returns the server's current time, which decides every deadline. */
export const getServerNow = (network: NetworkStore): Date =>
  new Date(Date.now() + network.getState().clockOffsetMs);

/**
 * Corrects `clockOffsetMs` from a response that has just arrived. The server read
 * its clock between `sentAtMs` and now, so any offset in that range is kept: a
 * response delayed by a suspended app says nothing about the phone's clock.
 */
export const recordServerTime = (
  network: NetworkStore,
  serverTimeMs: number,
  sentAtMs: number,
): void => {
  const {clockOffsetMs} = network.getState();
  const minOffsetMs = serverTimeMs - Date.now();
  const maxOffsetMs = serverTimeMs - sentAtMs;
  if (
    clockOffsetMs < minOffsetMs - CLOCK_OFFSET_TOLERANCE_MS ||
    clockOffsetMs > maxOffsetMs + CLOCK_OFFSET_TOLERANCE_MS
  ) {
    network.setState({clockOffsetMs: minOffsetMs});
  }
};
