import {addCalendarDays, getLocalDate} from '@chalkspot/core/time';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';
import HorizontalScroll from '../../../components/HorizontalScroll';
import QueryFallback from '../../../components/query/QueryFallback';
import {useProgressPoints} from '../../../queries/workouts';
import ProgressChart from './ProgressChart';

const RANGES = ['month', 'quarter', 'year', 'all'] as const;
const RANGE_DAY_COUNTS = {month: 31, quarter: 92, year: 366};

type Range = (typeof RANGES)[number];

const ProgressCard = ({
  exerciseId,
}: {
  exerciseId: string;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const {query, points} = useProgressPoints(exerciseId);
  const [chosenRange, setChosenRange] = useState<Range>();
  const today = getLocalDate(new Date());
  const listRangePoints = (range: Range): typeof points => {
    if (range === 'all') {
      return points;
    }
    const firstDate = addCalendarDays(today, -RANGE_DAY_COUNTS[range]);
    return points.filter(({date}) => date >= firstDate);
  };
  const range =
    chosenRange ??
    (points.length > 0 && listRangePoints('quarter').length === 0
      ? 'all'
      : 'quarter');
  return (
    <>
      <HorizontalScroll>
        <ChipGroup
          label={t('workouts.progress.rangeLabel')}
          options={RANGES.map(value => ({
            value,
            label: t(`workouts.progress.ranges.${value}`),
          }))}
          value={range}
          onChange={setChosenRange}
        />
      </HorizontalScroll>
      <Card>
        {query.data || (query.error && points.length > 0) ? (
          <ProgressChart points={listRangePoints(range)} />
        ) : (
          <QueryFallback query={query} />
        )}
      </Card>
    </>
  );
};

export default memo(ProgressCard);
