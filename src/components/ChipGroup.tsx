import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import Chip from './Chip';
import type {ChoiceProps} from './choice';

interface Props<Value> extends ChoiceProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  isStretched?: boolean;
}

/** Chips that wrap. Put the group in a `HorizontalScroll` to keep it on one line. */
const ChipGroup = <Value,>({
  label,
  options,
  value,
  onChange,
  isStretched,
}: Props<Value>): React.JSX.Element => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        role="radio"
        aria-checked={option.value === value}
        label={option.label}
        isSelected={option.value === value}
        isStretched={isStretched}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

export default ChipGroup;
