import type {Unsubscribe} from './unsubscribe';

export interface Connectivity {
  /** Calls `listener` with the current state and after each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
