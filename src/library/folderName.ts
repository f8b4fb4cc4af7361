import { collapseWhitespace, countCodePoints } from '../utils/text';
import { MAX_FOLDER_NAME_LENGTH, type Folder } from './types';

export type FolderNameError = 'empty' | 'tooLong' | 'reserved' | 'duplicate';

const RESERVED_NAME_KEYS = ['all', 'unfiled'];

/** Returns the form in which a typed name is stored. */
export function normalizeFolderName(name: string): string {
  return collapseWhitespace(name.replaceAll('\0', ' ')).normalize('NFC');
}

/** Two names with the same key are duplicates. */
export function getFolderNameKey(name: string): string {
  return normalizeFolderName(name.toUpperCase().toLowerCase());
}

/** For a rename, `otherFolders` excludes the renamed folder. */
export function findFolderNameError(
  name: string,
  otherFolders: Pick<Folder, 'name'>[],
): FolderNameError | null {
  const nameKey = getFolderNameKey(name);
  if (nameKey === '') {
    return 'empty';
  }
  if (countCodePoints(normalizeFolderName(name)) > MAX_FOLDER_NAME_LENGTH) {
    return 'tooLong';
  }
  if (RESERVED_NAME_KEYS.includes(nameKey)) {
    return 'reserved';
  }
  if (otherFolders.some(folder => getFolderNameKey(folder.name) === nameKey)) {
    return 'duplicate';
  }
  return null;
}
