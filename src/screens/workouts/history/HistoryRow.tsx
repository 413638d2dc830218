import type {SummariesByExercise} from '@chalkspot/core/workouts/overlay';
import {findHeldRecord} from '@chalkspot/core/workouts/records';
import {
  getDurationMinutes,
  type WorkoutOverview,
} from '@chalkspot/core/workouts/results';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import DateTile from '../../../components/DateTile';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import StatusPill from '../../../components/StatusPill';
import Text from '../../../components/Text';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {joinDetails} from '../../../i18n/format';
import {
  type ExercisesById,
  useWorkoutQueueItem,
} from '../../../queries/workouts';
import {toneColors} from '../../../theme';
import {
  formatVolume,
  formatMinutes,
  formatRecord,
  getExerciseName,
  getWorkoutTitle,
} from '../format';
import RecordLine from './RecordLine';

interface Props {
  workout: WorkoutOverview;
  exercises: ExercisesById;
  summaries: SummariesByExercise;
}

const HistoryRow = ({
  workout,
  exercises,
  summaries,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {id, title, date, setCount, volumeKg, exerciseIds} = workout;
  const queueItem = useWorkoutQueueItem(id);
  return (
    <ListRow
      title={getWorkoutTitle(t, title)}
      subtitle={joinDetails(
        formatMinutes(t, getDurationMinutes(workout)),
        t('workouts.setCount', {count: setCount}),
        volumeKg > 0 && formatVolume(t, volumeKg),
      )}
      leading={<DateTile date={date} />}
      trailing={
        !queueItem && (
          <View role="img" aria-label={t('workouts.sync.synced')}>
            <Icon
              name="cloud-check-outline"
              size={20}
              color={toneColors.good.text}
            />
          </View>
        )
      }
      onPress={() => navigation.navigate('WorkoutDetail', {id})}>
      <Text variant="caption" numberOfLines={1}>
        {exerciseIds
          .map(exerciseId => getExerciseName(t, exercises, exerciseId))
          .join(', ')}
      </Text>
      {exerciseIds.map(exerciseId => {
        const record = findHeldRecord(summaries.get(exerciseId), id);
        return (
          record && (
            <RecordLine
              key={exerciseId}
              text={t(`workouts.history.records.${record.kind}`, {
                exercise: getExerciseName(t, exercises, exerciseId),
                value: formatRecord(t, record),
              })}
            />
          )
        );
      })}
      {queueItem &&
        (queueItem.refusalMessage === null ? (
          <StatusPill tone="info" label={t('workouts.sync.waiting')} />
        ) : (
          <Text variant="small" color={toneColors.bad.text}>
            {joinDetails(t('workouts.sync.refused'), queueItem.refusalMessage)}
          </Text>
        ))}
    </ListRow>
  );
};

export default HistoryRow;
