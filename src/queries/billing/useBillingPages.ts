import type {RouteInput} from '@chalkspot/core/contract/route';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {
  createPagedRouteQuery,
  type PagedRoute,
} from '../../api/pagedRouteQuery';
import {useSession} from '../../contexts/SessionContext';
import type {PagedRouteQueryResult} from '../routeHooks';
import type {MEMORY_ONLY_OPTIONS} from './queryOptions';

export const useBillingPages = <R extends PagedRoute>(
  route: R,
  input: RouteInput<R>,
  options?: Partial<typeof MEMORY_ONLY_OPTIONS>,
): PagedRouteQueryResult<R> => {
  const query = useInfiniteQuery({
    ...createPagedRouteQuery(useSession().api, route, input),
    ...options,
  });
  const pages = query.data?.pages;
  return {
    query,
    items: useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]),
  };
};
