import type {Booking} from '@chalkspot/core/classes/records';
import {isActiveBooking} from '@chalkspot/core/classes/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import QueryList from '../../components/query/QueryList';
import type {SectionHeaderProps} from '../../components/SectionHeader';
import {useUpcomingBookings} from '../../queries/classes/bookings';
import {useGymClock} from '../../queries/gymClock';
import CancelSheet from './CancelSheet';
import UpcomingRow from './UpcomingRow';
import {useClassText} from './useClassText';

const UpcomingBookings = ({
  onFindClass,
}: {
  onFindClass(): void;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const {formatDay, formatCountdown} = useClassText();
  const {now, today} = useGymClock();
  const {query, bookings} = useUpcomingBookings(now);
  const [bookingToCancel, setBookingToCancel] = useState<Booking>();

  const getDaySection = ({session: {date}}: Booking): SectionHeaderProps => {
    const firstBooking = bookings.find(
      booking => booking.session.date === date && isActiveBooking(booking),
    );
    return {
      title: formatDay(date, today),
      detail: firstBooking && formatCountdown(firstBooking.session, now),
    };
  };

  return (
    <>
      <QueryList
        query={query}
        items={bookings}
        getKey={booking => booking.id}
        getSection={getDaySection}
        renderItem={booking => (
          <UpcomingRow
            booking={booking}
            bookings={bookings}
            now={now}
            onCancel={setBookingToCancel}
          />
        )}
        empty={{
          icon: 'calendar-check-outline',
          title: t('classes.upcoming.emptyTitle'),
          message: t('classes.upcoming.emptyHint'),
          action: {label: t('classes.actions.findClass'), onPress: onFindClass},
        }}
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

export default UpcomingBookings;
