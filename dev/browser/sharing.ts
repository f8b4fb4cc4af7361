import type { ShareSheet } from '../../src/services/shareSheet/types';
import type { Services } from '../../src/services/types';
import type { FakeFileSystem } from '../../test/fileSystem.fake';
import { createFakePdfRenderer } from '../../test/pdfRenderer.fake';
import { getPreviewOption } from './previewOptions';

const SLOW_RENDER_MS = 15_000;

function downloadFile(fileName: string, content: BlobPart): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Whatever the app shares is downloaded. */
function createBrowserShareSheet(fileSystem: FakeFileSystem): ShareSheet {
  return {
    shareText: async text => downloadFile('Shared text.txt', text),
    async shareFile(path, mimeType) {
      // The fake renderer's "PDF" is the HTML page that a phone would print.
      const suffix = mimeType === 'application/pdf' ? '.html' : '';
      downloadFile(
        path.slice(path.lastIndexOf('/') + 1) + suffix,
        fileSystem.files.get(path) as BlobPart,
      );
      return { isShared: true };
    },
  };
}

/** Preview option: `pdf=slow|failing`. */
export function createBrowserSharingServices(
  fileSystem: FakeFileSystem,
): Pick<Services, 'clipboard' | 'pdfRenderer' | 'shareSheet'> {
  return {
    clipboard: { setText: text => navigator.clipboard.writeText(text) },
    pdfRenderer: createFakePdfRenderer(fileSystem, {
      delayMs: getPreviewOption('pdf') === 'slow' ? SLOW_RENDER_MS : 0,
      isFailing: getPreviewOption('pdf') === 'failing',
    }),
    shareSheet: createBrowserShareSheet(fileSystem),
  };
}
