import type {Booking, ClassSession} from '@chalkspot/core/classes/records';
import {
  canReviewBooking,
  isActiveBooking,
  isUpcomingBooking,
} from '@chalkspot/core/classes/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import QueryView from '../../components/query/QueryView';
import Screen from '../../components/Screen';
import {useServerNow} from '../../contexts/useServerNow';
import {useBooking} from '../../queries/classes/bookings';
import type {ScreenProps} from '../../routes';
import RatingBadge from '../reviews/RatingBadge';
import ReviewButton from '../reviews/ReviewButton';
import BookAgainSheet from './BookAgainSheet';
import BookingControls from './BookingControls';
import BookingHistory from './BookingHistory';
import BookingPill from './BookingPill';
import CancelSheet from './CancelSheet';
import ClassFacts from './ClassFacts';
import ClassName, {getHeaderName} from './ClassName';
import TagRow from './TagRow';

const BookingDetail = ({
  route,
}: ScreenProps<'BookingDetail'>): React.JSX.Element => {
  const {t} = useTranslation();
  const now = useServerNow();
  const query = useBooking(route.params.id);
  const [bookingToCancel, setBookingToCancel] = useState<Booking>();
  const [classToRepeat, setClassToRepeat] = useState<ClassSession>();
  const isUpcoming =
    query.data !== undefined && isUpcomingBooking(query.data, now);
  return (
    <Screen
      title={
        getHeaderName(query.data?.session.name) ?? t('classes.bookingTitle')
      }>
      <QueryView query={query}>
        {booking => (
          <>
            <Card>
              <ClassName name={booking.session.name} />
              <ClassFacts session={booking.session} />
              <TagRow>
                <BookingPill booking={booking} now={now} />
                {booking.rating !== null && (
                  <RatingBadge rating={booking.rating} />
                )}
              </TagRow>
            </Card>
            {isUpcoming && (
              <BookingControls
                booking={booking}
                now={now}
                onCancel={setBookingToCancel}
              />
            )}
            {canReviewBooking(booking) && (
              <ReviewButton session={booking.session} />
            )}
            {!(isUpcoming && isActiveBooking(booking)) && (
              <Button
                variant="secondary"
                label={t('classes.actions.bookAgain')}
                needsConnection
                onPress={() => setClassToRepeat(booking.session)}
              />
            )}
            {booking.events.length > 0 && (
              <BookingHistory events={booking.events} />
            )}
          </>
        )}
      </QueryView>
      {bookingToCancel && (
        <CancelSheet
          booking={bookingToCancel}
          onClose={() => setBookingToCancel(undefined)}
        />
      )}
      {classToRepeat && (
        <BookAgainSheet
          session={classToRepeat}
          onClose={() => setClassToRepeat(undefined)}
        />
      )}
    </Screen>
  );
};

export default BookingDetail;
