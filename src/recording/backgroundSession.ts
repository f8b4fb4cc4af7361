import { i18n } from '../i18n';
import { appForegrounded, selectIsInForeground } from '../store/lifecycleSlice';
import { snackbarShown } from '../store/snackbarSlice';
import type { AppThunk, RootState, StartListening } from '../store/types';
import type { AutomaticPauseReason } from './recording';
import {
  recordingPaused,
  recordingResumed,
  selectAutomaticPauseReason,
} from './recordingSlice';

/** Keeps the recording alive in the background and pauses it for calls. The returned function ends the session. */
export function startBackgroundSession(): AppThunk<() => void> {
  return (dispatch, getState, { recordingSession }) => {
    recordingSession
      .startSession()
      .catch(() =>
        dispatch(
          snackbarShown({ message: i18n.t('recording.backgroundUnavailable') }),
        ),
      );
    let wasAvailable = true;
    const removeListener = recordingSession.addMicrophoneListener(
      isAvailable => {
        // A Resume that failed during the call has replaced `interruption` with an error.
        const reason = selectAutomaticPauseReason(getState());
        if (!isAvailable) {
          dispatch(recordingPaused('interruption'));
        } else if (reason === 'interruption' || (reason && !wasAvailable)) {
          dispatch(recordingResumed());
        }
        wasAvailable = isAvailable;
      },
    );
    return () => {
      removeListener();
      recordingSession.stopSession();
    };
  };
}

function selectNotificationReason(
  state: RootState,
): AutomaticPauseReason | null {
  return selectIsInForeground(state) ? null : selectAutomaticPauseReason(state);
}

/** Handles the pauses that the user did not ask for. */
export function addAutomaticPauseListeners(
  startListening: StartListening,
): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectNotificationReason(state) !==
      selectNotificationReason(previousState),
    effect(_action, { getState, extra: { recordingSession } }) {
      const reason = selectNotificationReason(getState());
      if (reason) {
        recordingSession.showPauseNotification(
          i18n.t(`recording.pauseReason.${reason}`),
        );
      } else {
        recordingSession.dismissPauseNotification();
      }
    },
  });
  // iOS can refuse to open the microphone in the background, and does not
  // report the end of every interruption.
  startListening({
    actionCreator: appForegrounded,
    effect(_action, { dispatch, getState }) {
      if (selectAutomaticPauseReason(getState())) {
        dispatch(recordingResumed());
      }
    },
  });
}
