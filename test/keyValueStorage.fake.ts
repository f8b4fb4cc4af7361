import type { KeyValueStorage } from '../src/services/keyValueStorage/types';

export interface FakeKeyValueStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While true, every write throws. */
  isFull: boolean;
}

export function createFakeKeyValueStorage({
  isFull = false,
  values = new Map<string, string>(),
} = {}): FakeKeyValueStorage {
  const storage: FakeKeyValueStorage = {
    values,
    isFull,
    getString: key => values.get(key),
    setString(key, value) {
      if (storage.isFull) {
        throw new Error(`Failed to set the value for key ${key}`);
      }
      values.set(key, value);
    },
    removeKeys: keys => keys.forEach(key => values.delete(key)),
    getAllKeys: () => [...values.keys()],
  };
  return storage;
}
