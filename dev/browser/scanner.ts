import type { Permissions } from '../../src/services/permissions/types';
import type { Scanner } from '../../src/services/scanner/types';
import type { FakeFileSystem } from '../../test/fileSystem.fake';
import { createFakeScanner } from '../../test/scanner.fake';
import { getPreviewOption } from './previewOptions';
import { drawSamplePage, SAMPLE_PAGE_COUNT } from './samplePages';

function chooseImageFiles(): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: true });
  return new Promise(resolve => {
    input.addEventListener('change', () =>
      resolve(Array.from(input.files ?? [])),
    );
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/**
 * Imports real files; the camera options return sample pages. The preview
 * option `scanner=unavailable` makes the document scanner fail.
 */
export function createBrowserScanner(
  fileSystem: FakeFileSystem,
  permissions: Permissions,
): Scanner {
  const scanner = createFakeScanner(fileSystem, permissions);

  async function setNextImages(images: Blob[]): Promise<void> {
    const buffers = await Promise.all(images.map(image => image.arrayBuffer()));
    scanner.nextImages = buffers.map(buffer => new Uint8Array(buffer));
  }

  return {
    async scanDocument() {
      if (getPreviewOption('scanner') === 'unavailable') {
        return { status: 'unavailable' };
      }
      const pageIndexes = [...Array(SAMPLE_PAGE_COUNT).keys()];
      await setNextImages(await Promise.all(pageIndexes.map(drawSamplePage)));
      return scanner.scanDocument();
    },
    async takePhoto() {
      await setNextImages([await drawSamplePage(scanner.launchCount)]);
      return scanner.takePhoto();
    },
    async importPhotos(maxImageCount) {
      await setNextImages(await chooseImageFiles());
      return scanner.importPhotos(maxImageCount);
    },
    listTemporaryImages: scanner.listTemporaryImages,
  };
}
