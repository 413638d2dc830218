import {formatMoney} from '@chalkspot/core/billing/money';
import type {Invoice} from '@chalkspot/core/billing/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import {useToast} from '../../contexts/ToastContext';
import {usePayInvoice} from '../../queries/billing/invoices';

interface Props {
  invoice: Invoice;
  balanceMinor: number;
}

const PayFromWallet = ({
  invoice: {id, description, amountMinor, currency},
  balanceMinor,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const payInvoice = usePayInvoice();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmPayment = async (): Promise<void> => {
    await payInvoice.mutateAsync({
      params: {id},
      query: {expectedAmountMinor: amountMinor},
    });
    setIsConfirming(false);
    showToast({tone: 'good', message: t('billing.payment.paid')});
  };

  return (
    <>
      <Button
        needsConnection
        icon="wallet-outline"
        label={t('billing.payment.pay')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('billing.payment.confirmTitle')}
          confirmButton={{
            label: t('billing.payAmount', {
              amount: formatMoney(amountMinor, currency),
            }),
            needsConnection: true,
            onPress: confirmPayment,
          }}
          dismissLabel={t('billing.payment.notNow')}
          onClose={() => setIsConfirming(false)}>
          <DetailRow
            label={t('billing.wallet.balance')}
            value={formatMoney(balanceMinor, currency)}
          />
          <DetailRow
            label={description}
            value={formatMoney(-amountMinor, currency)}
          />
          <Divider />
          <DetailRow
            variant="heading"
            label={t('billing.payment.balanceAfter')}
            value={formatMoney(balanceMinor - amountMinor, currency)}
          />
        </ConfirmSheet>
      )}
    </>
  );
};

export default PayFromWallet;
