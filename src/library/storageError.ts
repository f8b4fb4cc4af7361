export type DatabaseErrorCode =
  'cannotOpen' | 'newerSchema' | 'diskFull' | 'failed';

/** Carries a code and no SQLite message, which could quote note text. */
export class StorageError<
  Code extends string = DatabaseErrorCode,
> extends Error {
  readonly code: Code;

  constructor(code: NoInfer<Code>) {
    super(`Storage operation failed with code ${code}.`);
    this.code = code;
  }
}

export function getStorageErrorCode(
  error: unknown,
  defaultCode = 'failed',
): string {
  if (error instanceof StorageError) {
    return error.code as string;
  }
  // expo-sqlite exposes SQLITE_FULL only through SQLite's message.
  return String(error).includes('database or disk is full')
    ? 'diskFull'
    : defaultCode;
}
