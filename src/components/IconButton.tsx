import {StyleSheet} from 'react-native';
import {colors} from '../theme';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  isDisabled?: boolean;
}

const IconButton = ({
  icon,
  label,
  onPress,
  color = colors.text,
  isDisabled,
}: Props): React.JSX.Element => (
  <Touchable
    aria-label={label}
    onPress={() => onPress()}
    disabled={isDisabled}
    style={styles.button}>
    <Icon name={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});

export default IconButton;
