import {StyleSheet, View} from 'react-native';
import {colors} from '../theme';

const Divider = (): React.JSX.Element => <View style={styles.divider} />;

const styles = StyleSheet.create({
  divider: {height: 1, backgroundColor: colors.divider},
});

export default Divider;
