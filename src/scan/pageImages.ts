import type { FileSystem } from '../services/fileSystem/types';
import type { AppThunk } from '../store/types';
import { FAILED_PAGE_RESULT, type CaptureMethod, type ScanPage } from './scan';
import { pageInserted, pageProcessed, selectScan } from './scanSlice';

const SCANS_DIRECTORY_NAME = 'scans';

/** Contains one directory per scan, named after the scan's id. */
export function getScansDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/${SCANS_DIRECTORY_NAME}`;
}

export function getImageDirectory(
  fileSystem: FileSystem,
  scanId: string,
): string {
  return `${getScansDirectory(fileSystem)}/${scanId}`;
}

export function getImageUri(fileSystem: FileSystem, page: ScanPage): string {
  return fileSystem.getFileUri(
    `${fileSystem.documentDirectory}/${page.imagePath}`,
  );
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Appends a page for each image. An image that cannot be stored gives a `failed` page. */
export function appendPages(
  scanId: string,
  method: CaptureMethod,
  sourcePaths: string[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, fileSystem, scanner }) => {
    // Compares names because iOS reports one file under both /var and /private/var.
    const temporaryNames = (await scanner.listTemporaryImages()).map(
      getFileName,
    );

    for (const sourcePath of sourcePaths) {
      if (!selectScan(getState(), scanId)) {
        return;
      }
      const id = device.createUuid();
      // Also for a PNG or HEIC image: decoders detect the format from the content.
      const imagePath = `${SCANS_DIRECTORY_NAME}/${scanId}/${id}.jpg`;
      const page: ScanPage = {
        id,
        imagePath,
        method,
        status: 'pending',
        text: '',
      };
      // Stored first: after a kill, the launch removes an image that has no page.
      dispatch(pageInserted({ scanId, page }));
      // A file that is not temporary may be the user's original.
      const storeImage = temporaryNames.includes(getFileName(sourcePath))
        ? fileSystem.moveFile
        : fileSystem.copyFile;
      try {
        await storeImage(
          sourcePath,
          `${fileSystem.documentDirectory}/${imagePath}`,
        );
      } catch {
        dispatch(
          pageProcessed({ scanId, pageId: id, result: FAILED_PAGE_RESULT }),
        );
      }
    }
  };
}
