import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../theme';
import Icon, {type IconName} from './Icon';

const IconTile = ({icon}: {icon: IconName}): React.JSX.Element => (
  <View style={styles.tile}>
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
});

export default IconTile;
