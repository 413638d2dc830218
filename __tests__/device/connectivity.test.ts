import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createConnectivity} from '../../src/device/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({
    isConnected,
    isInternetReachable: false,
  });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('turns off the third-party reachability probe', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('refreshes the state on resume', () => {
  createConnectivity().subscribe(jest.fn());

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
