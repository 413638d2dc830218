import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {colors} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the surrounding control or text carries the accessible name. */
const Icon = ({
  name,
  size = 24,
  color = colors.primary,
}: Props): React.JSX.Element => (
  <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
);

export default Icon;
