import type { RecordStore } from '../store/recordStore';
import { scanSchema, type Scan } from './scan';

const SCAN_KEY_PREFIX = 'scan/';

export function getScanKey(scanId: string): string {
  return SCAN_KEY_PREFIX + scanId;
}

/** Includes the records that fail validation. */
export function listStoredScanIds(records: RecordStore): string[] {
  return records
    .listKeys(SCAN_KEY_PREFIX)
    .map(key => key.slice(SCAN_KEY_PREFIX.length));
}

/** Skips records that fail validation; `records` keeps and reports them. */
export function loadScans(records: RecordStore): Scan[] {
  return records
    .listKeys(SCAN_KEY_PREFIX)
    .flatMap(key => records.readRecord(key, scanSchema) ?? []);
}
