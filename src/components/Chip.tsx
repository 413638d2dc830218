import {type AccessibilityProps, StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../theme';
import Icon, {type IconName} from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props extends AccessibilityProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** Grows to share the row's width with its siblings. */
  isStretched?: boolean;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
}

const Chip = ({
  label,
  isSelected,
  isStretched,
  leadingIcon,
  trailingIcon,
  ...touchableProps
}: Props): React.JSX.Element => {
  const color = isSelected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.chip,
        isSelected && styles.selected,
        isStretched && styles.stretched,
      ]}>
      {leadingIcon && <Icon name={leadingIcon} size={18} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.tabBar,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  stretched: {flexGrow: 1},
});

export default Chip;
