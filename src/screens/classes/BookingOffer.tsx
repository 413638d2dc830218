import type {Booking, ScheduledClass} from '@chalkspot/core/classes/records';
import {findOverlappingBooking} from '@chalkspot/core/classes/rules';
import Notice from '../../components/Notice';
import BookButton from './BookButton';
import {useClassText} from './useClassText';

interface Props {
  session: ScheduledClass;
  /** The member's upcoming bookings. */
  bookings: Booking[];
  now: Date;
  onBooked?(): void;
}

/** The full-size button for a class that the member has not booked, or the reason that there is none. */
const BookingOffer = (props: Props): React.JSX.Element => {
  const {describeRefusal, describeOverlap} = useClassText();
  const refusal = describeRefusal(props.session, props.now);
  if (refusal) {
    return <Notice tone="neutral" icon="lock-outline" message={refusal} />;
  }
  const overlap = findOverlappingBooking(props.session, props.bookings);
  return (
    <>
      {overlap && <Notice tone="warning" message={describeOverlap(overlap)} />}
      <BookButton {...props} />
    </>
  );
};

export default BookingOffer;
