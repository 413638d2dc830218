import type {Invoice} from '@chalkspot/core/billing/schemas';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import QueryFallback from '../../components/query/QueryFallback';
import {useWallet} from '../../queries/billing/wallet';
import {useIsLapsed} from '../../queries/membership';
import PayFromWallet from './PayFromWallet';
import TopUpShortfall from './TopUpShortfall';
import {useTopUpOutcome} from './useTopUpOutcome';

/** The way to pay an unpaid invoice that is open to this member. */
const InvoicePayment = ({invoice}: {invoice: Invoice}): React.JSX.Element => {
  const {t} = useTranslation();
  const isLapsed = useIsLapsed();
  const walletQuery = useWallet();
  const wallet = walletQuery.data;
  useTopUpOutcome();
  if (!wallet) {
    return <QueryFallback query={walletQuery} />;
  }
  if (wallet.currency !== invoice.currency) {
    return (
      <Notice
        tone="info"
        message={t('billing.payment.otherCurrency', {
          currency: wallet.currency,
        })}
      />
    );
  }
  const shortfallMinor = invoice.amountMinor - wallet.balanceMinor;
  if (isLapsed || (shortfallMinor > 0 && !wallet.hasPaymentPage)) {
    return <Notice tone="info" message={t('billing.payment.contactGym')} />;
  }
  return shortfallMinor > 0 ? (
    <TopUpShortfall
      invoiceId={invoice.id}
      wallet={wallet}
      shortfallMinor={shortfallMinor}
    />
  ) : (
    <PayFromWallet invoice={invoice} balanceMinor={wallet.balanceMinor} />
  );
};

export default InvoicePayment;
