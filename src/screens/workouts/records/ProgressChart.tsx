import {
  addCalendarDays,
  countDaysBetween,
  formatCalendarDate,
} from '@chalkspot/core/time';
import type {ProgressPoint} from '@chalkspot/core/workouts/trends';
import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AxisLabel} from '../../../components/charts/ChartFrame';
import LineChart, {type LineSeries} from '../../../components/charts/LineChart';
import Text from '../../../components/Text';
import {DATE_PATTERNS} from '../../../i18n/datePatterns';
import {joinDetails} from '../../../i18n/format';
import {colors} from '../../../theme';
import ChartReading from '../ChartReading';
import {formatLift, formatRecordValue, formatWorkoutDate} from '../format';

const LABEL_POSITIONS = [0, 1 / 3, 2 / 3, 1];
/** A longer axis is labelled by month and year. */
const MAX_DAY_LABEL_SPAN_DAYS = 180;
const SHORT_MONTH_YEAR_PATTERN = 'MMM ’yy';

const listDateLabels = (firstDate: string, dayCount: number): AxisLabel[] => {
  const pattern =
    dayCount > MAX_DAY_LABEL_SPAN_DAYS
      ? SHORT_MONTH_YEAR_PATTERN
      : DATE_PATTERNS.dayMonth;
  const dayOffsets = new Set(
    LABEL_POSITIONS.map(position => Math.round(position * dayCount)),
  );
  return [...dayOffsets].map(x => ({
    x,
    text: formatCalendarDate(addCalendarDays(firstDate, x), pattern),
  }));
};

/** Charts kilograms, or reps when none of `points` has a weight. */
const listSeries = (
  t: TFunction,
  points: readonly ProgressPoint[],
): LineSeries[] => {
  if (points.every(point => point.topLift.weightKg === 0)) {
    return [
      {
        name: t('workouts.records.shortKinds.reps'),
        color: colors.primary,
        values: points.map(point => point.topLift.reps),
      },
    ];
  }
  return [
    {
      name: t('workouts.records.shortKinds.estimate'),
      color: colors.primary,
      values: points.map(point => point.estimateKg),
    },
    {
      name: t('workouts.progress.topSet'),
      color: colors.chartSecondSeries,
      isDashed: true,
      values: points.map(point => point.topLift.weightKg),
    },
  ].filter(line => line.values.some(value => value !== undefined));
};

const ProgressChart = ({
  points,
}: {
  points: ProgressPoint[];
}): React.JSX.Element => {
  const {t} = useTranslation();
  const [selectedDate, setSelectedDate] = useState<string>();
  const [firstPoint] = points;
  const selectedPoint =
    points.find(point => point.date === selectedDate) ?? points.at(-1);
  if (!firstPoint || !selectedPoint) {
    return (
      <Text color={colors.textMuted} isCentered>
        {t('workouts.progress.noPoints')}
      </Text>
    );
  }
  const xValues = points.map(point =>
    countDaysBetween(firstPoint.date, point.date),
  );
  const {date, estimateKg, topLift} = selectedPoint;
  const reading = joinDetails(
    estimateKg !== undefined && formatRecordValue(t, 'estimate', estimateKg),
    formatLift(t, topLift),
  );
  return (
    <>
      <ChartReading title={formatWorkoutDate(date)} value={reading} />
      <LineChart
        label={t('workouts.progress.chartLabel')}
        xValues={xValues}
        xLabels={listDateLabels(firstPoint.date, Math.max(...xValues))}
        series={listSeries(t, points)}
        selectedIndex={points.indexOf(selectedPoint)}
        selectedText={joinDetails(formatWorkoutDate(date), reading)}
        onSelect={index => setSelectedDate(points[index]?.date)}
      />
    </>
  );
};

export default ProgressChart;
