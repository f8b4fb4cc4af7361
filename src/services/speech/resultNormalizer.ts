import type { SpeechResult } from './types';

export interface NativeResult {
  /** Trimmed. Empty for `nomatch` and for a result without a transcript. */
  text: string;
  isFinal: boolean;
  atMs: number;
}

/** Converts the native results of one run into results that neither lose nor repeat words. */
export type ResultNormalizer = (result: NativeResult) => SpeechResult[];

const DUPLICATE_FINAL_INTERVAL_MS = 100;

/** Android reports each utterance separately, but a final result can be empty or delivered twice. */
export function createAndroidNormalizer(): ResultNormalizer {
  let previous: NativeResult = { text: '', isFinal: true, atMs: 0 };
  return result => {
    const text = result.text || (previous.isFinal ? '' : previous.text);
    const isDuplicate =
      result.isFinal &&
      previous.isFinal &&
      previous.text === text &&
      result.atMs - previous.atMs <= DUPLICATE_FINAL_INTERVAL_MS;
    if (text === '' || isDuplicate) {
      return [];
    }
    previous = { ...result, text };
    return [{ type: result.isFinal ? 'final' : 'partial', text }];
  };
}
