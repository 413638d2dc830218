import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Text from '../../components/Text';
import {useIsLargeText} from '../../components/useIsLargeText';
import {spacing} from '../../theme';

/** The end of a list row: an amount, with `children` under it. With large text, it takes its own line. */
const AmountColumn = ({
  amount,
  color,
  children,
}: PropsWithChildren<{amount: string; color?: string}>): React.JSX.Element => {
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.line : styles.column}>
      <Text variant="heading" color={color}>
        {amount}
      </Text>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  column: {alignItems: 'flex-end', gap: 3, maxWidth: '55%'},
  line: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

export default AmountColumn;
