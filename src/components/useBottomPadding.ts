import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme';

/** Returns the padding that lets scrolled content clear the floating tab bar or the home indicator. */
export const useBottomPadding = (): number => {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return (tabBarHeight ?? insets.bottom) + spacing.lg;
};
