import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import {useSession} from '../../../contexts/SessionContext';
import {
  getRestSeconds,
  REST_STEP_SECONDS,
} from '../../../stores/workouts/restTimer';
import {spacing} from '../../../theme';
import {formatClock} from '../format';

const RestDurationRow = ({
  exerciseId,
}: {
  exerciseId: string;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const {durations, adjustDuration} = useSession().workouts.restTimer;
  const seconds = useStore(durations, state =>
    getRestSeconds(state, exerciseId),
  );
  return (
    <Card isTinted style={styles.row}>
      <Icon name="timer-sand" />
      <Text aria-live="polite" style={styles.label}>
        {seconds > 0
          ? t('workouts.rest.remaining', {time: formatClock(seconds)})
          : t('workouts.rest.off')}
      </Text>
      <IconButton
        icon="minus"
        label={t('workouts.rest.shorter')}
        isDisabled={seconds === 0}
        onPress={() => adjustDuration(exerciseId, -REST_STEP_SECONDS)}
      />
      <IconButton
        icon="plus"
        label={t('workouts.rest.longer')}
        onPress={() => adjustDuration(exerciseId, REST_STEP_SECONDS)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 2,
    paddingRight: 2,
  },
  label: {flex: 1},
});

export default RestDurationRow;
