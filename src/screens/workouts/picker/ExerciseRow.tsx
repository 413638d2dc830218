import type {
  Exercise,
  ExerciseSummary,
} from '@chalkspot/core/workouts/exerciseSchemas';
import {findTopLift} from '@chalkspot/core/workouts/records';
import {useTranslation} from 'react-i18next';
import ListRow from '../../../components/ListRow';
import StatusPill from '../../../components/StatusPill';
import {joinDetails} from '../../../i18n/format';
import {formatLift} from '../format';

interface Props {
  exercise: Exercise;
  summary?: ExerciseSummary;
  onPress(): void;
}

const ExerciseRow = ({
  exercise: {name, muscle, equipment, memberId},
  summary,
  onPress,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const lastTopLift = findTopLift(summary?.lastResult?.sets ?? []);
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        t(`workouts.muscles.${muscle}`),
        t(`workouts.equipment.${equipment}`),
        lastTopLift &&
          t('workouts.picker.lastTime', {lift: formatLift(t, lastTopLift)}),
      )}
      trailing={
        memberId !== null && (
          <StatusPill tone="info" label={t('workouts.picker.own')} />
        )
      }
      onPress={onPress}
    />
  );
};

export default ExerciseRow;
