import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type PropsWithChildren, useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme';
import GradientBackground from './GradientBackground';
import ScreenHeader, {type ScreenHeaderProps} from './ScreenHeader';

/**
 * The frame of every screen: gradient, safe area, keyboard avoidance and, given
 * a `title`, the header. It does not scroll: its last child is normally a
 * `ScrollContent`, a `QueryView` or a `QueryList`.
 */
const Screen = ({
  title,
  children,
  ...headerProps
}: PropsWithChildren<Partial<ScreenHeaderProps>>): React.JSX.Element => {
  const insets = useSafeAreaInsets();
  // The content ends at the floating tab bar, so that no row shows in the gap below it.
  const marginBottom = useContext(BottomTabBarHeightContext);
  return (
    <View style={styles.fill}>
      <GradientBackground />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, {marginBottom}]}>
        <View
          style={[
            styles.content,
            {paddingTop: Math.max(insets.top, spacing.lg)},
          ]}>
          {title !== undefined && (
            <ScreenHeader title={title} {...headerProps} />
          )}
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flex: 1, gap: spacing.gap, paddingHorizontal: spacing.lg},
});

export default Screen;
