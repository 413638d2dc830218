import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../theme';

interface Props {
  label: string;
  value: number;
  maxValue: number;
}

const ProgressBar = ({label, value, maxValue}: Props): React.JSX.Element => {
  const fraction = maxValue > 0 ? Math.min(value / maxValue, 1) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={Math.min(value, maxValue)}
      style={styles.track}>
      <View style={[styles.fill, {width: `${fraction * 100}%`}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {height: 10, borderRadius: radii.pill, backgroundColor: colors.track},
  fill: {
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});

export default ProgressBar;
