import {persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import type {NetworkFaults} from '../fakes/simulatedFaults';

/** The conditions that the stand-ins simulate. They survive a reload, as on a phone. */
export interface Controls extends NetworkFaults {
  isOffline: boolean;
  isDiskFull: boolean;
}

export const controls = createStore<Controls>()(
  persist(
    (): Controls => ({
      isOffline: false,
      delayMs: 0,
      failure: 'none',
      isDiskFull: false,
    }),
    {name: 'dev:controls'},
  ),
);
