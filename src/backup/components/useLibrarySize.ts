import {
  useCountNotesQuery,
  useListFoldersQuery,
} from '../../library/libraryApi';

interface LibrarySize {
  /** Excludes deleted notes. */
  noteCount: number;
  folderCount: number;
  /** True if a backup would have no rows. */
  isEmpty: boolean;
}

/** Returns null until both queries have succeeded. */
export function useLibrarySize(): LibrarySize | null {
  const { data: counts } = useCountNotesQuery();
  const { data: folders } = useListFoldersQuery();
  if (!counts || !folders) {
    return null;
  }
  return {
    noteCount: counts.activeCount,
    folderCount: folders.length,
    isEmpty: counts.activeCount + counts.deletedCount + folders.length === 0,
  };
}
