import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Text from '../../components/Text';
import {useGym} from '../../queries/gyms';
import {useMember} from '../../queries/profile';
import {spacing} from '../../theme';
import Avatar from './Avatar';

/** Below this width, the action wraps under the photo. */
const MIN_NAME_WIDTH = 120;

const MemberSummary = ({action}: {action?: ReactNode}): React.JSX.Element => {
  const member = useMember();
  const gym = useGym();
  return (
    <View style={styles.row}>
      <Avatar size={72} />
      <View style={styles.names}>
        <Text variant="heading">{member.name}</Text>
        <Text variant="caption">{gym.name}</Text>
      </View>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  names: {flexGrow: 1, flexBasis: MIN_NAME_WIDTH, gap: spacing.xs},
});

export default MemberSummary;
