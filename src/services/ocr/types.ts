export interface Ocr {
  /** BCP-47 tags of the languages that the platform's recognizer reads. */
  getLanguages(): Promise<string[]>;
  /**
   * Resolves to the page's text in reading order, or "" if it has none.
   * Rejects if the image cannot be read.
   */
  recognize(imageUri: string, language: string): Promise<string>;
}
