import { CommonActions } from '@react-navigation/routers';
import { navigationRequested } from '../navigation/navigationRequests';
import type { AppThunk } from '../store/types';
import { requestAccess } from '../subscription/access';
import { draftWriteRequested } from './draftsSlice';

export const CAPTURE_KINDS = ['record', 'scan'] as const;
export type CaptureKind = (typeof CAPTURE_KINDS)[number];

const ROUTE_NAMES = { record: 'Record', scan: 'Scan' } as const;

/** Opens Record or Scan through the Pro gate. With `draftId`, the text is appended to that draft. */
export function openCapture(
  kind: CaptureKind,
  draftId?: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    if (!(await dispatch(requestAccess(kind)))) {
      return;
    }
    if (draftId) {
      // After a kill, the capture can only be appended to a stored draft.
      dispatch(draftWriteRequested({ draftId }));
    }
    dispatch(
      navigationRequested(
        CommonActions.navigate(ROUTE_NAMES[kind], { draftId }),
      ),
    );
  };
}
