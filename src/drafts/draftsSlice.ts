import {
  createAction,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  applyTranslation,
  undoTranslation,
  type AppliedTranslation,
} from './applyTranslation';
import {
  appendCapture,
  createDraftFromCapture,
  getNoteId,
  type Capture,
  type Draft,
} from './draft';

export interface DraftEntry {
  draft: Draft;
  /** `unchanged`: equal to its saved note, so it has no stored record. */
  status: 'unchanged' | 'stored' | 'writeFailed';
  /** Increases when the body changes other than by typing, to reload the editor's input. */
  bodyRevision: number;
}

export type DraftsState = Record<string, DraftEntry>;
export type DraftChanges = Partial<Pick<Draft, 'title' | 'body'>>;
type DraftAction<Fields = unknown> = PayloadAction<
  { draftId: string } & Fields
>;

const initialState: DraftsState = {};

/** Stores the draft as it is. */
export const draftWriteRequested = createAction<{ draftId: string }>(
  'drafts/draftWriteRequested',
);

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    noteEditStarted(state, { payload: draft }: PayloadAction<Draft>) {
      state[draft.id] = { draft, status: 'unchanged', bodyRevision: 0 };
    },
    captureAppended(state, { payload: capture }: PayloadAction<Capture>) {
      const entry = state[capture.draftId];
      if (entry) {
        entry.draft = appendCapture(entry.draft, capture);
        entry.bodyRevision += 1;
      } else {
        state[capture.draftId] = {
          draft: createDraftFromCapture(capture),
          status: 'stored',
          bodyRevision: 0,
        };
      }
    },
    draftEdited(state, { payload }: DraftAction<{ changes: DraftChanges }>) {
      const entry = state[payload.draftId];
      if (entry) {
        Object.assign(entry.draft, payload.changes);
        if (payload.changes.body !== undefined) {
          entry.draft.replacedBody = null;
        }
      }
    },
    draftTranslated(state, { payload }: DraftAction<AppliedTranslation>) {
      const entry = state[payload.draftId];
      if (entry) {
        entry.draft = applyTranslation(entry.draft, payload);
        entry.bodyRevision += 1;
      }
    },
    translationUndone(state, { payload }: DraftAction) {
      const entry = state[payload.draftId];
      if (entry) {
        entry.draft = undoTranslation(entry.draft);
        entry.bodyRevision += 1;
      }
    },
    draftWriteFinished(
      state,
      { payload }: DraftAction<{ isWritten: boolean }>,
    ) {
      const entry = state[payload.draftId];
      if (entry) {
        entry.status = payload.isWritten ? 'stored' : 'writeFailed';
      }
    },
    /** The draft was saved or discarded. Its captures delete their records and images. */
    draftRemoved(state, { payload }: DraftAction) {
      delete state[payload.draftId];
    },
  },
  selectors: {
    selectDraftEntry: (state, draftId: string): DraftEntry | undefined =>
      state[draftId],
    selectNoteDraftEntry: (state, noteId: string): DraftEntry | undefined =>
      Object.values(state).find(entry => getNoteId(entry.draft) === noteId),
    /** Newest first. */
    selectUnsavedDrafts: createSelector(
      [(state: DraftsState) => state],
      state =>
        Object.values(state)
          .filter(entry => entry.status !== 'unchanged')
          .map(entry => entry.draft)
          .sort(
            (left, right) =>
              Date.parse(right.createdAt) - Date.parse(left.createdAt),
          ),
    ),
  },
});

export const {
  noteEditStarted,
  captureAppended,
  draftEdited,
  draftTranslated,
  translationUndone,
  draftWriteFinished,
  draftRemoved,
} = draftsSlice.actions;
export const { selectDraftEntry, selectNoteDraftEntry, selectUnsavedDrafts } =
  draftsSlice.selectors;

export function findDraftWithCapture(
  drafts: DraftsState,
  captureId: string,
): Draft | undefined {
  return Object.values(drafts).find(({ draft }) =>
    draft.captureIds.includes(captureId),
  )?.draft;
}
