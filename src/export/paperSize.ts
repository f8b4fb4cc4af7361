import type { PaperSize } from '../services/pdfRenderer/paper';

// The regions whose paperSize is US-Letter in the Unicode CLDR.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode && LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4';
}
