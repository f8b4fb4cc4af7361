/** Synchronous storage whose writes survive a process kill. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws if the value cannot be written, for example on a full disk. */
  setString(key: string, value: string): void;
  /** Removes `keys` in order and releases their space. */
  removeKeys(keys: string[]): void;
  getAllKeys(): string[];
}
