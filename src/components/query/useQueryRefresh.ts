import {useEffect, useEffectEvent} from 'react';
import {STALE_TIME_MS} from '../../api/queryCache';
import {useAppNavigation} from '../useAppNavigation';
import {usePendingAction} from '../usePendingAction';
import type {QueryStatus} from './queryStatus';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh(): void;
}

/** Refetches a stale `query` when its screen regains focus, and returns the pull-to-refresh props. */
export const useQueryRefresh = ({
  dataUpdatedAt,
  error,
  refetch,
}: QueryStatus): PullToRefreshProps => {
  const navigation = useAppNavigation();
  const refetchIfStale = useEffectEvent(() => {
    // Reading `isStale` would re-render the screen whenever its data turns stale.
    if (error || Date.now() - dataUpdatedAt >= STALE_TIME_MS) {
      refetch({cancelRefetch: false});
    }
  });
  useEffect(
    () => navigation.addListener('focus', () => refetchIfStale()),
    [navigation],
  );

  const {isPending, runAction} = usePendingAction(() => refetch());
  return {refreshing: isPending, onRefresh: runAction};
};
