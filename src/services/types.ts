import type { Analytics } from './analytics/types';
import type { Billing } from './billing/types';
import type { Clipboard } from './clipboard/types';
import type { AppConfig } from './config/types';
import type { Device } from './device/types';
import type { DocumentPicker } from './documentPicker/types';
import type { FileSystem } from './fileSystem/types';
import type { KeyValueStorage } from './keyValueStorage/types';
import type { Network } from './network/types';
import type { Ocr } from './ocr/types';
import type { PdfRenderer } from './pdfRenderer/types';
import type { Permissions } from './permissions/types';
import type { RecordingSession } from './recordingSession/types';
import type { Scanner } from './scanner/types';
import type { ShareSheet } from './shareSheet/types';
import type { Speech } from './speech/types';
import type { Sqlite } from './sqlite/types';
import type { Translator } from './translator/types';

/** Every capability outside JavaScript. An entry point passes adapters or fakes. */
export interface Services {
  analytics: Analytics;
  billing: Billing;
  clipboard: Clipboard;
  config: AppConfig;
  device: Device;
  documentPicker: DocumentPicker;
  /** Drafts, recordings in progress and unfinished scans. */
  draftStorage: KeyValueStorage;
  fileSystem: FileSystem;
  network: Network;
  ocr: Ocr;
  pdfRenderer: PdfRenderer;
  permissions: Permissions;
  recordingSession: RecordingSession;
  scanner: Scanner;
  /** Settings, quota and the entitlement cache. */
  settingsStorage: KeyValueStorage;
  shareSheet: ShareSheet;
  speech: Speech;
  sqlite: Sqlite;
  translator: Translator;
}
