import {formatMoney} from '@chalkspot/core/billing/money';
import type {Invoice} from '@chalkspot/core/billing/schemas';
import {formatCalendarDate} from '@chalkspot/core/time';
import {memo} from 'react';
import ListRow from '../../components/ListRow';
import {useAppNavigation} from '../../components/useAppNavigation';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {joinDetails} from '../../i18n/format';
import AmountColumn from './AmountColumn';
import InvoiceStatusPill from './InvoiceStatusPill';

const InvoiceRow = ({invoice}: {invoice: Invoice}): React.JSX.Element => {
  const navigation = useAppNavigation();
  const {id, number, description, amountMinor, currency} = invoice;
  const date = formatCalendarDate(invoice.date, DATE_PATTERNS.dayMonth);
  return (
    <ListRow
      isTinted
      title={description}
      subtitle={joinDetails(date, number)}
      trailing={
        <AmountColumn amount={formatMoney(amountMinor, currency)}>
          <InvoiceStatusPill invoice={invoice} />
        </AmountColumn>
      }
      onPress={() => navigation.navigate('Invoice', {id})}
    />
  );
};

export default memo(InvoiceRow);
