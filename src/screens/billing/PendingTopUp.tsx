import {formatMoney} from '@chalkspot/core/billing/money';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import {useAbandonTopUp, useWallet} from '../../queries/billing/wallet';
import {useIsLapsed} from '../../queries/membership';
import {colors} from '../../theme';

const PendingTopUp = (): React.JSX.Element | null => {
  const {t} = useTranslation();
  const wallet = useWallet().data;
  const isLapsed = useIsLapsed();
  const abandonTopUp = useAbandonTopUp();
  if (wallet?.latestTopUp?.status !== 'pending') {
    return null;
  }
  const {amountMinor, paymentRef} = wallet.latestTopUp;
  return (
    <ListRow
      leading={<ActivityIndicator aria-hidden color={colors.primary} />}
      title={t('billing.topUp.confirming')}
      subtitle={t('billing.topUp.confirmingHint', {
        amount: formatMoney(amountMinor, wallet.currency),
      })}
      action={
        !isLapsed && (
          <Button
            isCompact
            needsConnection
            variant="text"
            label={t('billing.topUp.abandon')}
            onPress={() => abandonTopUp.mutateAsync({params: {paymentRef}})}
          />
        )
      }
    />
  );
};

export default PendingTopUp;
