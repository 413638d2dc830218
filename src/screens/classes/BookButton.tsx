import type {Booking, ClassSession} from '@chalkspot/core/classes/records';
import {
  countSpotsLeft,
  findOverlappingBooking,
} from '@chalkspot/core/classes/rules';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {type ToastContent, useToast} from '../../contexts/ToastContext';
import {useBookClass} from '../../queries/classes/bookings';
import {useClassText} from './useClassText';

interface Props {
  session: ClassSession;
  /** The member's upcoming bookings, for the overlap warning. */
  bookings: Booking[];
  now: Date;
  isCompact?: boolean;
  onBooked?(): void;
}

/** Books or joins the waitlist in one tap, and says which of the two happened. */
const BookButton = ({
  session,
  bookings,
  now,
  isCompact,
  onBooked,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {describeCancelTerms} = useClassText();
  const {mutateAsync} = useBookClass();
  const hasSpot = countSpotsLeft(session) > 0;
  const {id, name} = session;

  const describeResult = (booking: Booking): ToastContent => {
    const position = booking.waitlistPos;
    if (position === null) {
      const terms = describeCancelTerms(booking, now);
      return {tone: 'good', message: t('classes.toasts.booked', {name, terms})};
    }
    return hasSpot
      ? {tone: 'warning', message: t('classes.toasts.lostLastSpot', {position})}
      : {
          tone: 'info',
          message: t('classes.toasts.waitlisted', {name, position}),
        };
  };

  const bookClass = async (): Promise<void> => {
    const result = describeResult(await mutateAsync({params: {id}}));
    const overlap = findOverlappingBooking(session, bookings);
    showToast(
      overlap
        ? {
            tone: 'warning',
            message: t('classes.toasts.withOverlap', {
              message: result.message,
              name: overlap.session.name,
            }),
          }
        : result,
    );
    onBooked?.();
  };

  return (
    <Button
      label={t(
        hasSpot ? 'classes.actions.book' : 'classes.actions.joinWaitlist',
      )}
      variant={hasSpot || !isCompact ? 'primary' : 'secondary'}
      isCompact={isCompact}
      needsConnection
      onPress={bookClass}
    />
  );
};

export default BookButton;
