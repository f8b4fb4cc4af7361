import { CommonActions } from '@react-navigation/routers';
import { i18n } from '../i18n';
import { navigationRequested } from '../navigation/navigationRequests';
import type { AppThunk } from '../store/types';
import { PARAGRAPH_SEPARATOR } from '../utils/text';
import { captureAppended, draftEdited } from './draftsSlice';

/** True if a draft, recording or scan record failed validation at launch. */
export function hasUnreadableDrafts(): AppThunk<boolean> {
  return (_dispatch, _getState, { draftRecords }) =>
    draftRecords.listUnreadableKeys().length > 0;
}

export function archiveUnreadableDrafts(): AppThunk {
  return (_dispatch, _getState, { draftRecords }) =>
    draftRecords.archiveUnreadableRecords();
}

/** Opens the stored text of the unreadable records as a new draft. Only line breaks are decoded. */
export function recoverUnreadableDrafts(): AppThunk {
  return (dispatch, _getState, { device, draftRecords, draftStorage }) => {
    const draftId = device.createUuid();
    const storedTexts = draftRecords
      .listUnreadableKeys()
      .map(key => draftStorage.getString(key)?.replaceAll('\\n', '\n'));
    dispatch(
      captureAppended({
        id: draftId,
        draftId,
        text: storedTexts.join(PARAGRAPH_SEPARATOR),
        source: 'import',
        language: device.getLanguageTags()[0] ?? 'en',
        pageCount: 0,
        durationSec: null,
        createdAt: new Date().toISOString(),
      }),
    );
    dispatch(
      draftEdited({
        draftId,
        changes: { title: i18n.t('home.damagedDraft.recoveredTitle') },
      }),
    );
    dispatch(archiveUnreadableDrafts());
    dispatch(
      navigationRequested(CommonActions.navigate('Editor', { draftId })),
    );
  };
}
