import {
  isTaxIncludedInLines,
  listInvoiceLines,
} from '@chalkspot/core/billing/invoices';
import {formatMoney} from '@chalkspot/core/billing/money';
import type {Invoice} from '@chalkspot/core/billing/schemas';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import Text from '../../components/Text';
import {formatFullDate} from '../../i18n/format';

/** The lines, tax, total and refunds. */
const InvoiceAmounts = ({invoice}: {invoice: Invoice}): React.JSX.Element => {
  const {t} = useTranslation();
  const {currency, taxMinor, taxLabel} = invoice;
  const tax = taxMinor === null ? null : formatMoney(taxMinor, currency);
  const isTaxIncluded = isTaxIncludedInLines(invoice);
  return (
    <Card>
      {listInvoiceLines(invoice).map(({description, amountMinor}, index) => (
        <DetailRow
          key={index}
          label={description}
          value={formatMoney(amountMinor, currency)}
        />
      ))}
      {tax !== null && !isTaxIncluded && (
        <DetailRow
          label={taxLabel ?? t('billing.invoice.addedTax')}
          value={tax}
        />
      )}
      <Divider />
      <DetailRow
        variant="heading"
        label={t('billing.invoice.total')}
        value={formatMoney(invoice.amountMinor, currency)}
      />
      {tax !== null && isTaxIncluded && (
        <DetailRow
          variant="caption"
          label={
            taxLabel
              ? t('billing.invoice.includedNamedTax', {label: taxLabel})
              : t('billing.invoice.includedTax')
          }
          value={tax}
        />
      )}
      {invoice.refunds.map(({date, amountMinor, reason, toWallet}, index) => (
        <Fragment key={index}>
          <Divider />
          <DetailRow
            label={t(
              toWallet
                ? 'billing.invoice.walletRefund'
                : 'billing.invoice.refund',
              {
                date: formatFullDate(date),
              },
            )}
            value={formatMoney(-amountMinor, currency)}
          />
          {reason !== null && <Text variant="caption">{reason}</Text>}
        </Fragment>
      ))}
    </Card>
  );
};

export default InvoiceAmounts;
