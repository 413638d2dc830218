import {
  type Booking,
  type CancelTerms,
  cancelTermsSchema,
} from '@chalkspot/core/classes/records';
import {
  CHANGED_TERMS_CODES,
  getCancelTerms,
  getFreeCancelDeadline,
} from '@chalkspot/core/classes/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/errors';
import ConfirmSheet from '../../components/ConfirmSheet';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import {useToast} from '../../contexts/ToastContext';
import {useServerNow} from '../../contexts/useServerNow';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {joinDetails} from '../../i18n/format';
import {
  useCancelBooking,
  useUpcomingBookings,
} from '../../queries/classes/bookings';
import {useClassText} from './useClassText';

const TermsNotice = ({
  booking,
  terms,
}: {
  booking: Booking;
  terms: CancelTerms;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const {formatTime, describeFreeCancel} = useClassText();
  const now = useServerNow();
  switch (terms) {
    case 'waitlist':
      return <Notice tone="info" message={t('classes.leaveSheet.terms')} />;
    case 'free':
      return <Notice tone="good" message={describeFreeCancel(booking, now)} />;
    case 'late':
      return (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={t('classes.cancelSheet.late', {
            time: formatTime(
              getFreeCancelDeadline(booking) ?? booking.session.startsAt,
            ),
          })}
        />
      );
  }
};

interface Props {
  booking: Booking;
  onClose(): void;
}

/**
 * `terms` is fixed when the sheet opens and is sent with the request. If the server
 * answers that other terms apply, the sheet shows those and asks again.
 */
const CancelSheet = ({
  booking: openedBooking,
  onClose,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {formatTime} = useClassText();
  const {showToast, showErrorToast} = useToast();
  const now = useServerNow();
  const booking =
    useUpcomingBookings(now).bookings.find(({id}) => id === openedBooking.id) ??
    openedBooking;
  const [terms, setTerms] = useState(getCancelTerms(openedBooking, now));
  const [refusedTerms, setRefusedTerms] = useState<CancelTerms>();

  const {mutateAsync} = useCancelBooking(error => {
    const currentTerms = cancelTermsSchema.options.find(option =>
      hasErrorCode(error, CHANGED_TERMS_CODES[option]),
    );
    if (currentTerms) {
      setRefusedTerms(terms);
      setTerms(currentTerms);
    } else {
      showErrorToast(error);
    }
  });

  const {id, name, startsAt, waitlistCount} = booking.session;
  const cancelBooking = async (): Promise<void> => {
    await mutateAsync({params: {id}, query: {expect: terms}});
    showToast({tone: 'info', message: t(`classes.toasts.cancelled.${terms}`)});
    onClose();
  };

  const wording = terms === 'waitlist' ? 'leaveSheet' : 'cancelSheet';
  return (
    <ConfirmSheet
      title={t(`classes.${wording}.title`)}
      message={
        terms !== 'waitlist' && waitlistCount > 0
          ? t('classes.cancelSheet.spotGoesToWaitlist')
          : undefined
      }
      confirmButton={{
        label: t(`classes.${wording}.confirm`),
        variant: 'danger',
        needsConnection: true,
        onPress: cancelBooking,
      }}
      dismissLabel={t(`classes.${wording}.dismiss`)}
      onClose={onClose}>
      <Text isCentered>
        {joinDetails(name, formatTime(startsAt, DATE_PATTERNS.weekdayDateTime))}
      </Text>
      {refusedTerms && (
        <Notice
          tone="info"
          message={t(
            refusedTerms === 'waitlist'
              ? 'classes.cancelSheet.promoted'
              : 'classes.cancelSheet.changed',
          )}
        />
      )}
      <TermsNotice booking={booking} terms={terms} />
    </ConfirmSheet>
  );
};

export default CancelSheet;
