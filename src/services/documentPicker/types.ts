export interface PickedFile {
  /** Null if the document provider does not report a size. */
  byteCount: number | null;
  /** Call it at most once. The directory of `destinationPath` must exist. */
  saveCopy(destinationPath: string): Promise<void>;
}

export interface DocumentPicker {
  /** Offers files of every type. Resolves to null on cancel. */
  pickFile(): Promise<PickedFile | null>;
}
