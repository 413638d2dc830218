import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {RouteParams} from '../routes';

type AppNavigation = NativeStackNavigationProp<RouteParams>;

export const useAppNavigation = (): AppNavigation =>
  useNavigation<AppNavigation>();
