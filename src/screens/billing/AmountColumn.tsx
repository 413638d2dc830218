import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Text from '../../components/Text';

/** The end of a list row: an amount, with `children` under it. */
const AmountColumn = ({
  amount,
  color,
  children,
}: PropsWithChildren<{amount: string; color?: string}>): React.JSX.Element => (
  <View style={styles.column}>
    <Text variant="heading" color={color}>
      {amount}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  column: {alignItems: 'flex-end', gap: 3, maxWidth: '55%'},
});

export default AmountColumn;
