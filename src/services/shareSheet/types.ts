/** Dismissing the sheet resolves normally. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** `path` must be inside `FileSystem.cacheDirectory`. */
  shareFile(path: string, mimeType: string): Promise<{ isShared: boolean }>;
}
