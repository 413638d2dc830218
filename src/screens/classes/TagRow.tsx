import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

/** Pills and short captions on one line, which wraps. */
const TagRow = ({children}: PropsWithChildren): React.JSX.Element => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 3,
  },
});

export default TagRow;
