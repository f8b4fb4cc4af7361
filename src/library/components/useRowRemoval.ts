import { useCallback, useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { libraryApi } from '../libraryApi';
import { COLLAPSE_DURATION_MS } from './Collapsible';

export interface RowRemoval {
  isRowCollapsed: (noteId: string) => boolean;
  /** Collapses the row, then runs `mutateNote`. The row returns if the mutation fails. */
  removeRow: (
    noteId: string,
    mutateNote: (noteId: string) => AppThunk<Promise<void>>,
  ) => Promise<void>;
}

/** Call it beside `useNotePages`, so that one render both ends a collapse and drops its row. */
export function useRowRemoval(): RowRemoval {
  const dispatch = useAppDispatch();
  const [collapsedNoteIds, setCollapsedNoteIds] = useState<string[]>([]);
  const removeRow = useCallback<RowRemoval['removeRow']>(
    async (noteId, mutateNote) => {
      setCollapsedNoteIds(ids => [...ids, noteId]);
      await new Promise<void>(resolve =>
        setTimeout(resolve, COLLAPSE_DURATION_MS),
      );
      await dispatch(mutateNote(noteId));
      await Promise.all(dispatch(libraryApi.util.getRunningQueriesThunk()));
      setCollapsedNoteIds(ids => ids.filter(id => id !== noteId));
    },
    [dispatch],
  );
  return {
    isRowCollapsed: noteId => collapsedNoteIds.includes(noteId),
    removeRow,
  };
}
