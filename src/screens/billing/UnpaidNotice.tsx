import {formatTotals} from '@chalkspot/core/billing/money';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useBillingSummary} from '../../queries/billing/invoices';

/** Opens the unpaid invoice, or calls `onShowUnpaid` when there are several. */
const UnpaidNotice = ({
  onShowUnpaid,
}: {
  onShowUnpaid(): void;
}): React.JSX.Element | null => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const summary = useBillingSummary().data;
  if (!summary?.urgentInvoice) {
    return null;
  }
  const {urgentInvoice, unpaidTotals, failedCount, dueCount} = summary;
  const counts = [
    failedCount > 0 && t('billing.unpaid.failedCount', {count: failedCount}),
    dueCount > 0 && t('billing.unpaid.dueCount', {count: dueCount}),
  ];
  return (
    <Notice
      tone={failedCount > 0 ? 'bad' : 'warning'}
      message={t('billing.unpaid.summary', {
        amount: formatTotals(unpaidTotals),
        counts: counts.filter(Boolean).join(', '),
      })}
      onPress={
        failedCount + dueCount > 1
          ? onShowUnpaid
          : () => navigation.navigate('Invoice', {id: urgentInvoice.id})
      }
    />
  );
};

export default UnpaidNotice;
