import {formatMoney} from '@chalkspot/core/billing/money';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useBillingSummary} from '../../queries/billing/invoices';

const FailedPaymentNotice = (): React.JSX.Element | null => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const summary = useBillingSummary().data;
  if (summary?.urgentInvoice?.status !== 'failed') {
    return null;
  }
  const {id, description, amountMinor, currency} = summary.urgentInvoice;
  return (
    <Notice
      tone="bad"
      message={t('billing.unpaid.failedPayments', {
        count: summary.failedCount,
        description,
        amount: formatMoney(amountMinor, currency),
      })}
      onPress={() =>
        summary.failedCount > 1
          ? navigation.navigate('Billing')
          : navigation.navigate('Invoice', {id})
      }
    />
  );
};

export default FailedPaymentNotice;
