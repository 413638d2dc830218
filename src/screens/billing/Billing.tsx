import type {InvoiceFilter} from '@chalkspot/core/billing/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedSwitch from '../../components/SegmentedSwitch';
import type {ScreenProps} from '../../routes';
import InvoiceList from './InvoiceList';
import InvoiceSearchField from './InvoiceSearchField';
import PendingTopUp from './PendingTopUp';
import TopUpSheet from './TopUpSheet';
import UnpaidNotice from './UnpaidNotice';
import {useTopUpOutcome} from './useTopUpOutcome';
import WalletCard from './WalletCard';
import WalletTxnList from './WalletTxnList';

const VIEWS = ['invoices', 'wallet'] as const;

const Billing = ({
  navigation,
  route,
}: ScreenProps<'Billing'>): React.JSX.Element => {
  const {t} = useTranslation();
  const view = route.params?.view ?? 'invoices';
  const [filter, setFilter] = useState<InvoiceFilter>({});
  const [isTopUpOpen, setIsTopUpOpen] = useState(false);
  const isSearching = view === 'invoices' && filter.search !== undefined;
  useTopUpOutcome();

  const showInvoices = (nextFilter: InvoiceFilter): void => {
    setFilter(nextFilter);
    navigation.setParams({view: 'invoices'});
  };
  const overview = (
    <>
      <WalletCard onTopUp={() => setIsTopUpOpen(true)} />
      <PendingTopUp />
      <UnpaidNotice onShowUnpaid={() => showInvoices({status: 'unpaid'})} />
      <SegmentedSwitch
        options={VIEWS.map(value => ({
          value,
          label: t(`billing.views.${value}`),
        }))}
        value={view}
        onChange={nextView => navigation.setParams({view: nextView})}
      />
    </>
  );

  return (
    <Screen
      title={t('billing.title')}
      headerRight={
        <>
          {!isSearching && (
            <IconButton
              icon="magnify"
              label={t('billing.list.search')}
              onPress={() => showInvoices({search: ''})}
            />
          )}
          <IconButton
            icon="tray-arrow-down"
            label={t('billing.statement.title')}
            onPress={() => navigation.navigate('Statement')}
          />
        </>
      }>
      {isSearching && (
        <InvoiceSearchField
          onChange={search => setFilter({...filter, search})}
        />
      )}
      {view === 'invoices' ? (
        <InvoiceList
          header={!isSearching && overview}
          filter={filter}
          onChangeFilter={setFilter}
        />
      ) : (
        <WalletTxnList header={overview} />
      )}
      {isTopUpOpen && <TopUpSheet onClose={() => setIsTopUpOpen(false)} />}
    </Screen>
  );
};

export default Billing;
