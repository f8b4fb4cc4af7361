import * as v from 'valibot';
import type { KeyValueStorage } from '../services/keyValueStorage/types';

const RECORD_VERSION = 1;
const UNREADABLE_KEY_PREFIX = 'unreadable/';

/** Versioned JSON records, validated on read. */
export interface RecordStore {
  /** Returns undefined if the record is missing or fails validation. */
  readRecord<Value>(
    key: string,
    schema: v.GenericSchema<unknown, Value>,
  ): Value | undefined;
  /** Returns false if the storage rejected the write. */
  writeRecord(key: string, value: unknown): boolean;
  /** Returns false if the storage rejected a removal. The next call repeats it first, so removals never change order. */
  removeRecords(keys: string[]): boolean;
  listKeys(prefix: string): string[];
  /** Lists the records that failed validation in `readRecord`. */
  listUnreadableKeys(): string[];
  /** Moves those records to keys that no feature reads, so they are reported once. */
  archiveUnreadableRecords(): void;
}

function tryOperation(operation: () => void): boolean {
  try {
    operation();
    return true;
  } catch {
    return false;
  }
}

export function createRecordStore(storage: KeyValueStorage): RecordStore {
  const unreadableJsonByKey = new Map<string, string>();
  const keysToRemove = new Set<string>();

  function preserveUnreadableRecord(key: string): void {
    const json = unreadableJsonByKey.get(key);
    if (json !== undefined) {
      storage.setString(`${UNREADABLE_KEY_PREFIX}${key}/${Date.now()}`, json);
      unreadableJsonByKey.delete(key);
    }
  }

  return {
    readRecord(key, schema) {
      const json = storage.getString(key);
      if (json === undefined) {
        return undefined;
      }
      try {
        const envelopeSchema = v.object({
          version: v.literal(RECORD_VERSION),
          value: v.unknown(),
        });
        return v.parse(schema, v.parse(envelopeSchema, JSON.parse(json)).value);
      } catch {
        unreadableJsonByKey.set(key, json);
        return undefined;
      }
    },
    writeRecord: (key, value) =>
      tryOperation(() => {
        keysToRemove.delete(key);
        preserveUnreadableRecord(key);
        storage.setString(
          key,
          JSON.stringify({ version: RECORD_VERSION, value }),
        );
      }),
    removeRecords: keys =>
      tryOperation(() => {
        keys.forEach(key => keysToRemove.add(key));
        storage.removeKeys([...keysToRemove]);
        keysToRemove.clear();
      }),
    listKeys: prefix =>
      storage.getAllKeys().filter(key => key.startsWith(prefix)),
    listUnreadableKeys: () => [...unreadableJsonByKey.keys()],
    archiveUnreadableRecords() {
      for (const key of [...unreadableJsonByKey.keys()]) {
        tryOperation(() => {
          preserveUnreadableRecord(key);
          storage.removeKeys([key]);
        });
      }
    },
  };
}
