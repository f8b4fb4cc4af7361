export interface PickedFile {
  /** Lets the caller refuse a file without copying it. If null, measure the copy. */
  byteCount: number | null;
  /** Call it at most once. The directory of `destinationPath` must exist. */
  saveCopy(destinationPath: string): Promise<void>;
}

export interface DocumentPicker {
  /** Offers files of every type. Resolves to null on cancel. */
  pickFile(): Promise<PickedFile | null>;
}
