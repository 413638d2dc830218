import type {
  Route,
  RouteInput,
  RouteResponse,
} from '@chalkspot/core/contract/route';
import type {DataTag, QueryClient, QueryKey} from '@tanstack/react-query';
import type {ApiClient} from './client';

export interface RouteQuery<R extends Route> {
  /** Tagged with the response type, so `getQueryData` and `setQueryData` are typed. */
  queryKey: DataTag<QueryKey, RouteResponse<R>>;
  queryFn(): Promise<RouteResponse<R>>;
}

/** Returns the key prefix that matches every cached query of `route`, paged or not. */
export const getRouteKey = (route: Route): QueryKey => [route.path];

/** Returns the key under which `usePagedRouteQuery` caches the pages of `route`. */
export const getPagedRouteKey = <R extends Route>(
  route: R,
  input: RouteInput<R>,
): QueryKey => [...getRouteKey(route), 'pages', input];

export const createRouteQuery = <R extends Route>(
  api: ApiClient,
  route: R,
  input: RouteInput<R>,
): RouteQuery<R> => ({
  queryKey: [
    ...getRouteKey(route),
    input,
  ] as QueryKey as RouteQuery<R>['queryKey'],
  queryFn: () => api.callRoute(route, input),
});

/** Marks the cached queries of `routes` stale and refetches those on screen. */
export const invalidateRoutes = async (
  queryClient: QueryClient,
  routes: readonly Route[],
): Promise<void> => {
  await Promise.all(
    routes.map(route => invalidateQueries(queryClient, getRouteKey(route))),
  );
};

/**
 * Refetches the queries that match `queryKey`, or all of them. Fetches in flight
 * are cancelled first: TanStack Query would otherwise reuse a first fetch that
 * started before the change.
 */
export const invalidateQueries = async (
  queryClient: QueryClient,
  queryKey?: QueryKey,
): Promise<void> => {
  await queryClient.cancelQueries({queryKey, type: 'active'});
  await queryClient.invalidateQueries({queryKey});
};
