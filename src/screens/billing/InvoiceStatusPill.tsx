import {
  getInvoiceState,
  type InvoiceState,
} from '@chalkspot/core/billing/invoices';
import type {Invoice} from '@chalkspot/core/billing/schemas';
import {useTranslation} from 'react-i18next';
import StatusPill from '../../components/StatusPill';
import type {Tone} from '../../theme';

const TONE_BY_STATE: Record<InvoiceState, Tone> = {
  paid: 'good',
  due: 'warning',
  failed: 'bad',
  refunded: 'info',
  partlyRefunded: 'info',
};

const InvoiceStatusPill = ({
  invoice,
}: {
  invoice: Invoice;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const state = getInvoiceState(invoice);
  return (
    <StatusPill
      tone={TONE_BY_STATE[state]}
      label={t(`billing.states.${state}`)}
    />
  );
};

export default InvoiceStatusPill;
