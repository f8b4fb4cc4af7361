import { useAppSelector } from '../../store/hooks';
import { selectIsPro } from '../../subscription/entitlementSlice';
import { useCountNotesQuery, useListFoldersQuery } from '../libraryApi';

type LibraryStatus = 'loading' | 'failed' | 'locked' | 'empty' | 'ready';

/** The library is never locked while it holds a note, even a deleted one. */
export function useLibraryStatus(): LibraryStatus {
  const isPro = useAppSelector(selectIsPro);
  const counts = useCountNotesQuery();
  const folders = useListFoldersQuery();
  if (counts.isError || folders.isError) {
    return 'failed';
  }
  if (!counts.data) {
    return 'loading';
  }
  if (counts.data.activeCount > 0) {
    return 'ready';
  }
  return isPro || counts.data.deletedCount > 0 ? 'empty' : 'locked';
}
