import type {ReactNode} from 'react';
import {RefreshControl} from 'react-native';
import ScrollContent from '../ScrollContent';
import LastUpdated from './LastUpdated';
import QueryFallback from './QueryFallback';
import type {QueryStatus} from './queryStatus';
import {useQueryRefresh} from './useQueryRefresh';

interface Props<Data> {
  query: QueryStatus<Data>;
  children(data: Data): ReactNode;
}

/** The scrolling body of a screen that shows one query, with its states and pull-to-refresh. */
const QueryView = <Data,>({
  query,
  children,
}: Props<Data>): React.JSX.Element => {
  const refreshProps = useQueryRefresh(query);
  if (query.data === undefined) {
    return <QueryFallback query={query} />;
  }
  return (
    <>
      <LastUpdated query={query} />
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        {children(query.data)}
      </ScrollContent>
    </>
  );
};

export default QueryView;
