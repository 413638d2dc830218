import type {ActivityDay} from '@chalkspot/core/activity/days';
import {formatCalendarDate} from '@chalkspot/core/time';
import {daysInWeek} from 'date-fns/constants';
import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import BarChart from '../../components/charts/BarChart';
import Text from '../../components/Text';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {joinDetails} from '../../i18n/format';
import {formatActiveTime, formatCalories, formatSteps} from './format';
import MonthGrid from './MonthGrid';
import {getStepShade} from './stepShade';

interface Props {
  /** Oldest first. More than a week also gets a calendar grid. */
  days: ActivityDay[];
  goal: number;
}

const describeDay = (t: TFunction, {date, totals}: ActivityDay): string => {
  const details = totals
    ? [
        formatSteps(t, totals.steps),
        formatCalories(t, totals),
        formatActiveTime(t, totals),
      ]
    : [t('activity.noData')];
  return joinDetails(
    formatCalendarDate(date, DATE_PATTERNS.weekdayDate),
    ...details,
  );
};

const StepChart = ({days, goal}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const todayIndex = days.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(todayIndex);
  const selectedDay = days[selectedIndex];
  const selectedText = selectedDay ? describeDay(t, selectedDay) : '';
  const isWeek = days.length <= daysInWeek;
  const goalDayCount = days.filter(
    ({totals}) => totals && totals.steps >= goal,
  ).length;

  const getBarLabel = (date: string, index: number): string | undefined => {
    if (isWeek) {
      return formatCalendarDate(date, DATE_PATTERNS.weekday);
    }
    return (todayIndex - index) % daysInWeek === 0
      ? formatCalendarDate(date, DATE_PATTERNS.dayMonth)
      : undefined;
  };

  return (
    <>
      <BarChart
        label={t('activity.chart.label')}
        height={150}
        goal={goal}
        bars={days.map(({date, totals}, index) => ({
          value: totals?.steps ?? 0,
          color: getStepShade(totals?.steps, goal),
          label: getBarLabel(date, index),
        }))}
        selectedIndex={selectedIndex}
        selectedText={selectedText}
        onSelect={setSelectedIndex}
      />
      <Text variant="label" isCentered>
        {selectedText}
      </Text>
      {!isWeek && (
        <MonthGrid
          days={days}
          goal={goal}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      )}
      <Text variant="caption" isCentered>
        {t('activity.chart.goalDays', {count: goalDayCount})}
      </Text>
    </>
  );
};

export default StepChart;
