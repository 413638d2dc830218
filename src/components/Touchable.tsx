import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {MIN_TOUCH_SIZE} from '../theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum target size and pressed feedback. */
const Touchable = ({style, ...pressableProps}: Props): React.JSX.Element => (
  <Pressable
    role="button"
    {...pressableProps}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      pressableProps.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.5},
});

export default Touchable;
