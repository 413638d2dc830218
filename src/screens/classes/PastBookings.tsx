import type {
  BookingOutcome,
  ClassSession,
} from '@chalkspot/core/classes/records';
import {RECENT_DAY_COUNT} from '@chalkspot/core/classes/rules';
import {formatCalendarDate} from '@chalkspot/core/time';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ChipGroup from '../../components/ChipGroup';
import HorizontalScroll from '../../components/HorizontalScroll';
import QueryList from '../../components/query/QueryList';
import SectionHeader from '../../components/SectionHeader';
import StatTiles from '../../components/StatTiles';
import {useServerNow} from '../../contexts/useServerNow';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {
  useBookingTotals,
  usePastBookings,
} from '../../queries/classes/bookings';
import BookAgainSheet from './BookAgainSheet';
import PastRow from './PastRow';

const TOTAL_NAMES = ['attended', 'noShow', 'lateCancel'] as const;

const FILTERS: BookingOutcome[] = [
  'attended',
  'noShow',
  'cancelled',
  'lateCancel',
  'gymCancelled',
  'notRecorded',
  'noSpot',
];

const PastBookings = (): React.JSX.Element => {
  const {t} = useTranslation();
  const now = useServerNow();
  const [filter, setFilter] = useState<BookingOutcome>();
  const {query, items} = usePastBookings(filter);
  const {data: totals, refetch: refetchTotals} = useBookingTotals();
  const [classToRepeat, setClassToRepeat] = useState<ClassSession>();

  const header = (
    <>
      <SectionHeader
        title={t('classes.past.recentPeriod', {dayCount: RECENT_DAY_COUNT})}
      />
      <StatTiles
        stats={TOTAL_NAMES.map(name => ({
          value: String(totals?.recent[name] ?? '–'),
          label: t(`classes.past.totals.${name}`, {
            count: totals?.recent[name] ?? 0,
          }),
        }))}
      />
      <HorizontalScroll>
        <ChipGroup
          label={t('classes.past.filter')}
          options={[
            {value: undefined, label: t('common.all')},
            ...FILTERS.map(value => ({
              value,
              label: t(`classes.outcomes.${value}`),
            })),
          ]}
          value={filter}
          onChange={setFilter}
        />
      </HorizontalScroll>
    </>
  );

  return (
    <>
      <QueryList
        query={{
          ...query,
          refetch: options =>
            Promise.all([query.refetch(options), refetchTotals(options)]),
        }}
        items={items}
        header={(filter !== undefined || items.length > 0) && header}
        getKey={booking => booking.id}
        getSection={({session: {date}}) => ({
          title: formatCalendarDate(date, DATE_PATTERNS.monthYear),
          detail:
            totals &&
            t('classes.past.attendedCount', {
              attendedCount:
                totals.attendedByMonth[formatCalendarDate(date, 'yyyy-MM')] ??
                0,
            }),
        })}
        renderItem={booking => (
          <PastRow booking={booking} now={now} onBookAgain={setClassToRepeat} />
        )}
        empty={{
          icon: 'history',
          title: t(
            filter ? 'classes.past.noMatchTitle' : 'classes.past.emptyTitle',
          ),
          message: t(
            filter ? 'classes.past.noMatchHint' : 'classes.past.emptyHint',
          ),
        }}
      />
      {classToRepeat && (
        <BookAgainSheet
          session={classToRepeat}
          onClose={() => setClassToRepeat(undefined)}
        />
      )}
    </>
  );
};

export default PastBookings;
