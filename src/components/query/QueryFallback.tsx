import {useTranslation} from 'react-i18next';
import {describeError} from '../../api/errors';
import {useIsOffline} from '../../contexts/RuntimeContext';
import EmptyState from '../EmptyState';
import type {QueryStatus} from './queryStatus';
import Spinner from './Spinner';

/** The offline, error or loading state of a query that has no data. */
const QueryFallback = ({query}: {query: QueryStatus}): React.JSX.Element => {
  const {t} = useTranslation();
  if (useIsOffline()) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.offline')}
        message={t('common.offlineHint')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        message={describeError(query.error, t)}
        action={{label: t('common.retry'), onPress: () => query.refetch()}}
      />
    );
  }
  return <Spinner />;
};

export default QueryFallback;
