import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import Card from './Card';
import Icon, {type IconName} from './Icon';
import Text from './Text';

export interface Stat {
  value: string;
  label: string;
  icon?: IconName;
  iconColor?: string;
  onPress?(): void;
}

const StatTiles = ({stats}: {stats: Stat[]}): React.JSX.Element => (
  <View style={styles.row}>
    {stats.map(({value, label, icon, iconColor, onPress}) => (
      <Card key={label} onPress={onPress} style={styles.tile}>
        {icon && <Icon name={icon} color={iconColor} />}
        <Text variant="figure" isCentered>
          {value}
        </Text>
        <Text variant="caption" isCentered style={styles.label}>
          {label}
        </Text>
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.gap},
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
  label: {fontSize: 12},
});

export default StatTiles;
