export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  /** Rejects when the disk is full. */
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
