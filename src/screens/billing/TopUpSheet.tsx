import {
  convertToMinor,
  formatDecimal,
  formatMoney,
  formatWholeUnits,
} from '@chalkspot/core/billing/money';
import {
  createTopUpFormSchema,
  MAX_TOP_UP_UNITS,
  MIN_TOP_UP_UNITS,
} from '@chalkspot/core/billing/topUps';
import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import {useToast} from '../../contexts/ToastContext';
import {useBillingService} from '../../queries/billing/wallet';
import {useGym} from '../../queries/gyms';
import {spacing, textVariants} from '../../theme';

const PRESET_UNITS = [10, 20, 50, 100];
const DEFAULT_UNITS = 20;
const MAX_AMOUNT_LENGTH = 20;

const getCurrencySymbol = (currency: string): string =>
  formatWholeUnits(0, currency).replace('0', '').trim();

interface Props {
  initialAmountMinor?: number;
  returnToInvoiceId?: string;
  onClose(): void;
}

const TopUpSheet = ({
  initialAmountMinor,
  returnToInvoiceId,
  onClose,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {currency} = useGym();
  const {showErrorToast} = useToast();
  const billingService = useBillingService();
  const schema = useMemo(() => createTopUpFormSchema(currency), [currency]);
  const {control, handleSubmit, setValue} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      amount: formatDecimal(
        initialAmountMinor ?? convertToMinor(DEFAULT_UNITS, currency),
        currency,
      ),
    },
  });
  const typedAmountMinor = schema.safeParse(useWatch({control})).data
    ?.amountMinor;

  const submitTopUp = handleSubmit(async ({amountMinor}) => {
    const topUp = await billingService
      .startTopUp(amountMinor, returnToInvoiceId)
      .catch(showErrorToast);
    if (topUp?.result === 'awaitingConfirmation') {
      onClose();
    }
  });

  return (
    <Sheet title={t('billing.topUp.title')} onClose={onClose}>
      <ChipGroup
        isStretched
        label={t('billing.topUp.presets')}
        options={PRESET_UNITS.map(units => ({
          value: convertToMinor(units, currency),
          label: formatWholeUnits(units, currency),
        }))}
        value={typedAmountMinor ?? 0}
        onChange={amountMinor =>
          setValue('amount', formatDecimal(amountMinor, currency), {
            shouldValidate: true,
          })
        }
      />
      <TextField
        control={control}
        name="amount"
        label={t('billing.topUp.amount')}
        hint={t('billing.topUp.hint', {
          min: formatWholeUnits(MIN_TOP_UP_UNITS, currency),
          max: formatWholeUnits(MAX_TOP_UP_UNITS, currency),
        })}
        inputMode="decimal"
        maxLength={MAX_AMOUNT_LENGTH}
        selectTextOnFocus
        leading={
          <Text variant="title" style={styles.currency}>
            {getCurrencySymbol(currency)}
          </Text>
        }
        style={styles.amount}
      />
      <Button
        needsConnection
        label={
          typedAmountMinor
            ? t('billing.payAmount', {
                amount: formatMoney(typedAmountMinor, currency),
              })
            : t('billing.topUp.pay')
        }
        onPress={submitTopUp}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  currency: {paddingLeft: spacing.lg},
  amount: {...textVariants.title, paddingHorizontal: spacing.xs},
});

export default TopUpSheet;
