import {MINUTE_MS} from '@chalkspot/core/time';

/** For queries with free input, which would otherwise fill the storage. */
export const MEMORY_ONLY_OPTIONS = {
  gcTime: 5 * MINUTE_MS,
  meta: {isPersisted: false},
};
