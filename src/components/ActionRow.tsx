import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../theme';

interface Props {
  /** Below this width of `children`, at a font scale of 1, `action` wraps. */
  minContentWidth: number;
  action: ReactNode;
}

/** Draws `action` beside `children`, or at full width under them when both do not fit. */
const ActionRow = ({
  minContentWidth,
  action,
  children,
}: PropsWithChildren<Props>): React.JSX.Element => {
  const {fontScale} = useWindowDimensions();

  return (
    <View style={styles.row}>
      <View style={[styles.content, {flexBasis: minContentWidth * fontScale}]}>
        {children}
      </View>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // The content takes the free width of a shared line, so the action grows only on its own line.
  // Both must be flexible: Yoga ignores the flexBasis of an only flexible child, and would not wrap.
  content: {flexGrow: 100_000, flexShrink: 1},
  action: {flexGrow: 1, maxWidth: '100%'},
});

export default ActionRow;
