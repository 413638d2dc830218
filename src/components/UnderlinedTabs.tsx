import {StyleSheet, View} from 'react-native';
import {colors, MAX_HEADER_FONT_SCALE} from '../theme';
import type {ChoiceProps} from './choice';
import Text from './Text';
import Touchable from './Touchable';

/** The second level of navigation, under a `SegmentedSwitch`. */
const UnderlinedTabs = <Value,>(
  props: ChoiceProps<Value>,
): React.JSX.Element => (
  <View role="tablist" style={styles.row}>
    {props.options.map(({value, label}) => (
      <Touchable
        key={label}
        role="tab"
        aria-selected={value === props.value}
        onPress={() => props.onChange(value)}
        style={[styles.tab, value === props.value && styles.selected]}>
        <Text
          variant="strong"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          color={value === props.value ? colors.primary : colors.textMuted}
          isCentered>
          {label}
        </Text>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  tab: {
    flex: 1,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.track,
  },
  selected: {borderBottomColor: colors.primary},
});

export default UnderlinedTabs;
