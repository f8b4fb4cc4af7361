import { commitCapture } from '../drafts/commitCapture';
import type { Capture } from '../drafts/draft';
import { selectDraftEntry } from '../drafts/draftsSlice';
import { i18n } from '../i18n';
import { selectSettings, settingsChanged } from '../settings/settingsSlice';
import { trackEvent } from '../settings/trackEvent';
import { snackbarShown } from '../store/snackbarSlice';
import type { AppThunk } from '../store/types';
import { requestAccess } from '../subscription/access';
import { selectIsPro } from '../subscription/entitlementSlice';
import { paywallRequested } from '../subscription/paywallSlice';
import { MAX_FREE_RECORDING_SEC } from '../subscription/quotaSlice';
import {
  convertToCapture,
  listStoredRecordingIds,
  readStoredRecording,
  removeStoredRecording,
} from './recordingRecords';
import {
  recordingFinished,
  recordingLanguageChanged,
  recordingResumed,
  recordingStarted,
  selectAutomaticPauseReason,
  selectRecording,
} from './recordingSlice';
import { hasWords } from './transcript';

const MAX_RECENT_LANGUAGE_COUNT = 3;

interface StartOptions {
  language: string;
  /** The open draft to append to. */
  draftId?: string;
  /** Checked after the Pro gate, during which the user can leave the screen. */
  isScreenOpen: () => boolean;
}

export function startRecording({
  language,
  draftId,
  isScreenOpen,
}: StartOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const isAllowed = await dispatch(requestAccess('record'));
    if (!isAllowed || !isScreenOpen() || selectRecording(getState())) {
      return;
    }
    const id = device.createUuid();
    // iOS suppresses haptics once the microphone is open.
    device.playHaptic('impact');
    dispatch(
      recordingStarted({
        id,
        draftId: draftId ?? id,
        language,
        createdAt: new Date().toISOString(),
        isFree: !selectIsPro(getState()),
      }),
    );
  };
}

/** Remembers `tag` and applies it to the recording in progress, if any. */
export function chooseSpeechLanguage(tag: string): AppThunk {
  return (dispatch, getState) => {
    const recentTags = new Set([
      tag,
      ...selectSettings(getState()).recentSpeechLanguages,
    ]);
    dispatch(
      settingsChanged({
        recentSpeechLanguages: [...recentTags].slice(
          0,
          MAX_RECENT_LANGUAGE_COUNT,
        ),
      }),
    );
    dispatch(recordingLanguageChanged(tag));
    if (selectAutomaticPauseReason(getState()) === 'languageUnavailable') {
      dispatch(recordingResumed());
    }
  };
}

/** Moves the text into a draft and returns that draft's id. */
function commitRecording(capture: Capture): AppThunk<string> {
  return (dispatch, getState, { draftRecords }) => {
    // The id of a draft that no longer exists can be that of a saved note,
    // which a new draft with the same id would overwrite on Save.
    const draftId = selectDraftEntry(getState(), capture.draftId)
      ? capture.draftId
      : capture.id;
    if (dispatch(commitCapture({ ...capture, draftId }))) {
      removeStoredRecording(draftRecords, capture.id);
    }
    return draftId;
  };
}

export function finishRecording(): AppThunk {
  return (dispatch, getState, { device }) => {
    const recording = selectRecording(getState());
    device.playHaptic('impact');
    if (!recording || !hasWords(recording.transcript)) {
      dispatch(recordingFinished({ type: 'noWords' }));
      return;
    }
    const capture = convertToCapture(recording);
    const draftId = dispatch(commitRecording(capture));
    dispatch(recordingFinished({ type: 'captured', draftId }));
    dispatch(
      trackEvent('recording_finished', {
        durationSec: capture.durationSec ?? 0,
      }),
    );
    if (recording.stopReason === 'freeLimit') {
      dispatch(
        snackbarShown({
          message: i18n.t('recording.limitReached', {
            seconds: MAX_FREE_RECORDING_SEC,
          }),
          button: {
            label: i18n.t('common.getPro'),
            action: paywallRequested('recordWithoutLimit'),
          },
        }),
      );
    }
  };
}

/** Turns the recordings that a killed process left into drafts. */
export function recoverRecordings(): AppThunk {
  return (dispatch, _getState, { device, draftRecords }) => {
    for (const id of listStoredRecordingIds(draftRecords)) {
      const [deviceLanguage = 'und'] = device.getLanguageTags();
      const capture = readStoredRecording(draftRecords, id, deviceLanguage);
      if (capture.text !== '') {
        dispatch(commitRecording(capture));
      }
    }
  };
}
