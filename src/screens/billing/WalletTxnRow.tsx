import {formatMoney} from '@chalkspot/core/billing/money';
import type {WalletTxn} from '@chalkspot/core/billing/schemas';
import {formatCalendarDate} from '@chalkspot/core/time';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ListRow';
import StatusPill from '../../components/StatusPill';
import Text from '../../components/Text';
import {useAppNavigation} from '../../components/useAppNavigation';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {formatLabelledGymTime} from '../../i18n/gymTime';
import {useGym} from '../../queries/gyms';
import {colors, toneColors} from '../../theme';
import AmountColumn from './AmountColumn';

const TONE_BY_UNCOUNTED_STATE = {
  pending: 'warning',
  declined: 'bad',
  abandoned: 'neutral',
} as const;

const TxnAmount = ({
  txn,
  currency,
}: {
  txn: WalletTxn;
  currency: string;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const amount = formatMoney(txn.amountMinor, currency);
  if (txn.balanceAfterMinor === null) {
    const state = txn.failureReason ?? 'pending';
    return (
      <AmountColumn amount={amount} color={colors.textMuted}>
        <StatusPill
          tone={TONE_BY_UNCOUNTED_STATE[state]}
          label={t(`billing.wallet.uncounted.${state}`)}
        />
      </AmountColumn>
    );
  }
  const isCredit = txn.amountMinor > 0;
  return (
    <AmountColumn
      amount={isCredit ? `+${amount}` : amount}
      color={isCredit ? toneColors.good.text : colors.text}>
      <Text variant="caption">
        {t('billing.wallet.balanceAfter', {
          amount: formatMoney(txn.balanceAfterMinor, currency),
        })}
      </Text>
    </AmountColumn>
  );
};

const WalletTxnRow = ({txn}: {txn: WalletTxn}): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {timezone, currency} = useGym();
  const {invoiceId, postedAt, postedOn} = txn;
  const date = formatCalendarDate(postedOn, DATE_PATTERNS.dayMonth);
  return (
    <ListRow
      isTinted
      title={t(`billing.wallet.entryTitles.${txn.kind}`, {
        description: txn.description ?? '',
      })}
      subtitle={`${date}, ${formatLabelledGymTime(t, postedAt, timezone)}`}
      trailing={<TxnAmount txn={txn} currency={currency} />}
      onPress={
        invoiceId
          ? () => navigation.navigate('Invoice', {id: invoiceId})
          : undefined
      }>
      {invoiceId !== null && (
        <Text variant="small" color={colors.primary}>
          {t('billing.wallet.viewInvoice')}
        </Text>
      )}
    </ListRow>
  );
};

export default memo(WalletTxnRow);
