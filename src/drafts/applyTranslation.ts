import type { AppThunk } from '../store/types';
import { PARAGRAPH_SEPARATOR } from '../utils/text';
import { draftBodyReplaced, selectDraftEntry } from './draftsSlice';

const DIVIDER = '————————';

export interface AppliedTranslation {
  mode: 'replace' | 'addBelow';
  text: string;
}

export function applyTranslation(
  draftId: string,
  { mode, text }: AppliedTranslation,
): AppThunk {
  return (dispatch, getState) => {
    if (mode === 'replace') {
      dispatch(draftBodyReplaced({ draftId, body: text, isUndoable: true }));
      return;
    }
    const currentBody = selectDraftEntry(getState(), draftId)?.draft.body ?? '';
    const body = [currentBody.trimEnd(), DIVIDER, text].join(
      PARAGRAPH_SEPARATOR,
    );
    dispatch(draftBodyReplaced({ draftId, body }));
  };
}
