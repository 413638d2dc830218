import {listRecords} from '@chalkspot/core/workouts/records';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/Notice';
import QueryList from '../../../components/query/QueryList';
import Screen from '../../../components/Screen';
import StatTiles from '../../../components/StatTiles';
import {
  useExerciseResults,
  useExercises,
  useExerciseSummaries,
} from '../../../queries/workouts';
import type {ScreenProps} from '../../../routes';
import {formatRecord, formatWorkoutDate, getExerciseName} from '../format';
import ProgressCard from './ProgressCard';
import ResultRow from './ResultRow';

const ExerciseProgress = ({
  route,
}: ScreenProps<'ExerciseProgress'>): React.JSX.Element => {
  const {t} = useTranslation();
  const {exerciseId} = route.params;
  const {exercises} = useExercises();
  const summary = useExerciseSummaries().summaries.get(exerciseId);
  const {query, results} = useExerciseResults(exerciseId);
  const stats = listRecords(summary?.bestLifts ?? []).map(record => ({
    value: formatRecord(t, record),
    label: `${t(`workouts.records.kinds.${record.kind}`)}\n${formatWorkoutDate(record.lift.date)}`,
  }));
  return (
    <Screen title={getExerciseName(t, exercises, exerciseId)}>
      <QueryList
        query={query}
        items={results}
        getKey={result => result.workoutId}
        getSection={() => ({title: t('workouts.views.history')})}
        header={
          <>
            <StatTiles stats={stats} />
            {summary?.isProvisional && (
              <Notice
                tone="warning"
                message={t('workouts.records.provisionalHint')}
              />
            )}
            {results.length > 0 && <ProgressCard exerciseId={exerciseId} />}
          </>
        }
        renderItem={result => <ResultRow result={result} />}
        empty={{
          icon: 'chart-line',
          title: t('workouts.progress.emptyTitle'),
          message: t('workouts.progress.emptyHint'),
        }}
      />
    </Screen>
  );
};

export default ExerciseProgress;
