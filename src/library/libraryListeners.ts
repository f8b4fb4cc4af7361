import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, appLaunched } from '../store/lifecycleSlice';
import type { StartListening } from '../store/types';
import { libraryApi } from './libraryApi';
import { deletionUndone, restoreNote } from './libraryThunks';

export function addLibraryListeners(startListening: StartListening): void {
  startListening({
    actionCreator: deletionUndone,
    effect: ({ payload: noteId }, { dispatch }) =>
      dispatch(restoreNote(noteId)),
  });

  // A phone can keep the process alive for weeks. A failed purge is not
  // reported: the user did not request it, and the next one repeats it.
  startListening({
    matcher: isAnyOf(appLaunched, appForegrounded),
    async effect(_action, { dispatch }) {
      await dispatch(
        libraryApi.endpoints.purgeExpiredNotes.initiate(undefined, {
          track: false,
        }),
      );
    },
  });
}
