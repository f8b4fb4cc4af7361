import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { addBackupListeners } from '../backup/backupListeners';
import { addDraftListeners } from '../drafts/draftListeners';
import { loadDrafts } from '../drafts/draftRecords';
import { addExportListeners } from '../export/exportListeners';
import { createDatabase } from '../library/database';
import { addLibraryListeners } from '../library/libraryListeners';
import { addRecordingListeners } from '../recording/recordingListeners';
import { addScanListeners } from '../scan/scanListeners';
import type { Services } from '../services/types';
import { addSettingsListeners } from '../settings/settingsListeners';
import { addSubscriptionListeners } from '../subscription/subscriptionListeners';
import { baseApi } from './baseApi';
import {
  appBackgrounded,
  appForegrounded,
  appLaunched,
} from './lifecycleSlice';
import { createRecordStore } from './recordStore';
import { rootReducer } from './rootReducer';
import {
  addPersistenceListeners,
  loadPersistedSlices,
} from './slicePersistence';
import type { AppDispatch, AppStore, RootState, StoreServices } from './types';

/** Loads the stored state and runs the launch tasks of every feature. */
export function createAppStore(services: Services): AppStore {
  const extra: StoreServices = {
    ...services,
    database: createDatabase(services.sqlite),
    draftRecords: createRecordStore(services.draftStorage),
    settingsRecords: createRecordStore(services.settingsStorage),
  };
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreServices
  >({ extra });

  addPersistenceListeners(startListening);
  addSubscriptionListeners(startListening);
  addSettingsListeners(startListening);
  addLibraryListeners(startListening);
  addExportListeners(startListening);
  addBackupListeners(startListening);
  addRecordingListeners(startListening);
  addScanListeners(startListening);
  // Listeners run in this order. A draft's record must be removed after those
  // of its captures, or a kill in between would recreate the draft from them.
  addDraftListeners(startListening);

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      ...loadPersistedSlices(extra.settingsRecords),
      drafts: loadDrafts(extra.draftRecords),
    },
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These debug checks traverse the whole transcript on each partial result.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(baseApi.middleware),
  });
  // The store outlives the React tree when Android destroys the activity.
  services.device.addForegroundListener(isInForeground =>
    store.dispatch(isInForeground ? appForegrounded() : appBackgrounded()),
  );
  store.dispatch(appLaunched());
  return store;
}
