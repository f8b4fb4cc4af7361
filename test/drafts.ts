import { nanoid } from '@reduxjs/toolkit';
import type { Draft } from '../src/drafts/draft';
import { getDraftKey, loadDrafts } from '../src/drafts/draftRecords';
import type { Services } from '../src/services/types';
import { createRecordStore } from '../src/store/recordStore';

type DraftServices = Pick<Services, 'draftStorage'>;

export function createDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    id: nanoid(),
    noteId: null,
    title: null,
    body: 'Cells turn glucose into energy.',
    replacedBody: null,
    source: 'voice',
    language: 'en-US',
    pageCount: 0,
    durationSec: 60,
    createdAt: new Date().toISOString(),
    captureIds: [],
    ...overrides,
  };
}

export function seedDrafts({ draftStorage }: DraftServices, drafts: Draft[]) {
  const records = createRecordStore(draftStorage);
  drafts.forEach(draft => records.writeRecord(getDraftKey(draft.id), draft));
}

export function readDrafts({ draftStorage }: DraftServices) {
  return Object.values(loadDrafts(createRecordStore(draftStorage))).map(
    entry => entry.draft,
  );
}
