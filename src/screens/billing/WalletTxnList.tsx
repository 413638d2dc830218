import {formatCalendarDate} from '@chalkspot/core/time';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import QueryList from '../../components/query/QueryList';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {useRefreshBalances, useWalletTxns} from '../../queries/billing/wallet';
import WalletTxnRow from './WalletTxnRow';

const WalletTxnList = ({header}: {header: ReactNode}): React.JSX.Element => {
  const {t} = useTranslation();
  const {query, items} = useWalletTxns();
  const refreshBalances = useRefreshBalances();
  return (
    <QueryList
      query={{...query, refetch: refreshBalances}}
      items={items}
      getKey={txn => txn.id}
      renderItem={txn => <WalletTxnRow txn={txn} />}
      getSection={txn => ({
        title: formatCalendarDate(txn.postedOn, DATE_PATTERNS.monthYear),
      })}
      empty={{
        icon: 'wallet-outline',
        title: t('billing.wallet.emptyTitle'),
        message: t('billing.wallet.emptyMessage'),
      }}
      header={header}
    />
  );
};

export default WalletTxnList;
