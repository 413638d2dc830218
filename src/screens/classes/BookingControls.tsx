import type {Booking} from '@chalkspot/core/classes/records';
import {canCancelBooking} from '@chalkspot/core/classes/rules';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Text from '../../components/Text';
import {
  useShareCalendarEvent,
  useUpcomingBookings,
} from '../../queries/classes/bookings';
import BookingNotices from './BookingNotices';
import CancelButton from './CancelButton';
import {useClassText} from './useClassText';

interface Props {
  booking: Booking;
  now: Date;
  onCancel(booking: Booking): void;
}

/** The notices and actions of an upcoming booking on a detail screen. */
const BookingControls = ({
  booking,
  now,
  onCancel,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {describeCancelTerms} = useClassText();
  const {bookings} = useUpcomingBookings(now);
  const shareCalendarEvent = useShareCalendarEvent();
  return (
    <>
      <BookingNotices booking={booking} bookings={bookings} />
      {canCancelBooking(booking, now) && (
        <>
          <CancelButton booking={booking} now={now} onPress={onCancel} />
          <Text variant="caption" isCentered>
            {describeCancelTerms(booking, now)}
          </Text>
          <Button
            isCompact
            variant="text"
            icon="calendar-plus"
            label={t('classes.actions.addToCalendar')}
            needsConnection
            onPress={() => shareCalendarEvent(booking)}
          />
        </>
      )}
    </>
  );
};

export default BookingControls;
