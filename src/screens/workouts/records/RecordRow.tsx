import type {LocalSummary} from '@chalkspot/core/workouts/overlay';
import type {LiftRecord} from '@chalkspot/core/workouts/records';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ListRow from '../../../components/ListRow';
import StatusPill from '../../../components/StatusPill';
import Text from '../../../components/Text';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {joinDetails} from '../../../i18n/format';
import {colors} from '../../../theme';
import {formatLift, formatRecord, formatWorkoutDate} from '../format';

interface Props {
  record: LocalSummary & LiftRecord;
  exerciseName: string;
  isProvisional: boolean;
}

const RecordRow = ({
  record,
  exerciseName,
  isProvisional,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const value = (
    <View style={!isLargeText && styles.value}>
      <Text variant="figure" color={colors.primary}>
        {formatRecord(t, record)}
      </Text>
      <Text variant="caption">
        {t(`workouts.records.shortKinds.${record.kind}`)}
      </Text>
    </View>
  );
  return (
    <ListRow
      title={exerciseName}
      subtitle={joinDetails(
        formatLift(t, record.lift),
        formatWorkoutDate(record.lift.date),
      )}
      trailing={!isLargeText && value}
      onPress={() =>
        navigation.navigate('ExerciseProgress', {
          exerciseId: record.exerciseId,
        })
      }>
      {isLargeText && value}
      {isProvisional && (
        <StatusPill tone="warning" label={t('workouts.records.provisional')} />
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  value: {alignItems: 'flex-end', maxWidth: '50%'},
});

export default RecordRow;
