import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../theme';
import Icon, {type IconName} from './Icon';

interface Props {
  icon: IconName;
  isOnTintedRow?: boolean;
}

const IconTile = ({icon, isOnTintedRow}: Props): React.JSX.Element => (
  <View style={[styles.tile, isOnTintedRow && styles.onTintedRow]}>
    <Icon name={icon} />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.row,
  },
  onTintedRow: {backgroundColor: colors.card},
});

export default IconTile;
