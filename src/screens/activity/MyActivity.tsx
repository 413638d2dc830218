import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import LastUpdated from '../../components/query/LastUpdated';
import {useQueryRefresh} from '../../components/query/useQueryRefresh';
import ScrollContent from '../../components/ScrollContent';
import StatTiles from '../../components/StatTiles';
import QueryFallback from '../../components/query/QueryFallback';
import {useActivity, useStepGoal} from '../../queries/activity';
import {listActivityStats} from './activityStats';
import {formatCount} from './format';
import GoalSheet from './GoalSheet';
import GoalSyncNotice from './GoalSyncNotice';
import HealthAccessCard from './HealthAccessCard';
import StepHistory from './StepHistory';
import StepRing from './StepRing';

/** Today's totals and the goal need no server, so this is not a `QueryView`. */
const MyActivity = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {query, today, todayTotals, totalsByDate} = useActivity();
  const {stepGoal} = useStepGoal();
  const refreshProps = useQueryRefresh(query);
  const [isEditingGoal, setIsEditingGoal] = useState(false);
  const hasHistory = query.data !== undefined || totalsByDate.size > 0;
  return (
    <>
      <LastUpdated query={query} />
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        <HealthAccessCard />
        <StepRing steps={todayTotals?.steps} goal={stepGoal} />
        <StatTiles
          stats={[
            ...listActivityStats(t, todayTotals),
            {
              value: formatCount(stepGoal),
              label: t('activity.goal.title'),
              icon: 'pencil',
              onPress: () => setIsEditingGoal(true),
            },
          ]}
        />
        <GoalSyncNotice />
        {hasHistory ? (
          <StepHistory
            totalsByDate={totalsByDate}
            today={today}
            goal={stepGoal}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
      {isEditingGoal && (
        <GoalSheet goal={stepGoal} onClose={() => setIsEditingGoal(false)} />
      )}
    </>
  );
};

export default MyActivity;
