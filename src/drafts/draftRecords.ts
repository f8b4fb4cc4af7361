import type { RecordStore } from '../store/recordStore';
import { draftSchema } from './draft';
import type { DraftsState } from './draftsSlice';

const DRAFT_KEY_PREFIX = 'draft/';

export function getDraftKey(draftId: string): string {
  return DRAFT_KEY_PREFIX + draftId;
}

/** Skips records that fail validation; `records` keeps and reports them. */
export function loadDrafts(records: RecordStore): DraftsState {
  const state: DraftsState = {};
  for (const key of records.listKeys(DRAFT_KEY_PREFIX)) {
    const draft = records.readRecord(key, draftSchema);
    if (draft) {
      state[draft.id] = { draft, status: 'stored', bodyRevision: 0 };
    }
  }
  return state;
}
