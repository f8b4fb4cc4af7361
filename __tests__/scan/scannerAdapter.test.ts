import { Platform } from 'react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createScannerAdapter } from '../../src/services/scanner/scannerAdapter';
import { createFakeFileSystem } from '../../test/fileSystem.fake';
import { createFakePermissions } from '../../test/permissions.fake';

jest.mock('react-native-document-scanner-plugin', () => ({
  scanDocument: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const scanDocument = DocumentScanner.scanDocument as jest.Mock;

function createScanner(deniedPermissions: string[] = []) {
  return createScannerAdapter(
    createFakeFileSystem(),
    createFakePermissions(deniedPermissions),
  );
}

beforeEach(() => jest.clearAllMocks());

test('scanned file URIs become decoded paths in page order', async () => {
  scanDocument.mockResolvedValue({
    status: 'success',
    scannedImages: ['file:///My%20App/2.jpg', 'file:///My%20App/1.jpg'],
  });
  expect(await createScanner().scanDocument()).toEqual({
    status: 'captured',
    imagePaths: ['/My App/2.jpg', '/My App/1.jpg'],
  });
});

test.each([{ status: 'cancel' }, { status: 'success', scannedImages: [] }])(
  'the scanner response %j is a cancellation',
  async response => {
    scanDocument.mockResolvedValue(response);
    expect(await createScanner().scanDocument()).toEqual({
      status: 'cancelled',
    });
  },
);

test('a scanner that fails to start is unavailable', async () => {
  scanDocument.mockRejectedValue(new Error('document scan error'));
  expect(await createScanner().scanDocument()).toEqual({
    status: 'unavailable',
  });
});

test.each([
  ['scanDocument', scanDocument],
  ['takePhoto', launchCamera],
] as const)(
  '%s does not open a denied camera',
  async (methodName, openCamera) => {
    expect(await createScanner(['camera'])[methodName]()).toEqual({
      status: 'denied',
    });
    expect(openCamera).not.toHaveBeenCalled();
  },
);

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others' }, 'unavailable'],
] as const)(
  'the camera response %j has the status %s',
  async (response, status) => {
    jest.mocked(launchCamera).mockResolvedValue(response);
    expect(await createScanner().takePhoto()).toEqual({ status });
  },
);

test('an import returns the copy and not the original', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [
      { uri: 'file:///cache/copy.jpg', originalPath: '/DCIM/original.jpg' },
    ],
  });
  expect(await createScanner().importPhotos(10)).toEqual({
    status: 'captured',
    imagePaths: ['/cache/copy.jpg'],
  });
});

test.each([
  ['ios', 'compatible'],
  ['android', 'current'],
] as const)(
  'an import on %s requests the %s representation without resizing',
  async (platform, assetRepresentationMode) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
    await createScanner().importPhotos(4);
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 4,
      assetRepresentationMode,
    });
  },
);

test('temporary scanner files are listed in page order', async () => {
  const getPath = (index: number) =>
    `/cache/DOCUMENT_SCAN_${index}_20270108_101500.jpg`;
  const fileSystem = createFakeFileSystem(
    new Map([10, 2, 0].map(index => [getPath(index), 'Image'])),
  );
  const scanner = createScannerAdapter(fileSystem, createFakePermissions());
  expect(await scanner.listTemporaryImages()).toEqual([0, 2, 10].map(getPath));
});
