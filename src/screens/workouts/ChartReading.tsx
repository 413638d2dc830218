import {StyleSheet, View} from 'react-native';
import Text from '../../components/Text';
import {spacing} from '../../theme';

interface Props {
  title: string;
  value: string;
}

/** The selected item of a chart, shown above it. */
const ChartReading = ({title, value}: Props): React.JSX.Element => (
  <View style={styles.row}>
    <Text variant="heading">{title}</Text>
    <Text>{value}</Text>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default ChartReading;
