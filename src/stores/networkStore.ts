import {createStore, type StoreApi} from 'zustand/vanilla';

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
