import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from './types';

export function createKeyValueStorageAdapter(id: string): KeyValueStorage {
  // The default strategy discards the whole instance after a checksum error.
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKeys(keys) {
      keys.forEach(key => mmkv.remove(key));
      mmkv.trim();
    },
    getAllKeys: () => mmkv.getAllKeys(),
  };
}
