import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../theme';
import Card from './Card';
import Icon, {type IconName} from './Icon';
import Text from './Text';

/** At a font scale of 1. Tiles wrap instead of getting narrower. */
const MIN_TILE_WIDTH = 60;

export interface Stat {
  value: string;
  label: string;
  icon?: IconName;
  iconColor?: string;
  onPress?(): void;
}

const StatTiles = ({stats}: {stats: Stat[]}): React.JSX.Element => {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {stats.map(({value, label, icon, iconColor, onPress}) => (
        <Card key={label} onPress={onPress} style={[styles.tile, {flexBasis}]}>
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
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
  label: {fontSize: 12},
});

export default StatTiles;
