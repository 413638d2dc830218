import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import Text from './Text';

interface Props {
  label: string;
  value: string;
  variant?: 'body' | 'heading' | 'caption';
}

const DetailRow = ({
  label,
  value,
  variant = 'body',
}: Props): React.JSX.Element => (
  <View accessible style={styles.row}>
    <Text variant={variant}>{label}</Text>
    <Text variant={variant} style={styles.value}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    paddingVertical: 2,
  },
  value: {flexGrow: 1, maxWidth: '100%', textAlign: 'right'},
});

export default DetailRow;
