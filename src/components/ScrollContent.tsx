import type {Ref} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {useBottomPadding} from './useBottomPadding';

/** The scrolling body of a `Screen`. */
const ScrollContent = ({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & {ref?: Ref<ScrollView>}): React.JSX.Element => {
  const paddingBottom = useBottomPadding();
  return (
    // The margins are on a wrapper, because a refreshControl is also given the ScrollView's style.
    <View style={scrollStyles.viewport}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
        contentContainerStyle={[
          scrollStyles.content,
          styles.stack,
          {paddingBottom},
          contentContainerStyle,
        ]}
      />
    </View>
  );
};

/** The viewport extends through the screen's padding, so that card shadows are not clipped. */
export const scrollStyles = StyleSheet.create({
  viewport: {flex: 1, marginHorizontal: -spacing.lg, marginTop: -spacing.xs},
  content: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
});

const styles = StyleSheet.create({
  stack: {flexGrow: 1, gap: spacing.gap},
});

export default ScrollContent;
