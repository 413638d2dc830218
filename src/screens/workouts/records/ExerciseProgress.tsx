import {listRecords} from '@chalkspot/core/workouts/records';
import {useTranslation} from 'react-i18next';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import QueryList from '../../../components/query/QueryList';
import Screen from '../../../components/Screen';
import StatTiles from '../../../components/StatTiles';
import StatusPill from '../../../components/StatusPill';
import {
  useExerciseResults,
  useExercises,
  useExerciseSummaries,
} from '../../../queries/workouts';
import type {ScreenProps} from '../../../routes';
import {
  formatLift,
  formatRecord,
  formatWorkoutDate,
  getExerciseName,
} from '../format';
import ProgressCard from './ProgressCard';

const ExerciseProgress = ({
  route,
  navigation,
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
        renderItem={({workoutId, date, sets, isRecord}) => {
          const workingSets = sets.filter(set => !set.warmUp);
          return (
            <ListRow
              isTinted
              title={formatWorkoutDate(date)}
              subtitle={(workingSets.length > 0 ? workingSets : sets)
                .map(set => formatLift(t, set, 'shortLift'))
                .join(', ')}
              trailing={
                isRecord && (
                  <StatusPill
                    tone="warning"
                    label={t('workouts.progress.record')}
                  />
                )
              }
              onPress={() => navigation.push('WorkoutDetail', {id: workoutId})}
            />
          );
        }}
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
