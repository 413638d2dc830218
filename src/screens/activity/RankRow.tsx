import type {LeaderboardEntry} from '@chalkspot/core/activity/contract';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import Text from '../../components/Text';
import {colors, MIN_TOUCH_SIZE, spacing} from '../../theme';
import {describeEntry, formatCount, getEntryName} from './format';

const RankRow = ({entry}: {entry: LeaderboardEntry}): React.JSX.Element => {
  const {t} = useTranslation();
  const color = entry.isMe ? colors.onPrimary : colors.text;
  return (
    <View accessible role="group" aria-label={describeEntry(t, entry)}>
      <Card isTinted style={[styles.row, entry.isMe && styles.ownRow]}>
        <Text variant="heading" color={color} style={styles.rank}>
          {formatCount(entry.rank)}
        </Text>
        <Text
          variant={entry.isMe ? 'heading' : 'body'}
          color={color}
          style={styles.name}>
          {getEntryName(t, entry)}
        </Text>
        <Text color={color}>{formatCount(entry.steps)}</Text>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  ownRow: {backgroundColor: colors.primary},
  rank: {minWidth: 20},
  name: {flex: 1},
});

export default memo(RankRow);
