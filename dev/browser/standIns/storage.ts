import type {KeyValueStorage} from '../../../src/services/storage';
import type {TokenVault} from '../../../src/services/tokenVault';
import {controls} from '../controls';

const KEY_PREFIX = 'app:';
const VAULT_KEY = 'dev:vault';

export const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(KEY_PREFIX + key),
  getMany: async keys =>
    Object.fromEntries(
      keys.map(key => [key, localStorage.getItem(KEY_PREFIX + key)]),
    ),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length)),
  setItem: async (key, value) => {
    if (controls.getState().isDiskFull) {
      throw new Error(`Simulated full disk while writing key ${key}`);
    }
    localStorage.setItem(KEY_PREFIX + key, value);
  },
  removeMany: async keys =>
    keys.forEach(key => localStorage.removeItem(KEY_PREFIX + key)),
};

export const tokenVault: TokenVault = {
  readSecret: async () => localStorage.getItem(VAULT_KEY),
  writeSecret: async secret => localStorage.setItem(VAULT_KEY, secret),
  clearSecret: async () => localStorage.removeItem(VAULT_KEY),
};
