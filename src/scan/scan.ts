import * as v from 'valibot';
import type { Capture } from '../drafts/draft';
import { PARAGRAPH_SEPARATOR } from '../utils/text';
import { formatEmptyPageMarker, formatFailedPageMarker } from './pageMarkers';

export const MAX_IMPORT_IMAGE_COUNT = 10;
export const MAX_FREE_PAGE_COUNT = 10;
/** Both platforms' recognizers read it. */
export const DEFAULT_SCAN_LANGUAGE = 'en-US';

export const CAPTURE_METHODS = ['document', 'photo', 'import'] as const;
export type CaptureMethod = (typeof CAPTURE_METHODS)[number];

const pageSchema = v.object({
  id: v.string(),
  /** Relative to the document directory, whose absolute path changes when iOS updates the app. */
  imagePath: v.string(),
  method: v.picklist(CAPTURE_METHODS),
  status: v.picklist(['pending', 'done', 'empty', 'failed']),
  text: v.string(),
});

export const scanSchema = v.object({
  id: v.string(),
  /** The draft that receives the text, if that draft still exists by then. */
  draftId: v.nullable(v.string()),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  /** The language of the results in `pages`. */
  language: v.string(),
  /** True once a page was recognized. The quota no longer applies to this scan. */
  isCounted: v.boolean(),
  /** Set while the camera or the picker is open. */
  pendingCapture: v.nullable(v.picklist(CAPTURE_METHODS)),
  pages: v.array(pageSchema),
});

export type ScanPage = v.InferOutput<typeof pageSchema>;
export type PageResult = Pick<ScanPage, 'status' | 'text'>;
export type Scan = v.InferOutput<typeof scanSchema>;

export const FAILED_PAGE_RESULT: PageResult = { status: 'failed', text: '' };

export function createScan(id: string, draftId: string | null): Scan {
  return {
    id,
    draftId,
    createdAt: new Date().toISOString(),
    language: DEFAULT_SCAN_LANGUAGE,
    isCounted: false,
    pendingCapture: null,
    pages: [],
  };
}

export function countPages(scan: Scan, status: ScanPage['status']): number {
  return scan.pages.filter(page => page.status === status).length;
}

/** Returns -1 if no page has `status`. */
export function findPageIndex(scan: Scan, status: ScanPage['status']): number {
  return scan.pages.findIndex(page => page.status === status);
}

function getPageText(page: ScanPage, index: number): string {
  switch (page.status) {
    case 'done':
      return page.text;
    case 'empty':
      return formatEmptyPageMarker(index + 1);
    default:
      return formatFailedPageMarker(index + 1);
  }
}

export function createCaptureFromScan(scan: Scan, draftId: string): Capture {
  const { id, pages, language, createdAt } = scan;
  return {
    id,
    draftId,
    text: pages.map(getPageText).join(PARAGRAPH_SEPARATOR),
    source: pages.every(page => page.method === 'import') ? 'import' : 'scan',
    language,
    pageCount: pages.length,
    durationSec: null,
    createdAt,
  };
}
