import {
  createFakeBilling,
  type FakeEntitlementStatus,
} from '../dev/billing.fake';
import type { Services } from '../src/services/types';
import { settingsSlice, type Settings } from '../src/settings/settingsSlice';
import { createRecordStore } from '../src/store/recordStore';
import { quotaSlice, type Quota } from '../src/subscription/quotaSlice';
import { createFakeAnalytics } from './analytics.fake';
import { createFakeClipboard } from './clipboard.fake';
import { fakeConfig } from './config.fake';
import { createFakeDevice } from './device.fake';
import { createFakeDocumentPicker } from './documentPicker.fake';
import { createFakeFileSystem } from './fileSystem.fake';
import { createFakeKeyValueStorage } from './keyValueStorage.fake';
import { createFakeNetwork } from './network.fake';
import { createNodeSqlite } from './nodeSqlite';
import { createFakeOcr } from './ocr.fake';
import { createFakePdfRenderer } from './pdfRenderer.fake';
import { createFakePermissions } from './permissions.fake';
import { createFakeRecordingSession } from './recordingSession.fake';
import { createFakeScanner } from './scanner.fake';
import { createFakeShareSheet } from './shareSheet.fake';
import { createFakeSpeech } from './speech.fake';
import { createFakeTranslator } from './translator.fake';

export type TestServices = ReturnType<typeof createTestServices>;

/** The services of a fresh installation. */
export function createTestServices(fileSystem = createFakeFileSystem()) {
  const permissions = createFakePermissions();
  return {
    analytics: createFakeAnalytics(),
    billing: createFakeBilling(),
    clipboard: createFakeClipboard(),
    config: { ...fakeConfig },
    device: createFakeDevice(),
    documentPicker: createFakeDocumentPicker(fileSystem),
    draftStorage: createFakeKeyValueStorage(),
    fileSystem,
    network: createFakeNetwork(),
    ocr: createFakeOcr(fileSystem),
    pdfRenderer: createFakePdfRenderer(fileSystem),
    permissions,
    recordingSession: createFakeRecordingSession(),
    scanner: createFakeScanner(fileSystem, permissions),
    settingsStorage: createFakeKeyValueStorage(),
    shareSheet: createFakeShareSheet(),
    speech: createFakeSpeech(),
    sqlite: createNodeSqlite(),
    translator: createFakeTranslator(),
  } satisfies Services;
}

/** The services that a new process gets if the one using `services` is killed now. */
export function createServicesAfterKill(services: TestServices): TestServices {
  return {
    ...createTestServices(
      createFakeFileSystem(new Map(services.fileSystem.files)),
    ),
    billing: services.billing,
    draftStorage: createFakeKeyValueStorage({
      values: new Map(services.draftStorage.values),
    }),
    settingsStorage: createFakeKeyValueStorage({
      values: new Map(services.settingsStorage.values),
    }),
    sqlite: services.sqlite,
  };
}

export interface UserState {
  entitlement?: FakeEntitlementStatus;
  quota?: Partial<Quota>;
  settings?: Partial<Settings>;
}

/** Stores what earlier launches would have left. */
export async function seedUserState(
  services: TestServices,
  { entitlement, quota, settings }: UserState,
) {
  const records = createRecordStore(services.settingsStorage);
  if (entitlement) {
    services.billing.setEntitlement(entitlement);
    records.writeRecord('entitlement', {
      ...(await services.billing.getEntitlement()),
      lastCheckedAt: new Date().toISOString(),
    });
  }
  if (quota) {
    records.writeRecord('quota', { ...quotaSlice.getInitialState(), ...quota });
  }
  if (settings) {
    records.writeRecord('settings', {
      ...settingsSlice.getInitialState(),
      ...settings,
    });
  }
}
