import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import Toast from 'react-native-toast-message';
import {renderSignedInApp} from '../support/app';

const KEYBOARD_HEIGHT = 300;

const emitKeyboardEvent = eventName =>
  act(async () =>
    DeviceEventEmitter.emit(eventName, {
      endCoordinates: {height: KEYBOARD_HEIGHT},
    }),
  );

const getBottomOffset = () => screen.UNSAFE_getByType(Toast).props.bottomOffset;

test('toasts are raised above the keyboard while it is open', async () => {
  await renderSignedInApp();
  const initialOffset = getBottomOffset();

  await emitKeyboardEvent('keyboardDidShow');
  expect(getBottomOffset()).toBeGreaterThan(KEYBOARD_HEIGHT);

  await emitKeyboardEvent('keyboardDidHide');
  expect(getBottomOffset()).toBe(initialOffset);
});
