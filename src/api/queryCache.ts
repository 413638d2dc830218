import {DAY_MS, SECOND_MS} from '@chalkspot/core/time';
import {type InfiniteData, QueryClient} from '@tanstack/react-query';
import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/react-query-persist-client';
import type {KeyValueStorage} from '../services/storage';
import type {Unsubscribe} from '../services/unsubscribe';
import {CACHE_KEY_PREFIX, readEntries} from '../stores/storageKeys';

/** Change this when a response shape changes: older entries are then discarded. */
const CACHE_VERSION = '1';
const MAX_ENTRY_AGE_MS = 60 * DAY_MS;
const MAX_PERSISTED_PAGE_COUNT = 10;
/** Android cannot read back a value of about 2 MB, and a character takes up to 3 bytes. */
const MAX_ENTRY_LENGTH = 600_000;
const STALE_TIME_MS = 10 * SECOND_MS;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps a query, such as a search, in memory only. */
      isPersisted?: boolean;
    };
  }
}

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // The network store tracks connectivity, and `startQueryRefresh` refetches on resume and reconnect.
      queries: {
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });

const isInfiniteData = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const serializeQuery = (query: PersistedQuery): string => {
  const {data, dataUpdatedAt} = query.state;
  const persistedData = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : data;
  return JSON.stringify({
    ...query,
    state: {data: persistedData, dataUpdatedAt},
  });
};

/** A cache write can fail on a full disk; the data is still in memory and on the server. */
const ignoreCacheWriteError = (): void => {};

/** Restores the member's cached queries, then mirrors each change to `storage`, one key per query. */
export const persistQueryCache = async (
  queryClient: QueryClient,
  storage: KeyValueStorage,
  memberId: string,
): Promise<Unsubscribe> => {
  const prefix = CACHE_KEY_PREFIX + memberId;
  const persister = createQueryPersister({
    prefix,
    buster: CACHE_VERSION,
    maxAge: MAX_ENTRY_AGE_MS,
    serialize: serializeQuery,
    storage: {
      getItem: key => storage.getItem(key),
      setItem: (key, value) =>
        value.length <= MAX_ENTRY_LENGTH
          ? storage.setItem(key, value)
          : storage.removeMany([key]),
      removeItem: key => storage.removeMany([key]),
      entries: () => readEntries(storage, prefix),
    },
  });
  await persister.restoreQueries(queryClient);
  await queryClient.invalidateQueries({refetchType: 'none'});

  return queryClient.getQueryCache().subscribe(event => {
    const {query} = event;
    if (query.meta?.isPersisted === false) {
      return;
    }
    if (event.type === 'updated' && event.action.type === 'success') {
      persister.persistQuery(query).catch(ignoreCacheWriteError);
    } else if (event.type === 'removed') {
      persister
        .removeQueries({queryKey: query.queryKey, exact: true})
        .catch(ignoreCacheWriteError);
    }
  });
};
