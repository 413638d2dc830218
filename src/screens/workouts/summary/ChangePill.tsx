import type {ExerciseReport} from '@chalkspot/core/workouts/report';
import {useTranslation} from 'react-i18next';
import StatusPill from '../../../components/StatusPill';
import {formatKg, formatReps, getSignSymbol} from '../format';

/** Compares the top set with last time's: by weight, or by reps at the same weight. */
const ChangePill = ({
  report: {topLift, previousTopLift},
}: {
  report: ExerciseReport;
}): React.JSX.Element | null => {
  const {t} = useTranslation();
  if (!previousTopLift) {
    return null;
  }
  const weightChangeKg = topLift.weightKg - previousTopLift.weightKg;
  const change = weightChangeKg || topLift.reps - previousTopLift.reps;
  if (change === 0) {
    return <StatusPill tone="info" label={t('workouts.summary.same')} />;
  }
  const formatAmount = weightChangeKg === 0 ? formatReps : formatKg;
  return (
    <StatusPill
      tone={change > 0 ? 'good' : 'neutral'}
      label={getSignSymbol(change) + formatAmount(t, Math.abs(change))}
    />
  );
};

export default ChangePill;
