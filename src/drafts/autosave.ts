import { selectIsInForeground } from '../store/lifecycleSlice';
import type { AppStore } from '../store/types';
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

export function createAutosave(store: AppStore, draftId: string): Autosave {
  let queuedChanges: DraftChanges = {};
  const throttle = createThrottle(() => {
    const changes = queuedChanges;
    queuedChanges = {};
    store.dispatch(draftEdited({ draftId, changes }));
  }, AUTOSAVE_INTERVAL_MS);

  const getEntry = (): DraftEntry | undefined =>
    selectDraftEntry(store.getState(), draftId);

  return {
    queueChanges(changes) {
      Object.assign(queuedChanges, changes);
      throttle.schedule();
      // The first change enables the leave confirmation, and Android suspends
      // timers in the background.
      if (
        getEntry()?.status === 'unchanged' ||
        !selectIsInForeground(store.getState())
      ) {
        throttle.flush();
      }
    },
    flushChanges() {
      throttle.flush();
      return getEntry();
    },
  };
}
