import axios, {type AxiosAdapter} from 'axios';
import type {Connectivity} from '../../../src/services/connectivity';
import {addSimulatedFaults} from '../../fakes/simulatedFaults';
import {controls} from '../controls';

/** Sends real requests, under the delay and failure set in the panel. */
export const httpAdapter: AxiosAdapter = addSimulatedFaults(
  axios.getAdapter('xhr'),
  () => {
    const {isOffline, delayMs, failure} = controls.getState();
    return {delayMs, failure: isOffline ? 'unreachable' : failure};
  },
);

export const connectivity: Connectivity = {
  subscribe: listener => {
    listener(!controls.getState().isOffline);
    return controls.subscribe(({isOffline}) => listener(!isOffline));
  },
};
