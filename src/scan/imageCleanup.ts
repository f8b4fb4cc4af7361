import type { AppThunk } from '../store/types';
import {
  getFileName,
  getImageDirectory,
  getScansDirectory,
} from './pageImages';
import { hasScanRecord } from './scanRecords';
import { selectScan, selectScans } from './scanSlice';

/** The next launch repeats a cleanup that failed. */
export function ignoreCleanupError(): void {}

// Each thunk lists files first and reads the state afterwards, so a capture
// that starts in between keeps its images.

/** Removes the copies that the camera, the document scanner and the picker left. */
export function removeTemporaryImages(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { fileSystem, scanner }) => {
    const paths = await scanner.listTemporaryImages();
    if (!selectScans(getState()).some(scan => scan.pendingCapture)) {
      await Promise.allSettled(paths.map(fileSystem.removePath));
    }
  };
}

function removeUnreferencedImagesOfScan(
  scanId: string,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { draftRecords, fileSystem }) => {
    const directory = getImageDirectory(fileSystem, scanId);
    const fileNames = await fileSystem.listDirectory(directory);
    const scan = selectScan(getState(), scanId);
    if (!scan && !hasScanRecord(draftRecords, scanId)) {
      await fileSystem.removePath(directory);
    } else if (scan && !scan.pendingCapture) {
      const referencedNames = scan.pages.map(page =>
        getFileName(page.imagePath),
      );
      await Promise.allSettled(
        fileNames
          .filter(name => !referencedNames.includes(name))
          .map(name => fileSystem.removePath(`${directory}/${name}`)),
      );
    }
  };
}

/** Keeps every image of a scan whose record is unreadable. */
export function removeUnreferencedImages(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileSystem }) => {
    const scanIds = await fileSystem.listDirectory(
      getScansDirectory(fileSystem),
    );
    await Promise.allSettled(
      scanIds.map(scanId => dispatch(removeUnreferencedImagesOfScan(scanId))),
    );
  };
}
