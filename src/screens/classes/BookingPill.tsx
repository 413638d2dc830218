import type {Booking, BookingOutcome} from '@chalkspot/core/classes/records';
import {isUpcomingBooking} from '@chalkspot/core/classes/rules';
import {useTranslation} from 'react-i18next';
import StatusPill from '../../components/StatusPill';
import type {Tone} from '../../theme';

const OUTCOME_TONES: Record<BookingOutcome, Tone> = {
  attended: 'good',
  noShow: 'bad',
  notRecorded: 'neutral',
  cancelled: 'neutral',
  lateCancel: 'warning',
  gymCancelled: 'neutral',
  noSpot: 'info',
};

interface Props {
  booking: Booking;
  now: Date;
}

/** Draws two pills for a waitlisted booking, so it belongs in a `TagRow`. */
const BookingPill = ({booking, now}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {status, outcome, waitlistPos} = booking;
  const isUpcoming = isUpcomingBooking(booking, now);
  if (isUpcoming && status === 'booked') {
    return <StatusPill tone="good" label={t('classes.status.booked')} />;
  }
  if (isUpcoming && waitlistPos !== null) {
    return (
      <>
        <StatusPill tone="info" label={t('classes.status.waitlisted')} />
        <StatusPill
          tone="info"
          label={t('classes.status.position', {position: waitlistPos})}
        />
      </>
    );
  }
  return (
    <StatusPill
      tone={OUTCOME_TONES[outcome]}
      label={t(`classes.outcomes.${outcome}`)}
    />
  );
};

export default BookingPill;
