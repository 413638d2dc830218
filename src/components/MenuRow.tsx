import {StyleSheet} from 'react-native';
import {colors, spacing} from '../theme';
import Card from './Card';
import Icon, {type IconName} from './Icon';
import Text from './Text';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
}

const MenuRow = ({icon, label, onPress}: Props): React.JSX.Element => (
  <Card isTinted onPress={onPress} style={styles.row}>
    <Icon name={icon} />
    <Text style={styles.label}>{label}</Text>
    <Icon name="chevron-right" color={colors.text} />
  </Card>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
});

export default MenuRow;
