import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {advanceTime} from '../support/app';

/** Returns a function that reports an app state to the current AppState listeners. */
export const installAppStateEmitter = () => {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return async state => {
    await act(async () => [...listeners].forEach(listener => listener(state)));
    await advanceTime(250);
  };
};
