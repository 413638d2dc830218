import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme';

/** Returns the padding below scrolled content. Without a tab bar, it includes the bottom safe area. */
export const useBottomPadding = (): number => {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return (hasTabBar ? 0 : insets.bottom) + spacing.lg;
};
