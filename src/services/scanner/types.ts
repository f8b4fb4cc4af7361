export type CaptureFailure = 'denied' | 'unavailable';

export type CaptureResult =
  /** A path can lack a file, for example an iCloud photo that did not download. */
  | { status: 'captured'; imagePaths: string[] }
  | { status: 'cancelled' | CaptureFailure };

/** The three capture functions report a failure as a status and do not reject. */
export interface Scanner {
  scanDocument(): Promise<CaptureResult>;
  takePhoto(): Promise<CaptureResult>;
  /** Some Android pickers return more than `maxImageCount`, which must be positive. */
  importPhotos(maxImageCount: number): Promise<CaptureResult>;
  /**
   * Resolves to the paths of the files that the camera, the document scanner
   * and the picker created, in page order. Never lists a user's original.
   */
  listTemporaryImages(): Promise<string[]>;
}
