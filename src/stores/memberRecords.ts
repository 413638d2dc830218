import type {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStorage} from '../services/storage';
import {parseRecord, serializeRecord} from './recordFormat';
import {createSerialQueue} from './serialQueue';
import {readEntries, removeCacheEntries} from './storageKeys';

/** `low`: a write succeeded only after evicting the caches. `full`: the last write failed. */
export type DiskStatus = 'ok' | 'low' | 'full';

/** One member's durable records. They survive sign-out, and operations apply in call order. */
export interface MemberRecords {
  readRecord<Data>(
    name: string,
    schema: z.ZodType<Data>,
  ): Promise<Data | undefined>;
  /** Reads each record whose name starts with `namePrefix`, skipping unreadable ones. */
  listRecords<Data>(
    namePrefix: string,
    schema: z.ZodType<Data>,
  ): Promise<Data[]>;
  /** Resolves to whether `data` was stored. It never rejects. */
  writeRecord(name: string, data: unknown): Promise<boolean>;
  removeRecord(name: string): Promise<void>;
  diskStatus: StoreApi<DiskStatus>;
}

export const createMemberRecords = (
  storage: KeyValueStorage,
  memberId: string,
): MemberRecords => {
  const runSerially = createSerialQueue();
  const diskStatus = createStore<DiskStatus>(() => 'ok');
  const getKey = (name: string): string => `member:${memberId}:${name}`;

  const writeAfterEviction = async (
    key: string,
    text: string,
  ): Promise<boolean> => {
    try {
      await removeCacheEntries(storage);
      await storage.setItem(key, text);
      diskStatus.setState('low');
      return true;
    } catch {
      diskStatus.setState('full');
      return false;
    }
  };

  const writeText = async (key: string, text: string): Promise<boolean> => {
    try {
      await storage.setItem(key, text);
    } catch {
      return writeAfterEviction(key, text);
    }
    diskStatus.setState(status => (status === 'full' ? 'low' : status));
    return true;
  };

  return {
    diskStatus,
    readRecord: (name, schema) =>
      runSerially(async () =>
        parseRecord(await storage.getItem(getKey(name)), schema),
      ),
    listRecords: (namePrefix, schema) =>
      runSerially(async () => {
        const entries = await readEntries(storage, getKey(namePrefix));
        return entries
          .map(([, text]) => parseRecord(text, schema))
          .filter(data => data !== undefined);
      }),
    writeRecord: (name, data) =>
      runSerially(() => writeText(getKey(name), serializeRecord(data))),
    removeRecord: name => runSerially(() => storage.removeMany([getKey(name)])),
  };
};
