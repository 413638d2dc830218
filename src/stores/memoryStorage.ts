import type {KeyValueStorage} from '../services/storage';

/** Storage for a lapsed member's read-only session, which must leave nothing on the phone. */
export const createMemoryStorage = (): KeyValueStorage => {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
};
