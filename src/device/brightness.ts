import {Platform} from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import type {Brightness} from '../services/brightness';

/** On Android, `setBrightness` would change the system setting and need WRITE_SETTINGS. */
export const createBrightness = (): Brightness =>
  Platform.OS === 'android'
    ? {
        getLevel: () => ScreenBrightness.getAppBrightness(),
        setLevel: level => ScreenBrightness.setAppBrightness(level),
      }
    : {
        getLevel: () => ScreenBrightness.getBrightness(),
        setLevel: level => ScreenBrightness.setBrightness(level),
      };
