import type {
  Route,
  RouteInput,
  RouteResponse,
} from '@chalkspot/core/contract/route';
import {
  type InfiniteData,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {z} from 'zod';
import {createPagedRouteQuery, type PagedRoute} from '../api/pagedRouteQuery';
import {createRouteQuery, invalidateRoutes} from '../api/routeQueries';
import {useSession} from '../contexts/SessionContext';
import {useToast} from '../contexts/ToastContext';

type PageOf<R extends PagedRoute> = z.output<R['response']>;

export type RouteQueryResult<R extends Route> = UseQueryResult<
  RouteResponse<R>
>;

export interface PagedRouteQueryResult<R extends PagedRoute> {
  query: UseInfiniteQueryResult<InfiniteData<PageOf<R>>>;
  /** The items of every loaded page. */
  items: PageOf<R>['items'];
}

export type RouteMutationResult<R extends Route> = UseMutationResult<
  RouteResponse<R>,
  Error,
  RouteInput<R>
>;

interface PagedQueryOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
  gcTime?: number;
  meta?: QueryMeta;
}

interface RouteMutationOptions<R extends Route> {
  /** The routes to refetch afterwards, also after an error, since a lost reply may hide a change. */
  invalidates?: readonly Route[];
  onSuccess?(response: RouteResponse<R>, input: RouteInput<R>): void;
  /** Replaces the default, which shows the error in a toast. */
  onError?(error: Error, input: RouteInput<R>): void;
}

export const useRouteQuery = <R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: Omit<UseQueryOptions<RouteResponse<R>>, 'queryKey' | 'queryFn'>,
): RouteQueryResult<R> =>
  useQuery<RouteResponse<R>>({
    ...createRouteQuery(useSession().api, route, input),
    ...options,
  });

export const usePagedRouteQuery = <R extends PagedRoute>(
  route: R,
  input: RouteInput<R>,
  options?: PagedQueryOptions,
): PagedRouteQueryResult<R> => {
  const query = useInfiniteQuery({
    ...createPagedRouteQuery(useSession().api, route, input),
    ...options,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  return {query, items};
};

export const useRouteMutation = <R extends Route>(
  route: R,
  {invalidates = [], onSuccess, onError}: RouteMutationOptions<R> = {},
): RouteMutationResult<R> => {
  const {api, queryClient} = useSession();
  const {showErrorToast} = useToast();
  return useMutation<RouteResponse<R>, Error, RouteInput<R>>({
    mutationFn: input => api.callRoute(route, input),
    onSuccess,
    onError: onError ?? showErrorToast,
    onSettled: () => {
      invalidateRoutes(queryClient, invalidates);
    },
  });
};
