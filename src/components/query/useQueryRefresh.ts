import {useEffect, useEffectEvent} from 'react';
import {useAppNavigation} from '../useAppNavigation';
import {usePendingAction} from '../usePendingAction';
import type {QueryStatus} from './queryStatus';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh(): void;
}

/** Refetches a stale `query` when its screen regains focus, and returns the pull-to-refresh props. */
export const useQueryRefresh = ({
  isStale,
  refetch,
}: QueryStatus): PullToRefreshProps => {
  const navigation = useAppNavigation();
  const refetchIfStale = useEffectEvent(() => {
    if (isStale) {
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
