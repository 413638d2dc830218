import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionRow from '../../components/ActionRow';
import Text from '../../components/Text';
import {useGym} from '../../queries/gyms';
import {useMember} from '../../queries/profile';
import {spacing} from '../../theme';
import Avatar from './Avatar';

const MIN_SUMMARY_WIDTH = 204;

const MemberSummary = ({action}: {action?: ReactNode}): React.JSX.Element => {
  const member = useMember();
  const gym = useGym();
  return (
    <ActionRow minContentWidth={MIN_SUMMARY_WIDTH} action={action}>
      <View style={styles.row}>
        <Avatar size={72} />
        <View style={styles.names}>
          <Text variant="heading">{member.name}</Text>
          <Text variant="caption">{gym.name}</Text>
        </View>
      </View>
    </ActionRow>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  names: {flex: 1, gap: spacing.xs},
});

export default MemberSummary;
