/** The part of a TanStack Query result from which loading, error and staleness are drawn. */
export interface QueryStatus<Data = unknown> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  isStale: boolean;
  dataUpdatedAt: number;
  refetch(options?: {cancelRefetch?: boolean}): Promise<unknown>;
}

export interface PagingStatus {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(options?: {cancelRefetch?: boolean}): Promise<unknown>;
}
