import type {InvoiceFilter} from '@chalkspot/core/billing/schemas';
import {useTranslation} from 'react-i18next';
import ChipGroup from '../../components/ChipGroup';
import HorizontalScroll from '../../components/HorizontalScroll';
import SelectChip from '../../components/SelectChip';
import {useBillingSummary} from '../../queries/billing/invoices';

const STATUSES = ['paid', 'due', 'failed'] as const;

interface Props {
  filter: InvoiceFilter;
  onChange(filter: InvoiceFilter): void;
}

const InvoiceFilters = ({filter, onChange}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const years = useBillingSummary().data?.years ?? [];
  // The unpaid notice selects `unpaid`, which has a chip only while it is selected.
  const statuses =
    filter.status === 'unpaid' ? [filter.status, ...STATUSES] : STATUSES;
  return (
    <HorizontalScroll>
      <SelectChip
        label={t('billing.list.year')}
        options={[
          {value: undefined, label: t('billing.list.allYears')},
          ...years.map(year => ({value: year, label: String(year)})),
        ]}
        value={filter.year}
        onChange={year => onChange({...filter, year})}
      />
      <ChipGroup
        label={t('billing.list.status')}
        options={[
          {value: undefined, label: t('common.all')},
          ...statuses.map(status => ({
            value: status,
            label: t(`billing.states.${status}`),
          })),
        ]}
        value={filter.status}
        onChange={status => onChange({...filter, status})}
      />
    </HorizontalScroll>
  );
};

export default InvoiceFilters;
