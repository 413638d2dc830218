import type {ExerciseResult} from '@chalkspot/core/workouts/exerciseSchemas';
import {useTranslation} from 'react-i18next';
import ListRow from '../../../components/ListRow';
import StatusPill from '../../../components/StatusPill';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {formatLift, formatWorkoutDate} from '../format';

interface Props {
  result: ExerciseResult & {isRecord: boolean};
}

const ResultRow = ({
  result: {workoutId, date, sets, isRecord},
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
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
          <StatusPill tone="warning" label={t('workouts.progress.record')} />
        )
      }
      onPress={() => navigation.push('WorkoutDetail', {id: workoutId})}
    />
  );
};

export default ResultRow;
