import { useAppSelector } from '../store/hooks';
import { selectDraftEntry, type DraftEntry } from './draftsSlice';

/** Keeps the last entry after a save or a discard, so that the route is not blank while it slides out. */
export function useDraftEntry(draftId: string): DraftEntry | undefined {
  return useAppSelector(
    state => selectDraftEntry(state, draftId),
    (previousEntry, entry) => entry === previousEntry || entry === undefined,
  );
}
