import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import Text from './Text';

export interface SectionHeaderProps {
  title: string;
  detail?: string;
}

const SectionHeader = ({
  title,
  detail,
}: SectionHeaderProps): React.JSX.Element => (
  <View style={styles.header}>
    <Text variant="heading" role="heading">
      {title}
    </Text>
    {detail !== undefined && <Text variant="caption">{detail}</Text>}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
});

export default SectionHeader;
