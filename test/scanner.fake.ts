import type { Permissions } from '../src/services/permissions/types';
import type { CaptureResult, Scanner } from '../src/services/scanner/types';
import type { FakeFileSystem } from './fileSystem.fake';

export function createFakeScanner(
  fileSystem: FakeFileSystem,
  permissions: Permissions,
): Scanner {
  void [fileSystem, permissions];
  const cancelCapture = async (): Promise<CaptureResult> => ({
    status: 'cancelled',
  });
  return {
    scanDocument: cancelCapture,
    takePhoto: cancelCapture,
    importPhotos: cancelCapture,
  };
}
