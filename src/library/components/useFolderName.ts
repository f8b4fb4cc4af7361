import { useListFoldersQuery } from '../libraryApi';

/** Returns undefined for an unfiled note and while the folders load. */
export function useFolderName(folderId: string | null): string | undefined {
  const { data: folders } = useListFoldersQuery();
  return folders?.find(folder => folder.id === folderId)?.name;
}
