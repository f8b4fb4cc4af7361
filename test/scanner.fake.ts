import type { Permissions } from '../src/services/permissions/types';
import { listTemporaryImages } from '../src/services/scanner/temporaryImages';
import type { CaptureResult, Scanner } from '../src/services/scanner/types';
import type { FakeFileSystem, FileContent } from './fileSystem.fake';

export interface FakeScanner extends Scanner {
  /**
   * The file contents of the next capture; null gives a path without a file.
   * An empty list cancels. The fake `Ocr` reads a file's content as its text.
   */
  nextImages: (FileContent | null)[];
  /** The time between writing the files and reporting them. */
  delayMs: number;
  isAvailable: boolean;
  /** The number of times that a camera or picker opened. */
  launchCount: number;
  lastMaxImageCount: number | null;
}

export function createFakeScanner(
  fileSystem: FakeFileSystem,
  permissions: Permissions,
): FakeScanner {
  function writeImage(content: FileContent | null, index: number): string {
    const path = `${fileSystem.cacheDirectory}/rn_image_picker_lib_temp_${index}_${scanner.launchCount}.jpg`;
    if (content !== null) {
      fileSystem.files.set(path, content);
    }
    return path;
  }

  async function captureImages(): Promise<CaptureResult> {
    if (!scanner.isAvailable) {
      return { status: 'unavailable' };
    }
    scanner.launchCount += 1;
    const imagePaths = scanner.nextImages.map(writeImage);
    scanner.nextImages = [];
    if (scanner.delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, scanner.delayMs));
    }
    return imagePaths.length > 0
      ? { status: 'captured', imagePaths }
      : { status: 'cancelled' };
  }

  async function captureWithCamera(): Promise<CaptureResult> {
    const isGranted = await permissions.requestPermission('camera');
    return isGranted ? captureImages() : { status: 'denied' };
  }

  const scanner: FakeScanner = {
    nextImages: [],
    delayMs: 0,
    isAvailable: true,
    launchCount: 0,
    lastMaxImageCount: null,
    scanDocument: captureWithCamera,
    takePhoto: captureWithCamera,
    // Ignores the limit, as some Android pickers do.
    importPhotos(maxImageCount) {
      scanner.lastMaxImageCount = maxImageCount;
      return captureImages();
    },
    listTemporaryImages: () => listTemporaryImages(fileSystem),
  };
  return scanner;
}
