import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { requestAccess, type GatedAction } from '../../subscription/access';

type RunGatedAction = (action: GatedAction, onAllowed: () => void) => void;

/** Returns a function that calls `onAllowed` once the Pro gate allows `action`. */
export function useAccessGate(): RunGatedAction {
  const dispatch = useAppDispatch();
  return useCallback(
    (action, onAllowed) => {
      void dispatch(requestAccess(action)).then(isAllowed => {
        if (isAllowed) {
          onAllowed();
        }
      });
    },
    [dispatch],
  );
}
