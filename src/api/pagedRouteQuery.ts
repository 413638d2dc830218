import type {
  AnyRouteInput,
  Route,
  RouteInput,
} from '@chalkspot/core/contract/route';
import type {Page} from '@chalkspot/core/contract/schemas';
import type {QueryKey} from '@tanstack/react-query';
import type {z} from 'zod';
import type {ApiClient} from './client';
import {getPagedRouteKey} from './routeQueries';

export type PagedRoute = Route & {
  query: z.ZodType;
  response: z.ZodType<Page<unknown>>;
};

/** The first page's cursor is null, because the persisted cache turns undefined into null. */
type Cursor = string | null;

interface PagedRouteQuery<PageData> {
  queryKey: QueryKey;
  queryFn(context: {pageParam: Cursor}): Promise<PageData>;
  initialPageParam: Cursor;
  getNextPageParam(lastPage: PageData): Cursor;
}

/** Returns the options for `useInfiniteQuery` and `prefetchInfiniteQuery`. */
export const createPagedRouteQuery = <R extends PagedRoute>(
  api: ApiClient,
  route: R,
  input: RouteInput<R>,
): PagedRouteQuery<z.output<R['response']>> => ({
  queryKey: getPagedRouteKey(route, input),
  queryFn: ({pageParam}) =>
    api.callRoute(route, {
      ...input,
      query: {
        ...(input as AnyRouteInput).query,
        cursor: pageParam ?? undefined,
      },
    }) as Promise<z.output<R['response']>>,
  initialPageParam: null,
  getNextPageParam: lastPage => lastPage.nextCursor,
});
