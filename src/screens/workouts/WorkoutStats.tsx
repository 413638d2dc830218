import {
  getDurationMinutes,
  type WorkoutOverview,
} from '@chalkspot/core/workouts/results';
import {useTranslation} from 'react-i18next';
import StatTiles from '../../components/StatTiles';
import {formatVolume, formatMinutes} from './format';

const WorkoutStats = ({
  overview,
}: {
  overview: WorkoutOverview;
}): React.JSX.Element => {
  const {t} = useTranslation();
  return (
    <StatTiles
      stats={[
        {
          label: t('workouts.stats.time'),
          value: formatMinutes(t, getDurationMinutes(overview)),
        },
        {
          label: t('workouts.stats.sets', {count: overview.setCount}),
          value: String(overview.setCount),
        },
        {
          label: t('workouts.stats.volume'),
          value: formatVolume(t, overview.volumeKg),
        },
      ]}
    />
  );
};

export default WorkoutStats;
