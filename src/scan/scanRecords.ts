import type { RecordStore } from '../store/recordStore';
import { scanSchema, type Scan } from './scan';

const SCAN_KEY_PREFIX = 'scan/';

export function getScanKey(scanId: string): string {
  return SCAN_KEY_PREFIX + scanId;
}

/** Also true for an unreadable record, and for its archived copy under a prefixed key. */
export function hasScanRecord(records: RecordStore, scanId: string): boolean {
  return records.listKeys('').some(key => key.includes(getScanKey(scanId)));
}

/** Skips records that fail validation; `records` keeps and reports them. */
export function loadScans(records: RecordStore): Scan[] {
  return records
    .listKeys(SCAN_KEY_PREFIX)
    .flatMap(key => records.readRecord(key, scanSchema) ?? []);
}
