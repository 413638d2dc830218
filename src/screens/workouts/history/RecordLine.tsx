import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import {colors, spacing, toneColors} from '../../../theme';

const RecordLine = ({text}: {text: string}): React.JSX.Element => (
  <View style={styles.line}>
    <Icon name="trophy" size={15} color={colors.trophy} />
    <Text variant="small" color={toneColors.warning.text}>
      {text}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: spacing.xs},
});

export default RecordLine;
