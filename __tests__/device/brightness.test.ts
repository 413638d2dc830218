import {Platform} from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import {createBrightness} from '../../src/device/brightness';

jest.mock('react-native-screen-brightness', () => ({
  getBrightness: async () => 0.4,
  setBrightness: jest.fn(),
  getAppBrightness: async () => -1,
  setAppBrightness: jest.fn(),
}));

test.each([
  ['ios', 'setBrightness', 0.4],
  ['android', 'setAppBrightness', -1],
])(
  'on %s a saved level is restored through %s',
  async (platform, methodName, expectedLevel) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const brightness = createBrightness();

    await brightness.setLevel(await brightness.getLevel());

    expect(ScreenBrightness[methodName].mock.calls).toEqual([[expectedLevel]]);
  },
);
