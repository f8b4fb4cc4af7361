import { i18n } from '../i18n';
import type { CaptureResult, Scanner } from '../services/scanner/types';
import { snackbarDismissed, snackbarShown } from '../store/snackbarSlice';
import type { AppThunk, RootState } from '../store/types';
import { requestAccess, type GatedAction } from '../subscription/access';
import { selectIsPro } from '../subscription/entitlementSlice';
import { ignoreCleanupError, removeTemporaryImages } from './imageCleanup';
import { appendPages, getImageDirectory } from './pageImages';
import {
  MAX_FREE_PAGE_COUNT,
  MAX_IMPORT_IMAGE_COUNT,
  type CaptureMethod,
  type Scan,
} from './scan';
import {
  captureEnded,
  captureStarted,
  scanAdded,
  selectScan,
} from './scanSlice';

/** The number of images that the next import may add. */
function selectImportLimit(state: RootState, scan: Scan): number {
  return selectIsPro(state)
    ? MAX_IMPORT_IMAGE_COUNT
    : Math.max(0, MAX_FREE_PAGE_COUNT - scan.pages.length);
}

function selectGatedAction(
  state: RootState,
  scan: Scan,
  method: CaptureMethod,
): GatedAction | null {
  if (method !== 'import') {
    return 'useCamera';
  }
  if (selectImportLimit(state, scan) === 0) {
    return 'scanMorePages';
  }
  return scan.isCounted ? null : 'scan';
}

function requestImages(
  scanner: Scanner,
  method: CaptureMethod,
  maxImageCount: number,
): Promise<CaptureResult> {
  switch (method) {
    case 'document':
      return scanner.scanDocument();
    case 'photo':
      return scanner.takePhoto();
    case 'import':
      return scanner.importPhotos(maxImageCount);
  }
}

function runCapture(
  scan: Scan,
  method: CaptureMethod,
): AppThunk<Promise<CaptureResult['status']>> {
  return async (dispatch, getState, { fileSystem, scanner }) => {
    const maxImageCount =
      method === 'import' ? selectImportLimit(getState(), scan) : Infinity;
    // A full disk fails here, before the user has photographed any page.
    await fileSystem.createDirectory(getImageDirectory(fileSystem, scan.id));
    const result = await requestImages(scanner, method, maxImageCount);
    if (result.status === 'captured') {
      const { imagePaths } = result;
      await dispatch(
        appendPages(scan.id, method, imagePaths.slice(0, maxImageCount)),
      );
      if (imagePaths.length > maxImageCount) {
        const plan = selectIsPro(getState()) ? 'pro' : 'free';
        const message = i18n.t(`scan.tooManyImages.${plan}`, {
          addedCount: maxImageCount,
          selectedCount: imagePaths.length,
        });
        dispatch(snackbarShown({ message }));
      }
    }
    return result.status;
  };
}

/** Applies the Pro gate, opens the camera or the picker, and appends its images to the scan. */
export function capturePages(
  scan: Scan,
  method: CaptureMethod,
): AppThunk<Promise<CaptureResult['status']>> {
  const scanId = scan.id;
  return async (dispatch, getState) => {
    const gatedAction = selectGatedAction(getState(), scan, method);
    const isAllowed =
      !gatedAction || (await dispatch(requestAccess(gatedAction)));
    // The picker holds one callback, so a second call would lose the first result.
    if (!isAllowed || selectScan(getState(), scanId)?.pendingCapture) {
      return 'cancelled';
    }
    // Undoing a deletion after this capture could exceed the page limit.
    dispatch(snackbarDismissed());
    dispatch(scanAdded(scan));
    dispatch(captureStarted({ scanId, method }));
    try {
      return await dispatch(runCapture(scan, method));
    } catch {
      dispatch(snackbarShown({ message: i18n.t('scan.pagesNotAdded') }));
      return 'cancelled';
    } finally {
      dispatch(captureEnded({ scanId }));
      dispatch(removeTemporaryImages()).catch(ignoreCleanupError);
    }
  };
}

/**
 * Appends the photos of a capture during which the process was killed, as
 * Android does when the camera needs memory. An import is not recovered: its
 * copies have no order, and the originals remain in the photo library.
 */
export function recoverCapture({
  id: scanId,
  pendingCapture,
}: Scan): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileSystem, scanner }) => {
    try {
      if (pendingCapture === 'document' || pendingCapture === 'photo') {
        const paths = await scanner.listTemporaryImages();
        const sizes = await Promise.all(paths.map(fileSystem.getFileSize));
        // The picker creates an empty file before it opens the camera.
        const imagePaths = paths.filter((_path, index) => sizes[index] !== 0);
        await dispatch(appendPages(scanId, pendingCapture, imagePaths));
      }
    } finally {
      dispatch(captureEnded({ scanId }));
    }
  };
}
