import {formatPeriod} from '@chalkspot/core/billing/invoices';
import type {Invoice} from '@chalkspot/core/billing/schemas';
import {type CalendarDate} from '@chalkspot/core/time';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import {formatFullDate} from '../../i18n/format';
import {useGym} from '../../queries/gyms';

const formatOptionalDate = (date: CalendarDate | null): string | null =>
  date && formatFullDate(date);

/** The dates, payment and seller, as far as the back office gave them. */
const InvoiceFacts = ({invoice}: {invoice: Invoice}): React.JSX.Element => {
  const {t} = useTranslation();
  const gym = useGym();
  const {period, paidFromWallet, paymentMethod} = invoice;
  const facts = [
    ['issued', formatOptionalDate(invoice.date)],
    [
      'dueDate',
      invoice.status === 'paid' ? null : formatOptionalDate(invoice.dueDate),
    ],
    ['period', period && formatPeriod(period.startDate, period.endDate)],
    ['paidOn', formatOptionalDate(invoice.paidOn)],
    [
      'paymentMethod',
      paidFromWallet ? t('billing.invoice.wallet') : paymentMethod,
    ],
    ['seller', gym.sellerName ?? gym.name],
    ['sellerTaxId', gym.sellerTaxId],
  ] as const;
  return (
    <Card>
      {facts.map(
        ([name, value]) =>
          value !== null && (
            <DetailRow
              key={name}
              label={t(`billing.invoice.${name}`)}
              value={value}
            />
          ),
      )}
    </Card>
  );
};

export default InvoiceFacts;
