import {formatMoney} from '@chalkspot/core/billing/money';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import {useIsOffline} from '../../contexts/RuntimeContext';
import {useWallet} from '../../queries/billing/wallet';
import {useIsLapsed} from '../../queries/membership';
import {colors, radii, spacing} from '../../theme';

/** Returns why Top up is off, if it is. */
const useTopUpDisabledReason = (hasPaymentPage = true): string | undefined => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  if (useIsLapsed()) {
    return t('billing.wallet.readOnly');
  }
  if (!hasPaymentPage) {
    return t('billing.wallet.noPaymentPage');
  }
  return isOffline ? t('common.offline') : undefined;
};

const WalletCard = ({onTopUp}: {onTopUp(): void}): React.JSX.Element => {
  const {t} = useTranslation();
  const wallet = useWallet().data;
  const disabledReason = useTopUpDisabledReason(wallet?.hasPaymentPage);
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.balance}>
          <Text variant="caption" color={colors.onDarkCardMuted}>
            {t('billing.wallet.balance')}
          </Text>
          <Text variant="display" color={colors.onPrimary}>
            {wallet
              ? formatMoney(wallet.balanceMinor, wallet.currency)
              : t('billing.wallet.balanceUnknown')}
          </Text>
        </View>
        <Button
          isCompact
          variant="secondary"
          label={t('billing.topUp.title')}
          isDisabled={disabledReason !== undefined}
          onPress={onTopUp}
        />
      </View>
      {disabledReason !== undefined && (
        <Text variant="caption" color={colors.onDarkCardMuted}>
          {disabledReason}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.darkCard,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  balance: {flexShrink: 1},
});

export default WalletCard;
