import type {LiftRecord} from '@chalkspot/core/workouts/records';
import type {WorkoutEntry} from '@chalkspot/core/workouts/results';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import DetailRow from '../../../components/DetailRow';
import Divider from '../../../components/Divider';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {joinDetails} from '../../../i18n/format';
import {colors} from '../../../theme';
import {formatLift, formatRecord, formatTarget} from '../format';
import RecordLine from './RecordLine';

interface Props {
  entry: WorkoutEntry;
  exerciseName: string;
  /** The standing record that this workout set for the exercise. */
  record?: LiftRecord;
}

const EntryCard = ({
  entry: {exerciseId, target, note, sets},
  exerciseName,
  record,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const workingSets = sets.filter(set => !set.warmUp);
  return (
    <ListRow
      title={exerciseName}
      subtitle={
        target
          ? t('workouts.coachTarget', {target: formatTarget(t, target)})
          : undefined
      }
      trailing={<Icon name="chart-line" size={20} color={colors.textMuted} />}
      onPress={() => navigation.push('ExerciseProgress', {exerciseId})}
      footer={
        <>
          <Divider />
          <View>
            {sets.map(set => (
              <DetailRow
                key={set.id}
                variant={set.done && !set.warmUp ? 'body' : 'caption'}
                label={
                  set.warmUp
                    ? t('workouts.logger.warmUp')
                    : t('workouts.detail.set', {
                        setNumber: workingSets.indexOf(set) + 1,
                      })
                }
                value={
                  set.done
                    ? formatLift(t, set)
                    : t('workouts.detail.skipped', {lift: formatLift(t, set)})
                }
              />
            ))}
          </View>
        </>
      }>
      {note !== '' && <Text variant="caption">{note}</Text>}
      {record && (
        <RecordLine
          text={joinDetails(
            t(`workouts.records.kinds.${record.kind}`),
            formatRecord(t, record),
          )}
        />
      )}
    </ListRow>
  );
};

export default EntryCard;
