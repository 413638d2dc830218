import {StyleSheet, View} from 'react-native';
import {colors, MAX_HEADER_FONT_SCALE, radii, spacing} from '../theme';
import type {ChoiceProps} from './choice';
import Text from './Text';
import Touchable from './Touchable';
import {useIsLargeText} from './useIsLargeText';

const SegmentedSwitch = <Value,>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): React.JSX.Element => {
  // Equal widths would break a long label mid-word.
  const flexBasis = useIsLargeText() ? 'auto' : 0;

  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              {flexBasis},
              isSelected && styles.selected,
            ]}>
            <Text
              variant="strong"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              color={isSelected ? colors.onPrimary : colors.text}
              isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.track,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.track,
  },
  selected: {backgroundColor: colors.primary},
});

export default SegmentedSwitch;
