import type {
  ClassSession,
  ScheduledClass,
} from '@chalkspot/core/classes/records';
import {findActiveBooking} from '@chalkspot/core/classes/rules';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import QueryFallback from '../../components/query/QueryFallback';
import Sheet from '../../components/Sheet';
import {useServerNow} from '../../contexts/useServerNow';
import {useUpcomingBookings} from '../../queries/classes/bookings';
import {useNextOccurrence} from '../../queries/classes/schedule';
import BookingOffer from './BookingOffer';
import ClassCapacity from './ClassCapacity';
import ClassFacts from './ClassFacts';

interface Props<Session> {
  session: Session;
  onClose(): void;
}

const NextOccurrence = ({
  session,
  onClose,
}: Props<ScheduledClass>): React.JSX.Element => {
  const {t} = useTranslation();
  const now = useServerNow();
  const {bookings} = useUpcomingBookings(now);
  const booking = findActiveBooking(session, bookings);
  return (
    <>
      <ClassFacts session={session} />
      <ClassCapacity session={session} />
      {booking ? (
        <Notice
          tone="good"
          message={t(
            booking.status === 'waitlisted'
              ? 'classes.bookAgain.waitlisted'
              : 'classes.bookAgain.booked',
          )}
        />
      ) : (
        <BookingOffer
          session={session}
          bookings={bookings}
          now={now}
          onBooked={onClose}
        />
      )}
    </>
  );
};

/** Offers the next time that the class `session` runs. */
const BookAgainSheet = ({
  session: {id, name},
  onClose,
}: Props<ClassSession>): React.JSX.Element => {
  const {t} = useTranslation();
  const query = useNextOccurrence(id);
  const nextSession = query.data?.session;
  return (
    <Sheet title={t('classes.bookAgain.title', {name})} onClose={onClose}>
      {nextSession === undefined && <QueryFallback query={query} />}
      {nextSession === null && (
        <Notice tone="neutral" message={t('classes.bookAgain.none')} />
      )}
      {nextSession && (
        <NextOccurrence session={nextSession} onClose={onClose} />
      )}
    </Sheet>
  );
};

export default BookAgainSheet;
