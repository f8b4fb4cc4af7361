import { useEffect, useMemo } from 'react';
import { useStore } from 'react-redux';
import { selectIsInForeground } from '../store/lifecycleSlice';
import type { RootState } from '../store/types';
import { createAutosave, type Autosave } from './autosave';

/** Also flushes when the app leaves the foreground and when the editor unmounts. */
export function useAutosave(draftId: string): Autosave {
  const store = useStore<RootState>();
  const autosave = useMemo(
    () => createAutosave(store, draftId),
    [store, draftId],
  );

  useEffect(() => {
    const unsubscribe = store.subscribe(() => {
      if (!selectIsInForeground(store.getState())) {
        autosave.flushChanges();
      }
    });
    return () => {
      unsubscribe();
      autosave.flushChanges();
    };
  }, [store, autosave]);

  return autosave;
}
