import type {Booking} from '@chalkspot/core/classes/records';
import {findOverlappingBooking} from '@chalkspot/core/classes/rules';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {useClassText} from './useClassText';

interface Props {
  booking: Booking;
  /** The member's upcoming bookings. */
  bookings: Booking[];
}

/** What has happened to an upcoming booking that the member might not expect. */
const BookingNotices = ({booking, bookings}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const text = useClassText();
  const {session, cancelReason, promotedAt, movedFrom} = booking;
  if (cancelReason && cancelReason !== 'member') {
    return (
      <Notice
        isCompact
        tone="bad"
        icon="calendar-remove-outline"
        message={t(`classes.notices.${cancelReason}`)}
      />
    );
  }
  const overlap = findOverlappingBooking(session, bookings);
  return (
    <>
      {promotedAt !== null && (
        <Notice isCompact tone="good" message={t('classes.notices.promoted')} />
      )}
      {movedFrom !== null && (
        <Notice
          isCompact
          tone="warning"
          icon="calendar-arrow-right"
          message={
            movedFrom === session.startsAt
              ? t('classes.notices.movedBranch', {
                  branch: text.getBranchName(session),
                })
              : t('classes.notices.movedTime', {
                  time: text.formatTime(
                    movedFrom,
                    DATE_PATTERNS.weekdayDateTime,
                  ),
                })
          }
        />
      )}
      {overlap && (
        <Notice
          isCompact
          tone="warning"
          message={text.describeOverlap(overlap)}
        />
      )}
    </>
  );
};

export default BookingNotices;
