import type {PropsWithChildren, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../theme';

/** A row that scrolls sideways, extending through the screen's side padding. */
const HorizontalScroll = ({
  ref,
  children,
}: PropsWithChildren<{ref?: Ref<ScrollView>}>): React.JSX.Element => (
  <ScrollView
    ref={ref}
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroll}
    contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});

export default HorizontalScroll;
