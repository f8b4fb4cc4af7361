export interface DocumentPicker {
  /** Resolves to the path of a cached copy of the selected file, or null on cancel. */
  pickFile(): Promise<string | null>;
}
