import { selectUnsavedDrafts } from '../src/drafts/draftsSlice';
import { selectRecordingStatus } from '../src/recording/recordingSlice';
import { startRecording } from '../src/recording/recordingThunks';
import { createAppStore } from '../src/store/createAppStore';
import type { AppStore } from '../src/store/types';
import {
  createServicesAfterKill,
  createTestServices,
  seedUserState,
  type TestServices,
  type UserState,
} from './testServices';

/** Starts a recording in a store without a screen, on fake timers. The user is a subscriber by default. */
export async function startStoreRecording({
  services = createTestServices(),
  draftId,
  ...userState
}: UserState & { services?: TestServices; draftId?: string } = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  await seedUserState(services, { entitlement: 'active', ...userState });
  const store = createAppStore(services);
  await store.dispatch(
    startRecording({ language: 'en-US', draftId, isScreenOpen: () => true }),
  );
  await advanceTimers();
  return {
    ...services,
    services,
    store,
    getStatus: () => selectRecordingStatus(store.getState()),
  };
}

export const advanceTimers = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

export const getDrafts = (store: AppStore) =>
  selectUnsavedDrafts(store.getState());

export const getDraftsAfterKill = (services: TestServices) =>
  getDrafts(createAppStore(createServicesAfterKill(services)));
