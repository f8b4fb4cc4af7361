import { createAnalyticsAdapter } from './analytics/analyticsAdapter';
import { createBillingAdapter } from './billing/billingAdapter';
import { createClipboardAdapter } from './clipboard/clipboardAdapter';
import { createConfigAdapter } from './config/configAdapter';
import { createDeviceAdapter } from './device/deviceAdapter';
import { createDocumentPickerAdapter } from './documentPicker/documentPickerAdapter';
import { createFileSystemAdapter } from './fileSystem/fileSystemAdapter';
import { createKeyValueStorageAdapter } from './keyValueStorage/keyValueStorageAdapter';
import { createNetworkAdapter } from './network/networkAdapter';
import { createOcrAdapter } from './ocr/ocrAdapter';
import { createPdfRendererAdapter } from './pdfRenderer/pdfRendererAdapter';
import { createPermissionsAdapter } from './permissions/permissionsAdapter';
import { createRecordingSessionAdapter } from './recordingSession/recordingSessionAdapter';
import { createScannerAdapter } from './scanner/scannerAdapter';
import { createShareSheetAdapter } from './shareSheet/shareSheetAdapter';
import { createSpeechAdapter } from './speech/speechAdapter';
import { createSqliteAdapter } from './sqlite/sqliteAdapter';
import { createTranslatorAdapter } from './translator/translatorAdapter';
import type { Services } from './types';

export function createProductionServices(): Services {
  const config = createConfigAdapter();
  const fileSystem = createFileSystemAdapter();
  const network = createNetworkAdapter();
  const permissions = createPermissionsAdapter();
  return {
    analytics: createAnalyticsAdapter(config),
    billing: createBillingAdapter(config, network),
    clipboard: createClipboardAdapter(),
    config,
    device: createDeviceAdapter(),
    documentPicker: createDocumentPickerAdapter(),
    draftStorage: createKeyValueStorageAdapter('drafts'),
    fileSystem,
    network,
    ocr: createOcrAdapter(),
    pdfRenderer: createPdfRendererAdapter(),
    permissions,
    recordingSession: createRecordingSessionAdapter(),
    scanner: createScannerAdapter(fileSystem, permissions),
    settingsStorage: createKeyValueStorageAdapter('settings'),
    shareSheet: createShareSheetAdapter(),
    speech: createSpeechAdapter(),
    sqlite: createSqliteAdapter(),
    translator: createTranslatorAdapter(config),
  };
}
