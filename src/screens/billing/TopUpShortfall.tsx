import {formatMoney} from '@chalkspot/core/billing/money';
import type {Wallet} from '@chalkspot/core/billing/schemas';
import {clampTopUp} from '@chalkspot/core/billing/topUps';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Text from '../../components/Text';
import PendingTopUp from './PendingTopUp';
import TopUpSheet from './TopUpSheet';

interface Props {
  invoiceId: string;
  wallet: Wallet;
  shortfallMinor: number;
}

const TopUpShortfall = ({
  invoiceId,
  wallet: {balanceMinor, currency},
  shortfallMinor,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const topUpMinor = clampTopUp(shortfallMinor, currency);
  return (
    <>
      <PendingTopUp />
      <Text variant="caption" isCentered>
        {t('billing.payment.shortfall', {
          balance: formatMoney(balanceMinor, currency),
          shortfall: formatMoney(shortfallMinor, currency),
        })}
      </Text>
      <Button
        needsConnection
        icon="wallet-plus-outline"
        label={t('billing.payment.topUpShortfall', {
          amount: formatMoney(topUpMinor, currency),
        })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TopUpSheet
          initialAmountMinor={topUpMinor}
          returnToInvoiceId={invoiceId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default TopUpShortfall;
