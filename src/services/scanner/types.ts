export type CaptureResult =
  | { status: 'captured'; imageUris: string[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface Scanner {
  scanDocument(): Promise<CaptureResult>;
  takePhoto(): Promise<CaptureResult>;
  importPhotos(maxImageCount: number): Promise<CaptureResult>;
}
