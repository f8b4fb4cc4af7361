// Markers are stored in note bodies and matched later, so they are not localized.
const PAGE_MARKER = /\[(?:No text found on|Could not read) page \d+\]/g;

export function formatEmptyPageMarker(pageNumber: number): string {
  return `[No text found on page ${pageNumber}]`;
}

export function formatFailedPageMarker(pageNumber: number): string {
  return `[Could not read page ${pageNumber}]`;
}

/** Keeps the whitespace around each marker. */
export function removePageMarkers(text: string): string {
  return text.replace(PAGE_MARKER, '');
}
