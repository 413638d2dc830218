import type {Booking} from '@chalkspot/core/classes/records';
import {hasClassStarted, isActiveBooking} from '@chalkspot/core/classes/rules';
import type {CalendarDate} from '@chalkspot/core/time';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {EmptyStateProps} from '../../components/EmptyState';
import QueryList from '../../components/query/QueryList';
import {useIsLargeText} from '../../components/useIsLargeText';
import {useUpcomingBookings} from '../../queries/classes/bookings';
import {useSchedule, useScheduleFilter} from '../../queries/classes/schedule';
import {useGymClock} from '../../queries/gymClock';
import CancelSheet from './CancelSheet';
import DayStrip from './DayStrip';
import ScheduleFilters from './ScheduleFilters';
import ScheduleRow from './ScheduleRow';

interface Props {
  /** Today is shown when this is undefined or has passed. */
  selectedDate?: CalendarDate;
  onSelectDate(date: CalendarDate): void;
}

const Schedule = ({selectedDate, onSelectDate}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {now, today} = useGymClock();
  const date = selectedDate && selectedDate > today ? selectedDate : today;
  const [filter, setFilter] = useScheduleFilter();
  const {query, classes} = useSchedule(date, filter);
  const {bookings} = useUpcomingBookings(now);
  const [bookingToCancel, setBookingToCancel] = useState<Booking>();
  const isLargeText = useIsLargeText();

  // With large text, the filters scroll with the list to leave it more height.
  const filters = <ScheduleFilters filter={filter} onChange={setFilter} />;
  const empty: EmptyStateProps =
    filter.branchId || filter.category
      ? {
          icon: 'filter-outline',
          title: t('classes.schedule.noMatchTitle'),
          message: t('classes.schedule.noMatchHint'),
          action: {
            label: t('classes.actions.clearFilters'),
            onPress: () => setFilter({branchId: null, category: null}),
          },
        }
      : {
          icon: 'calendar-blank-outline',
          title: t('classes.schedule.emptyTitle'),
          message: t('classes.schedule.emptyHint'),
        };

  return (
    <>
      <DayStrip
        today={today}
        selectedDate={date}
        bookedDates={bookings
          .filter(isActiveBooking)
          .map(({session}) => session.date)}
        onSelect={onSelectDate}
      />
      {!isLargeText && filters}
      <QueryList
        key={date}
        query={query}
        header={isLargeText && filters}
        items={[
          ...classes.filter(session => !hasClassStarted(session, now)),
          ...classes.filter(session => hasClassStarted(session, now)),
        ]}
        getKey={session => session.id}
        getSection={session =>
          hasClassStarted(session, now)
            ? {title: t('classes.schedule.earlierToday')}
            : undefined
        }
        renderItem={session => (
          <ScheduleRow
            session={session}
            bookings={bookings}
            now={now}
            onCancel={setBookingToCancel}
          />
        )}
        empty={empty}
      />
      {bookingToCancel && (
        <CancelSheet
          booking={bookingToCancel}
          onClose={() => setBookingToCancel(undefined)}
        />
      )}
    </>
  );
};

export default Schedule;
