import type {Booking} from '@chalkspot/core/classes/records';
import {findActiveBooking} from '@chalkspot/core/classes/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import QueryView from '../../components/query/QueryView';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {useServerNow} from '../../contexts/useServerNow';
import {useUpcomingBookings} from '../../queries/classes/bookings';
import {useClass} from '../../queries/classes/schedule';
import type {ScreenProps} from '../../routes';
import BookingControls from './BookingControls';
import BookingOffer from './BookingOffer';
import BookingPill from './BookingPill';
import CancelSheet from './CancelSheet';
import ClassCapacity from './ClassCapacity';
import ClassFacts from './ClassFacts';
import ClassName, {getHeaderName} from './ClassName';
import TagRow from './TagRow';

const ClassDetail = ({
  route,
}: ScreenProps<'ClassDetail'>): React.JSX.Element => {
  const {t} = useTranslation();
  const now = useServerNow();
  const query = useClass(route.params.id);
  const {bookings} = useUpcomingBookings(now);
  const booking = query.data && findActiveBooking(query.data, bookings);
  const [bookingToCancel, setBookingToCancel] = useState<Booking>();
  return (
    <Screen title={getHeaderName(query.data?.name) ?? t('classes.classTitle')}>
      <QueryView query={query}>
        {session => (
          <>
            <Card>
              <ClassName name={session.name} />
              <ClassFacts session={session} />
              {!session.cancelled && <ClassCapacity session={session} />}
              {booking && (
                <TagRow>
                  <BookingPill booking={booking} now={now} />
                </TagRow>
              )}
            </Card>
            {session.description !== '' && (
              <Card>
                <Text>{session.description}</Text>
              </Card>
            )}
            {booking ? (
              <BookingControls
                booking={booking}
                now={now}
                onCancel={setBookingToCancel}
              />
            ) : (
              <BookingOffer session={session} bookings={bookings} now={now} />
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
    </Screen>
  );
};

export default ClassDetail;
