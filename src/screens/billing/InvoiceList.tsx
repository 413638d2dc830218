import {formatTotals} from '@chalkspot/core/billing/money';
import type {Invoice, InvoiceFilter} from '@chalkspot/core/billing/schemas';
import {formatCalendarDate} from '@chalkspot/core/time';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {EmptyStateProps} from '../../components/EmptyState';
import QueryList from '../../components/query/QueryList';
import type {SectionHeaderProps} from '../../components/SectionHeader';
import Text from '../../components/Text';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {useInvoices} from '../../queries/billing/invoices';
import {useRefreshBalances} from '../../queries/billing/wallet';
import InvoiceFilters from './InvoiceFilters';
import InvoiceRow from './InvoiceRow';

interface Props {
  header: ReactNode;
  filter: InvoiceFilter;
  onChangeFilter(filter: InvoiceFilter): void;
}

const InvoiceList = ({
  header,
  filter,
  onChangeFilter,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {query, items, monthTotals, isIncomplete} = useInvoices({
    ...filter,
    search: filter.search || undefined,
  });
  const refreshBalances = useRefreshBalances();
  const isFiltered = Object.values(filter).some(Boolean);

  const getMonthSection = ({date}: Invoice): SectionHeaderProps => {
    const amount = formatTotals(
      monthTotals.filter(({month}) => date.startsWith(month)),
    );
    const totalKey = isFiltered
      ? 'billing.list.filteredMonthTotal'
      : 'billing.list.monthTotal';
    return {
      title: formatCalendarDate(date, DATE_PATTERNS.monthYear),
      detail: amount ? t(totalKey, {amount}) : undefined,
    };
  };
  const emptyState: EmptyStateProps = isFiltered
    ? {
        icon: 'magnify',
        title: t('billing.list.noMatchTitle'),
        message: t('billing.list.noMatchMessage'),
        action: {
          label: t('billing.list.clearFilters'),
          onPress: () => onChangeFilter({}),
        },
      }
    : {
        icon: 'receipt-text-outline',
        title: t('billing.list.emptyTitle'),
        message: t('billing.list.emptyMessage'),
      };

  return (
    <QueryList
      query={{
        ...query,
        refetch: options =>
          Promise.all([query.refetch(options), refreshBalances()]),
      }}
      items={items}
      getKey={invoice => invoice.id}
      renderItem={invoice => <InvoiceRow invoice={invoice} />}
      getSection={getMonthSection}
      empty={emptyState}
      header={
        <>
          {header}
          {(isFiltered || items.length > 0) && (
            <InvoiceFilters filter={filter} onChange={onChangeFilter} />
          )}
        </>
      }
      footer={
        isIncomplete &&
        !query.isFetching &&
        items.length > 0 && (
          <Text variant="caption" isCentered>
            {t('billing.list.incomplete')}
          </Text>
        )
      }
    />
  );
};

export default InvoiceList;
