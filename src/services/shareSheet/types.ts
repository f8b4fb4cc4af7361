/** Dismissing the sheet resolves normally. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /**
   * `path` must be inside `FileSystem.cacheDirectory`. On Android, `isShared`
   * means that an app was selected, and that app may read the file later.
   */
  shareFile(path: string, mimeType: string): Promise<{ isShared: boolean }>;
}
