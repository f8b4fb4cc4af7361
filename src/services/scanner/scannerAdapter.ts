import { Platform } from 'react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { FileSystem } from '../fileSystem/types';
import type { Permissions } from '../permissions/types';
import { listTemporaryImages } from './temporaryImages';
import type { CaptureResult, Scanner } from './types';

const FILE_SCHEME = 'file://';
const DOCUMENT_JPEG_QUALITY = 90;

function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

// A cancelled session has no list of images; Android can also return an empty one.
function createResult(imageUris: string[] = []): CaptureResult {
  return imageUris.length > 0
    ? { status: 'captured', imagePaths: imageUris.map(convertUriToPath) }
    : { status: 'cancelled' };
}

function convertPickerResponse({
  errorCode,
  assets,
}: ImagePickerResponse): CaptureResult {
  if (errorCode) {
    return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  return createResult(assets?.flatMap(asset => asset.uri ?? []));
}

export function createScannerAdapter(
  fileSystem: FileSystem,
  permissions: Permissions,
): Scanner {
  // Neither library checks the camera permission, and the document scanner
  // rejects with one code for every cause.
  async function captureWithCamera(
    openCamera: () => Promise<CaptureResult>,
  ): Promise<CaptureResult> {
    try {
      const isGranted = await permissions.requestPermission('camera');
      return isGranted ? await openCamera() : { status: 'denied' };
    } catch {
      return { status: 'unavailable' };
    }
  }

  return {
    scanDocument: () =>
      captureWithCamera(async () => {
        const { scannedImages } = await DocumentScanner.scanDocument({
          croppedImageQuality: DOCUMENT_JPEG_QUALITY,
        });
        return createResult(scannedImages);
      }),
    takePhoto: () =>
      captureWithCamera(() =>
        launchCamera({ mediaType: 'photo' }).then(convertPickerResponse),
      ),
    importPhotos: maxImageCount =>
      launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxImageCount,
        // In any other mode, Android decodes a HEIC image at full size to
        // convert it, then deletes the source file.
        assetRepresentationMode:
          Platform.OS === 'android' ? 'current' : 'compatible',
      }).then(convertPickerResponse),
    listTemporaryImages: () => listTemporaryImages(fileSystem),
  };
}
