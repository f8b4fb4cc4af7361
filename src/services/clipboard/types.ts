export interface Clipboard {
  /** Rejects if the system did not accept `text`. */
  setText(text: string): Promise<void>;
}
