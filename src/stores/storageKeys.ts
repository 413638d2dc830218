import type {KeyValueStorage} from '../services/storage';

/** Keys with this prefix hold copies of server data and can be deleted at any time. */
export const CACHE_KEY_PREFIX = 'cache:';

const listKeys = async (
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

/** Returns the key and value of each entry whose key starts with `prefix`. */
export const readEntries = async (
  storage: KeyValueStorage,
  prefix: string,
): Promise<[string, string][]> => {
  const values = await storage.getMany(await listKeys(storage, prefix));
  return Object.entries(values).filter(
    (entry): entry is [string, string] => entry[1] !== null,
  );
};

export const removeCacheEntries = async (
  storage: KeyValueStorage,
): Promise<void> =>
  storage.removeMany(await listKeys(storage, CACHE_KEY_PREFIX));
