import { useMemo, useState } from 'react';
import { useListNotesInfiniteQuery } from '../libraryApi';
import type { NoteQuery, NoteSummary } from '../types';

interface NotePages {
  /** Undefined until the first query is answered. */
  notes: NoteSummary[] | undefined;
  /** The query that `notes` answer: the previous one while a new one runs. */
  loadedQuery: NoteQuery;
  isError: boolean;
  loadNextPage: () => void;
}

export function useNotePages(query: NoteQuery): NotePages {
  const { currentData, isError, hasNextPage, fetchNextPage } =
    useListNotesInfiniteQuery(query);
  const [loaded, setLoaded] = useState({ query, data: currentData });
  if (currentData && currentData !== loaded.data) {
    setLoaded({ query, data: currentData });
  }
  const notes = useMemo(() => loaded.data?.pages.flat(), [loaded]);
  return {
    notes,
    loadedQuery: loaded.query,
    isError,
    loadNextPage() {
      if (hasNextPage) {
        void fetchNextPage();
      }
    },
  };
}
