const STORAGE_KEY = 'previewOptions';

// Navigation rewrites the URL, so the options are kept for a reload of the tab.
if (
  location.search !== '' &&
  performance
    .getEntriesByType('navigation')
    .every(entry => (entry as PerformanceNavigationTiming).type !== 'reload')
) {
  sessionStorage.setItem(STORAGE_KEY, location.search);
}

const options = new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? '');

/** Returns a URL parameter of the preview. `docs/development.md` lists them. */
export function getPreviewOption(name: string): string | null {
  return options.get(name);
}
