import type { Translator } from '../services/translator/types';
import { trackEvent } from '../settings/trackEvent';
import type { AppThunk } from '../store/types';
import { getWordSeparator } from '../utils/text';
import type { LanguagePair } from './languagePair';
import type { TranslationFailure } from './translationApi';

interface TranslationRequest extends LanguagePair {
  chunks: string[];
  signal: AbortSignal;
  /** Called in the order of `chunks`, and never after `signal` is aborted. */
  onChunkTranslated: (translatedChunk: string) => void;
}

/** The endpoint strips surrounding whitespace, so it stays here and is put back. */
async function translateChunk(
  translator: Translator,
  chunk: string,
  { source, target, signal }: TranslationRequest,
): Promise<string> {
  const text = chunk.trim();
  if (text === '') {
    return chunk;
  }
  const startIndex = chunk.length - chunk.trimStart().length;
  return (
    chunk.slice(0, startIndex) +
    (await translator.translate(text, source, target, signal)) +
    chunk.slice(startIndex + text.length)
  );
}

/**
 * Sends one request at a time and retries none, because the endpoint bans
 * clients that exceed its rate limit. Resolves to the failure, or to null if
 * the request finished or was aborted.
 */
export function translateChunks(
  request: TranslationRequest,
): AppThunk<Promise<TranslationFailure | null>> {
  return async (dispatch, _getState, { device, network, translator }) => {
    // Auto-lock would suspend the app before the last part of a long note.
    const releaseWakeLock = device.keepScreenAwake();
    try {
      for (const chunk of request.chunks) {
        if (!(await network.isConnected())) {
          return 'offline';
        }
        const translatedChunk = await translateChunk(
          translator,
          chunk,
          request,
        );
        if (request.signal.aborted) {
          return null;
        }
        request.onChunkTranslated(translatedChunk);
      }
      dispatch(trackEvent('translation_finished', { isSuccessful: true }));
      return null;
    } catch {
      if (request.signal.aborted) {
        return null;
      }
      dispatch(trackEvent('translation_finished', { isSuccessful: false }));
      return 'requestFailed';
    } finally {
      releaseWakeLock();
    }
  };
}

/** Chinese and Japanese chunks have no whitespace between them, but their translations may need it. */
export function joinTranslatedChunks(chunks: string[]): string {
  return chunks
    .map((chunk, index) => {
      const nextChunk = chunks[index + 1] ?? '';
      const hasWhitespace = /\s/.test(chunk.slice(-1) + nextChunk.slice(0, 1));
      return hasWhitespace ? chunk : chunk + getWordSeparator(chunk, nextChunk);
    })
    .join('');
}
