import { createAction } from '@reduxjs/toolkit';
import { i18n } from '../i18n';
import { snackbarShown, type SnackbarContent } from '../store/snackbarSlice';
import type { AppThunk } from '../store/types';
import { getFailureMessage, type MutationError } from './failureMessages';
import type { FolderNoteAction } from './folderRepository';
import { libraryApi } from './libraryApi';

const { endpoints } = libraryApi;

/** The payload is the id of the deleted note. */
export const deletionUndone = createAction<string>('library/deletionUndone');

/** Runs `mutation` and reports its result in the snackbar. */
function runMutation(
  mutation: AppThunk<PromiseLike<{ error?: MutationError }>>,
  failureSummary: string,
  confirmation: SnackbarContent,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const { error } = await dispatch(mutation);
    dispatch(
      snackbarShown(
        error
          ? { message: getFailureMessage(failureSummary, error) }
          : confirmation,
      ),
    );
  };
}

export function deleteNote(noteId: string): AppThunk<Promise<void>> {
  return runMutation(
    endpoints.deleteNote.initiate(noteId),
    i18n.t('library.note.deleteFailed'),
    {
      message: i18n.t('library.note.deleted'),
      button: { label: i18n.t('common.undo'), action: deletionUndone(noteId) },
    },
  );
}

export function restoreNote(noteId: string): AppThunk<Promise<void>> {
  return runMutation(
    endpoints.restoreNote.initiate(noteId),
    i18n.t('library.note.restoreFailed'),
    { message: i18n.t('library.note.restored') },
  );
}

export function moveNote(
  noteId: string,
  folderId: string | null,
): AppThunk<Promise<void>> {
  return runMutation(
    endpoints.moveNote.initiate({ noteId, folderId }),
    i18n.t('library.move.failed'),
    { message: i18n.t('library.move.done') },
  );
}

export function purgeNote(noteId: string): AppThunk<Promise<void>> {
  return runMutation(
    endpoints.purgeNote.initiate(noteId),
    i18n.t('library.note.deleteFailed'),
    { message: i18n.t('library.recentlyDeleted.purged') },
  );
}

export function purgeDeletedNotes(): AppThunk<Promise<void>> {
  return runMutation(
    endpoints.purgeDeletedNotes.initiate(),
    i18n.t('library.recentlyDeleted.purgeFailed'),
    { message: i18n.t('library.recentlyDeleted.purged') },
  );
}

export function deleteFolder(
  folderId: string,
  noteAction: FolderNoteAction,
): AppThunk<Promise<void>> {
  return runMutation(
    endpoints.deleteFolder.initiate({ folderId, noteAction }),
    i18n.t('library.deleteFolder.failed'),
    { message: i18n.t(`library.deleteFolder.done.${noteAction}`) },
  );
}
