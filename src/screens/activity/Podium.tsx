import type {LeaderboardEntry} from '@chalkspot/core/activity/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import {colors, radii, shadows, spacing} from '../../theme';
import {describeEntry, formatCount, getEntryName} from './format';

/** The index of the entry in each column, from left to right. */
const ENTRY_INDEXES = [1, 0, 2];

export const PODIUM_SIZE = ENTRY_INDEXES.length;

const Medal = ({entry}: {entry: LeaderboardEntry}): React.JSX.Element => {
  const {t} = useTranslation();
  const {rank, steps} = entry;
  const rankStyle = [styles.gold, styles.silver, styles.bronze][rank - 1];
  return (
    <View
      accessible
      role="group"
      aria-label={describeEntry(t, entry)}
      style={styles.medal}>
      {rank === 1 && <Icon name="crown" color={colors.trophy} />}
      <View style={[styles.disc, rankStyle]}>
        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {formatCount(steps)}
        </Text>
      </View>
      <Text isCentered numberOfLines={2} style={styles.name}>
        {t('activity.leaderboard.rankedName', {
          rank,
          name: getEntryName(t, entry),
        })}
      </Text>
    </View>
  );
};

const Podium = ({
  entries,
}: {
  entries: LeaderboardEntry[];
}): React.JSX.Element => (
  <View style={styles.podium}>
    {ENTRY_INDEXES.map(index => (
      <View key={index} style={styles.column}>
        {entries[index] && <Medal entry={entries[index]} />}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingBottom: spacing.sm,
  },
  column: {flex: 1},
  medal: {alignItems: 'center', gap: spacing.xs},
  disc: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    boxShadow: shadows.card,
  },
  gold: {width: 96, backgroundColor: colors.gold},
  silver: {width: 82, backgroundColor: colors.silver},
  bronze: {width: 74, backgroundColor: colors.bronze},
  name: {alignSelf: 'stretch'},
});

export default Podium;
