import type {Program} from '@chalkspot/core/workouts/programSchemas';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import {spacing} from '../../../theme';

const ProgramProgress = ({
  program: {round, roundWorkouts, days},
}: {
  program: Program;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const label = t('workouts.programs.progress', {
    round,
    doneCount: roundWorkouts.length,
    dayCount: days.length,
  });
  return (
    <View style={styles.container}>
      <ProgressBar
        label={label}
        value={roundWorkouts.length}
        maxValue={days.length}
      />
      <Text variant="caption">{label}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
});

export default ProgramProgress;
