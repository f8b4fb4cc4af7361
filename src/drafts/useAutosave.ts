import { useEffect, useMemo } from 'react';
import { useStore } from 'react-redux';
import { selectIsInForeground } from '../store/lifecycleSlice';
import type { AppStore, RootState } from '../store/types';
import { createThrottle } from '../utils/throttle';
import { AUTOSAVE_INTERVAL_MS } from './draft';
import {
  draftEdited,
  selectDraftEntry,
  type DraftChanges,
  type DraftEntry,
} from './draftsSlice';

export interface Autosave {
  /** Takes constant time: `changes` reach the store at most once a second. */
  queueChanges: (changes: DraftChanges) => void;
  /** Stores the queued changes now. Returns undefined if the draft was removed. */
  flushChanges: () => DraftEntry | undefined;
}

function createAutosave(store: AppStore, draftId: string): Autosave {
  let queuedChanges: DraftChanges = {};
  const throttle = createThrottle(() => {
    const changes = queuedChanges;
    queuedChanges = {};
    store.dispatch(draftEdited({ draftId, changes }));
  }, AUTOSAVE_INTERVAL_MS);

  return {
    queueChanges(changes) {
      Object.assign(queuedChanges, changes);
      throttle.schedule();
      // Android suspends timers in the background.
      if (!selectIsInForeground(store.getState())) {
        throttle.flush();
      }
    },
    flushChanges() {
      throttle.flush();
      return selectDraftEntry(store.getState(), draftId);
    },
  };
}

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
