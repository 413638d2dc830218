import {formatCalendarDate, getLocalDate} from '@chalkspot/core/time';
import {
  listWeekTotals,
  TREND_WEEK_COUNT,
  type WeekTotals,
} from '@chalkspot/core/workouts/trends';
import type {TrendWorkout} from '@chalkspot/core/workouts/workoutSchemas';
import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card';
import BarChart from '../../../components/charts/BarChart';
import ChipGroup from '../../../components/ChipGroup';
import {DATE_PATTERNS} from '../../../i18n/datePatterns';
import {joinDetails} from '../../../i18n/format';
import {colors} from '../../../theme';
import ChartReading from '../ChartReading';
import {formatVolume} from '../format';

const METRICS = ['workoutCount', 'volumeKg'] as const;
const CURRENT_WEEK_INDEX = TREND_WEEK_COUNT - 1;
const WEEKS_PER_LABEL = 3;

const formatWeekStart = ({weekStart}: WeekTotals): string =>
  formatCalendarDate(weekStart, DATE_PATTERNS.dayMonth);

const TrendsCard = ({
  workouts,
}: {
  workouts: TrendWorkout[];
}): React.JSX.Element | null => {
  const {t} = useTranslation();
  const [metric, setMetric] =
    useState<(typeof METRICS)[number]>('workoutCount');
  const [selectedIndex, setSelectedIndex] = useState(CURRENT_WEEK_INDEX);
  const today = getLocalDate(new Date());
  const weeks = useMemo(
    () => listWeekTotals(workouts, today),
    [workouts, today],
  );
  const selectedWeek = weeks[selectedIndex];
  if (!selectedWeek) {
    return null;
  }
  const title =
    selectedIndex === CURRENT_WEEK_INDEX
      ? t('workouts.trends.thisWeek')
      : t('workouts.trends.week', {date: formatWeekStart(selectedWeek)});
  const totals = joinDetails(
    t('workouts.workoutCount', {count: selectedWeek.workoutCount}),
    formatVolume(t, selectedWeek.volumeKg),
  );
  return (
    <Card>
      <ChartReading title={title} value={totals} />
      <BarChart
        label={t('workouts.trends.label')}
        height={120}
        bars={weeks.map((week, index) => ({
          value: week[metric],
          color: index === selectedIndex ? colors.primary : undefined,
          label:
            (CURRENT_WEEK_INDEX - index) % WEEKS_PER_LABEL === 0
              ? formatWeekStart(week)
              : undefined,
        }))}
        selectedIndex={selectedIndex}
        selectedText={joinDetails(title, totals)}
        onSelect={setSelectedIndex}
      />
      <ChipGroup
        isStretched
        label={t('workouts.trends.label')}
        options={METRICS.map(value => ({
          value,
          label: t(`workouts.trends.metrics.${value}`),
        }))}
        value={metric}
        onChange={setMetric}
      />
    </Card>
  );
};

export default memo(TrendsCard);
