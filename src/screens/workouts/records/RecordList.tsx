import type {LocalSummary} from '@chalkspot/core/workouts/overlay';
import {
  compareOrigins,
  type LiftRecord,
  listRecords,
} from '@chalkspot/core/workouts/records';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ListRow from '../../../components/ListRow';
import QueryList from '../../../components/query/QueryList';
import StatusPill from '../../../components/StatusPill';
import Text from '../../../components/Text';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {joinDetails} from '../../../i18n/format';
import {useExercises, useExerciseSummaries} from '../../../queries/workouts';
import {colors} from '../../../theme';
import {
  formatLift,
  formatRecord,
  formatWorkoutDate,
  getExerciseName,
} from '../format';

/** Returns the most prominent record of each exercise, newest first. */
const listMainRecords = (
  summaries: Iterable<LocalSummary>,
): (LocalSummary & LiftRecord)[] =>
  [...summaries]
    .flatMap(summary => {
      const [record] = listRecords(summary.bestLifts);
      return record ? {...summary, ...record} : [];
    })
    .sort((left, right) => compareOrigins(right.lift, left.lift));

interface RowProps {
  record: LocalSummary & LiftRecord;
  exerciseName: string;
  isProvisional: boolean;
}

const RecordRow = ({
  record,
  exerciseName,
  isProvisional,
}: RowProps): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={exerciseName}
      subtitle={joinDetails(
        formatLift(t, record.lift),
        formatWorkoutDate(record.lift.date),
      )}
      trailing={
        <View style={styles.value}>
          <Text variant="figure" color={colors.primary}>
            {formatRecord(t, record)}
          </Text>
          <Text variant="caption">
            {t(`workouts.records.shortKinds.${record.kind}`)}
          </Text>
        </View>
      }
      onPress={() =>
        navigation.navigate('ExerciseProgress', {
          exerciseId: record.exerciseId,
        })
      }>
      {isProvisional && (
        <StatusPill tone="warning" label={t('workouts.records.provisional')} />
      )}
    </ListRow>
  );
};

const RecordList = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {exercises} = useExercises();
  const {query, summaries} = useExerciseSummaries();
  const records = useMemo(
    () => listMainRecords(summaries.values()),
    [summaries],
  );
  return (
    <QueryList
      query={query}
      items={records}
      getKey={record => record.exerciseId}
      renderItem={record => (
        <RecordRow
          record={record}
          exerciseName={getExerciseName(t, exercises, record.exerciseId)}
          isProvisional={record.isProvisional || !query.data}
        />
      )}
      empty={{
        icon: 'trophy-outline',
        title: t('workouts.records.emptyTitle'),
        message: t('workouts.records.emptyHint'),
      }}
    />
  );
};

const styles = StyleSheet.create({
  value: {alignItems: 'flex-end', maxWidth: '50%'},
});

export default RecordList;
