import type { Permissions } from '../../src/services/permissions/types';
import type { Scanner } from '../../src/services/scanner/types';
import type { FakeFileSystem } from '../../test/fileSystem.fake';
import { createFakeScanner } from '../../test/scanner.fake';
import { chooseFiles } from './chooseFiles';
import { getPreviewOption } from './previewOptions';
import { drawSamplePage, SAMPLE_PAGE_COUNT } from './samplePages';

/**
 * Imports real files; the camera options return sample pages. The preview
 * option `scanner=unavailable` makes the document scanner fail, and
 * `capture=unavailable` also the camera and the picker.
 */
export function createBrowserScanner(
  fileSystem: FakeFileSystem,
  permissions: Permissions,
): Scanner {
  const scanner = createFakeScanner(fileSystem, permissions);
  scanner.isAvailable = getPreviewOption('capture') !== 'unavailable';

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
      await setNextImages(
        await chooseFiles({ accept: 'image/*', multiple: true }),
      );
      return scanner.importPhotos(maxImageCount);
    },
    listTemporaryImages: scanner.listTemporaryImages,
  };
}
