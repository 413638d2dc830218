import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../theme';
import type {ChoiceProps} from './choice';
import Text from './Text';
import Touchable from './Touchable';

const SegmentedSwitch = <Value,>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): React.JSX.Element => (
  <View role="tablist" style={styles.track}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.label}
          role="tab"
          aria-selected={isSelected}
          onPress={() => onChange(option.value)}
          style={[styles.segment, isSelected && styles.selected]}>
          <Text
            variant="strong"
            color={isSelected ? colors.onPrimary : colors.text}
            isCentered>
            {option.label}
          </Text>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.track,
    backgroundColor: colors.track,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.track,
  },
  selected: {backgroundColor: colors.primary},
});

export default SegmentedSwitch;
