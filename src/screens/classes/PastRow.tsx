import type {Booking, ClassSession} from '@chalkspot/core/classes/records';
import {canReviewBooking} from '@chalkspot/core/classes/rules';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import DateTile from '../../components/DateTile';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import {useAppNavigation} from '../../components/useAppNavigation';
import {joinDetails} from '../../i18n/format';
import RatingBadge from '../reviews/RatingBadge';
import ReviewButton from '../reviews/ReviewButton';
import BookingPill from './BookingPill';
import TagRow from './TagRow';
import {useClassText} from './useClassText';

interface Props {
  booking: Booking;
  now: Date;
  onBookAgain(session: ClassSession): void;
}

const PastRow = ({booking, now, onBookAgain}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatTime, getBranchName} = useClassText();
  const {id, session, rating} = booking;
  return (
    <ListRow
      isTinted
      title={joinDetails(session.name, formatTime(session.startsAt))}
      leading={<DateTile date={session.date} isOnTintedRow />}
      onPress={() => navigation.navigate('BookingDetail', {id})}
      action={
        canReviewBooking(booking) ? (
          <ReviewButton isCompact session={session} />
        ) : (
          <Button
            isCompact
            variant="secondary"
            label={t('classes.actions.bookAgain')}
            needsConnection
            onPress={() => onBookAgain(session)}
          />
        )
      }>
      <TagRow>
        <BookingPill booking={booking} now={now} />
        {rating === null ? (
          <Text variant="caption">{getBranchName(session)}</Text>
        ) : (
          <RatingBadge rating={rating} />
        )}
      </TagRow>
    </ListRow>
  );
};

export default PastRow;
