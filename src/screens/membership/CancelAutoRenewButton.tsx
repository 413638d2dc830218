import type {CalendarDate} from '@chalkspot/core/time';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import {useToast} from '../../contexts/ToastContext';
import {formatFullDate} from '../../i18n/format';
import {useCancelAutoRenew} from '../../queries/membership';

interface Props {
  endDate: CalendarDate;
  today: CalendarDate;
}

const CancelAutoRenewButton = ({endDate, today}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {mutateAsync} = useCancelAutoRenew();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('membership.autoRenew.cancel');

  const cancelAutoRenew = async (): Promise<void> => {
    await mutateAsync({});
    showToast({tone: 'good', message: t('membership.autoRenew.cancelled')});
  };

  return (
    <>
      <Button
        variant="secondary"
        label={label}
        needsConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('membership.autoRenew.confirmTitle')}
          message={t(
            endDate < today
              ? 'membership.autoRenew.confirmOverdueMessage'
              : 'membership.autoRenew.confirmMessage',
            {date: formatFullDate(endDate)},
          )}
          confirmButton={{
            label,
            variant: 'danger',
            needsConnection: true,
            onPress: cancelAutoRenew,
          }}
          dismissLabel={t('membership.autoRenew.keep')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default CancelAutoRenewButton;
