import {StyleSheet, View} from 'react-native';
import {radii, spacing, type Tone, toneColors} from '../theme';
import Text from './Text';

interface Props {
  tone: Tone;
  label: string;
}

const StatusPill = ({tone, label}: Props): React.JSX.Element => (
  <View style={styles.container}>
    <View style={[styles.pill, {backgroundColor: toneColors[tone].fill}]}>
      <Text variant="small" color={toneColors[tone].text}>
        {label}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  // A row, so that the pill keeps the width of its label inside a column.
  container: {flexDirection: 'row', flexShrink: 1},
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.input,
  },
});

export default StatusPill;
