import type { SpeechResult } from './types';

export interface NativeResult {
  /** Trimmed. Empty for `nomatch` and for a result without a transcript. */
  text: string;
  isFinal: boolean;
  atMs: number;
}

/** Converts the native results of one run into results of bounded length that neither lose nor repeat words. */
export type ResultNormalizer = (result: NativeResult) => SpeechResult[];
