import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {RouteParams} from '../routes';

export const Stack = createNativeStackNavigator<RouteParams>();

/** `Screen` draws the header, over the gradient. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {headerShown: false};
