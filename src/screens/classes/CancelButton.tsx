import type {Booking} from '@chalkspot/core/classes/records';
import {canCancelBooking} from '@chalkspot/core/classes/rules';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';

interface Props {
  booking: Booking;
  now: Date;
  isCompact?: boolean;
  /** The screen opens a `CancelSheet`, which cannot live in a recycled row. */
  onPress(booking: Booking): void;
}

const CancelButton = ({
  booking,
  now,
  isCompact,
  onPress,
}: Props): React.JSX.Element | null => {
  const {t} = useTranslation();
  if (!canCancelBooking(booking, now)) {
    return null;
  }
  const action = booking.status === 'waitlisted' ? 'leaveWaitlist' : 'cancel';
  return (
    <Button
      label={t(`classes.actions.${action}`)}
      variant="secondary"
      isCompact={isCompact}
      needsConnection
      onPress={() => onPress(booking)}
    />
  );
};

export default CancelButton;
