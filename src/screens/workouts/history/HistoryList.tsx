import {formatCalendarDate} from '@chalkspot/core/time';
import {useTranslation} from 'react-i18next';
import QueryList from '../../../components/query/QueryList';
import {DATE_PATTERNS} from '../../../i18n/datePatterns';
import {
  useExercises,
  useExerciseSummaries,
  useHistory,
  useTrendWorkouts,
} from '../../../queries/workouts';
import {useWorkoutStarter} from '../useWorkoutStarter';
import AttentionNotices from './AttentionNotices';
import HistoryRow from './HistoryRow';
import TrendsCard from './TrendsCard';

const HistoryList = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {query, workouts} = useHistory();
  const {exercises} = useExercises();
  const {summaries} = useExerciseSummaries();
  const trendWorkouts = useTrendWorkouts();
  const {startBlank} = useWorkoutStarter();
  return (
    <QueryList
      query={query}
      items={workouts}
      getKey={workout => workout.id}
      getSection={({date}) => ({
        title: formatCalendarDate(date, DATE_PATTERNS.monthYear),
      })}
      header={
        <>
          <AttentionNotices />
          {workouts.length > 0 && trendWorkouts && (
            <TrendsCard workouts={trendWorkouts} />
          )}
        </>
      }
      renderItem={workout => (
        <HistoryRow
          workout={workout}
          exercises={exercises}
          summaries={summaries}
        />
      )}
      empty={{
        icon: 'history',
        title: t('workouts.history.emptyTitle'),
        message: t('workouts.history.emptyHint'),
        action: {label: t('workouts.start.blank'), onPress: startBlank},
      }}
    />
  );
};

export default HistoryList;
