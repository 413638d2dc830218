import {formatCalendarDate} from '@chalkspot/core/time';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/query/QueryView';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import {useIsLargeText} from '../../components/useIsLargeText';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {useLeaderboard, useLeaderboardOptIn} from '../../queries/activity';
import Podium, {PODIUM_SIZE} from './Podium';
import RankList from './RankList';
import RankRow from './RankRow';

const Leaderboard = (): React.JSX.Element => {
  const {t} = useTranslation();
  const query = useLeaderboard();
  const optIn = useLeaderboardOptIn();
  const hasPodium = !useIsLargeText();
  return (
    <QueryView query={query}>
      {({items, me, weekStart, weekEnd}) => (
        <>
          <Text variant="caption" isCentered>
            {t('activity.leaderboard.week', {
              start: formatCalendarDate(weekStart, DATE_PATTERNS.weekdayDate),
              end: formatCalendarDate(weekEnd, DATE_PATTERNS.weekdayDate),
            })}
          </Text>
          {hasPodium && items.length > 0 && <Podium entries={items} />}
          {items.length === 0 && (
            <EmptyState
              icon="podium"
              title={t('activity.leaderboard.emptyTitle')}
              message={t('activity.leaderboard.emptyMessage')}
            />
          )}
          {me && <RankRow entry={me} />}
          <SwitchRow
            {...optIn}
            label={t('activity.leaderboard.optIn')}
            hint={t('activity.leaderboard.optInHint')}
          />
          <RankList entries={items.slice(hasPodium ? PODIUM_SIZE : 0)} />
        </>
      )}
    </QueryView>
  );
};

export default Leaderboard;
