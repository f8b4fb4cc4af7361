import { createKeyValueStorageAdapter } from '../../src/services/keyValueStorage/keyValueStorageAdapter';
import type { Services } from '../../src/services/types';
import { createFakeAnalytics } from '../../test/analytics.fake';
import { fakeConfig } from '../../test/config.fake';
import { createFakeNetwork } from '../../test/network.fake';
import { createFakePermissions } from '../../test/permissions.fake';
import { createBrowserBilling } from './billing';
import { createBrowserDevice } from './device';
import { createBrowserDocumentPicker } from './documentPicker';
import { createBrowserDraftStorage } from './draftStorage';
import { createBrowserFileSystem } from './fileSystem';
import { createBrowserOcr } from './ocr';
import { getPreviewOption } from './previewOptions';
import { createBrowserScanner } from './scanner';
import { createBrowserSharingServices } from './sharing';
import { createBrowserSpeechServices } from './speech';
import { createBrowserSqlite } from './sqlite';
import { createBrowserTranslator } from './translator';

export function createBrowserServices(): Services {
  const fileSystem = createBrowserFileSystem();
  const permissions = createFakePermissions(
    getPreviewOption('denied')?.split(','),
  );
  return {
    ...createBrowserSharingServices(fileSystem),
    ...createBrowserSpeechServices(),
    analytics: createFakeAnalytics(),
    billing: createBrowserBilling(),
    config: fakeConfig,
    device: createBrowserDevice(),
    documentPicker: createBrowserDocumentPicker(fileSystem),
    draftStorage: createBrowserDraftStorage(),
    fileSystem,
    network: createFakeNetwork({
      isOnline: getPreviewOption('network') !== 'offline',
    }),
    ocr: createBrowserOcr(),
    permissions,
    scanner: createBrowserScanner(fileSystem, permissions),
    settingsStorage: createKeyValueStorageAdapter('settings'),
    sqlite: createBrowserSqlite(fileSystem),
    translator: createBrowserTranslator(),
  };
}
