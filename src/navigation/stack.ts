import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {RouteParams} from '../routes';

export const Stack = createNativeStackNavigator<RouteParams>();

/** `Screen` draws the header, over the gradient. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {headerShown: false};

/** From iOS 26 a swipe anywhere goes back, which would take over a drag across a chart. */
export const CHART_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  fullScreenGestureEnabled: false,
};
