import type { Services } from '../../src/services/types';
import { createFakeClipboard } from '../../test/clipboard.fake';
import type { FakeFileSystem } from '../../test/fileSystem.fake';
import { createFakePdfRenderer } from '../../test/pdfRenderer.fake';
import { createFakeShareSheet } from '../../test/shareSheet.fake';

export function createBrowserSharingServices(
  fileSystem: FakeFileSystem,
): Pick<Services, 'clipboard' | 'pdfRenderer' | 'shareSheet'> {
  return {
    clipboard: createFakeClipboard(),
    pdfRenderer: createFakePdfRenderer(fileSystem),
    shareSheet: createFakeShareSheet(),
  };
}
