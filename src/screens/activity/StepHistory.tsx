import {ACTIVITY_DAY_COUNT} from '@chalkspot/core/activity/contract';
import {
  getAverageSteps,
  listRecentDays,
  type TotalsByDate,
} from '@chalkspot/core/activity/days';
import type {CalendarDate} from '@chalkspot/core/time';
import {daysInWeek} from 'date-fns/constants';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import {colors} from '../../theme';
import {formatCount} from './format';
import StepChart from './StepChart';

const DAY_COUNTS = [daysInWeek, ACTIVITY_DAY_COUNT];

interface Props {
  totalsByDate: TotalsByDate;
  today: CalendarDate;
  goal: number;
}

const StepHistory = ({totalsByDate, today, goal}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const [dayCount, setDayCount] = useState(daysInWeek);
  const days = listRecentDays(totalsByDate, today, dayCount);
  const averageSteps = getAverageSteps(days);
  return (
    <>
      <ChipGroup
        label={t('activity.chart.period')}
        options={DAY_COUNTS.map(count => ({
          value: count,
          label: t('activity.chart.dayCount', {count}),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      {averageSteps === undefined ? (
        <Card>
          <SectionHeader title={t('activity.chart.title')} />
          <Text color={colors.textMuted}>{t('activity.chart.empty')}</Text>
        </Card>
      ) : (
        <Card>
          <SectionHeader
            title={t('activity.chart.title')}
            detail={t('activity.chart.average', {
              steps: formatCount(averageSteps),
            })}
          />
          <StepChart key={dayCount} days={days} goal={goal} />
        </Card>
      )}
    </>
  );
};

export default memo(StepHistory);
