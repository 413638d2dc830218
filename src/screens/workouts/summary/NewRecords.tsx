import {getRecordValue, type NewRecord} from '@chalkspot/core/workouts/records';
import type {ExerciseReport} from '@chalkspot/core/workouts/report';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import {joinDetails} from '../../../i18n/format';
import {useExercises} from '../../../queries/workouts';
import {colors, radii, spacing} from '../../../theme';
import {
  formatLift,
  formatRecord,
  formatRecordValue,
  getExerciseName,
} from '../format';

const describeImprovement = (
  t: TFunction,
  {kind, lift, previousLift}: NewRecord,
): string => {
  if (!previousLift) {
    return t('workouts.summary.firstRecord');
  }
  const previousValue = getRecordValue({kind, lift: previousLift});
  return t('workouts.summary.improvement', {
    gain: formatRecordValue(
      t,
      kind,
      getRecordValue({kind, lift}) - previousValue,
    ),
    previous: formatRecordValue(t, kind, previousValue),
  });
};

/** Shows the workout's first new record large, and lists the others under it. */
const NewRecords = ({
  reports,
}: {
  reports: ExerciseReport[];
}): React.JSX.Element | null => {
  const {t} = useTranslation();
  const {exercises} = useExercises();
  const [mainRecord, ...otherRecords] = reports.flatMap(
    ({exerciseId, newRecords}) =>
      newRecords.map(record => ({
        key: `${exerciseId}:${record.kind}`,
        name: t(`workouts.summary.recordNames.${record.kind}`, {
          exercise: getExerciseName(t, exercises, exerciseId),
        }),
        value: formatRecord(t, record),
        detail: joinDetails(
          record.kind !== 'reps' && formatLift(t, record.lift),
          describeImprovement(t, record),
        ),
      })),
  );
  if (!mainRecord) {
    return null;
  }
  return (
    <Card>
      <View style={styles.mainRecord}>
        <View style={styles.disc}>
          <Icon name="trophy" size={48} color={colors.text} />
        </View>
        <Text variant="heading" isCentered>
          {t('workouts.summary.newRecord')}
        </Text>
        <Text variant="display" color={colors.primary} isCentered>
          {mainRecord.value}
        </Text>
        <Text variant="caption" isCentered>
          {mainRecord.name}
        </Text>
        <Text variant="caption" isCentered>
          {mainRecord.detail}
        </Text>
      </View>
      {otherRecords.length > 0 && <Divider />}
      {otherRecords.map(({key, name, value, detail}) => (
        <View key={key} accessible style={styles.otherRecord}>
          <Icon name="trophy" size={20} color={colors.trophy} />
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <Text variant="label">{name}</Text>
              <Text variant="heading" color={colors.primary}>
                {value}
              </Text>
            </View>
            <Text variant="caption">{detail}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  mainRecord: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.gap,
  },
  disc: {
    padding: 18,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
  },
  otherRecord: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default NewRecords;
