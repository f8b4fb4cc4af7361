import { addListener } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '../store/types';
import { selectIsPro } from './entitlementSlice';
import {
  paywallClosed,
  paywallRequested,
  selectPendingAction,
} from './paywallSlice';
import {
  selectRemainingRecordingCount,
  selectRemainingScanCount,
} from './quotaSlice';

export type GatedAction =
  | 'record'
  | 'recordWithoutLimit'
  | 'scan'
  | 'scanMorePages'
  | 'useCamera'
  | 'saveNote'
  | 'editNote'
  | 'moveNote'
  | 'editFolders'
  | 'openLibrary'
  | 'upgrade';

export function selectIsActionAllowed(
  state: RootState,
  action: GatedAction,
): boolean {
  return (
    selectIsPro(state) ||
    (action === 'record' && selectRemainingRecordingCount(state) > 0) ||
    (action === 'scan' && selectRemainingScanCount(state) > 0)
  );
}

/**
 * The Pro gate. Resolves to whether the caller may perform `action`. If the
 * action is locked, opens the Paywall and resolves after it closes.
 */
export function requestAccess(action: GatedAction): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (selectIsActionAllowed(getState(), action)) {
      return true;
    }
    // Only the first of two quick taps resumes after a purchase.
    if (selectPendingAction(getState()) !== null) {
      return false;
    }
    await new Promise<void>(resolve => {
      dispatch(
        addListener({
          actionCreator: paywallClosed,
          effect(_action, listener) {
            listener.unsubscribe();
            resolve();
          },
        }),
      );
      dispatch(paywallRequested(action));
    });
    return selectIsActionAllowed(getState(), action);
  };
}
