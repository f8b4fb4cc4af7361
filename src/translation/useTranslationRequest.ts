import { useState } from 'react';
import { useAbortController } from '../components/useAbortController';
import type { SourceLanguage } from '../services/translator/types';
import { useAppDispatch } from '../store/hooks';
import { splitTextIntoChunks } from '../utils/textChunks';
import type { LanguagePair } from './languagePair';
import { joinTranslatedChunks, translateChunks } from './translateChunks';
import {
  useGetTranslationAvailabilityQuery,
  type TranslationFailure,
} from './translationApi';

export type TranslationState =
  | { status: 'connecting' }
  | { status: 'idle' }
  | { status: 'translating'; completedCount: number; chunkCount: number }
  | { status: 'done'; text: string }
  | {
      status: 'error';
      failure: TranslationFailure;
      translatedChunks: string[];
    };

interface TranslationControls {
  state: TranslationState;
  /** Undefined until the endpoint has answered. */
  languages: SourceLanguage[] | undefined;
  /**
   * After an error, continues from the chunk that failed. While `languages` is
   * undefined, only connects again and sends no text.
   */
  startTranslation: (pair: LanguagePair) => Promise<void>;
  /** Aborts the request and forgets its result. */
  resetTranslation: () => void;
}

/** Connects to the endpoint on mount and aborts the request on unmount. */
export function useTranslationRequest(text: string): TranslationControls {
  const dispatch = useAppDispatch();
  const { createSignal, abortSignal } = useAbortController();
  const {
    data: availability,
    isFetching,
    refetch,
  } = useGetTranslationAvailabilityQuery();
  const capabilities = availability?.capabilities;
  const [state, setState] = useState<TranslationState>({ status: 'idle' });

  async function startTranslation(pair: LanguagePair): Promise<void> {
    if (!capabilities) {
      await refetch();
      return;
    }
    const chunks = splitTextIntoChunks(text, capabilities.maxRequestLength);
    const signal = createSignal();
    const translatedChunks =
      state.status === 'error' ? [...state.translatedChunks] : [];
    const reportProgress = (): void =>
      setState({
        status: 'translating',
        completedCount: translatedChunks.length,
        chunkCount: chunks.length,
      });

    reportProgress();
    const failure = await dispatch(
      translateChunks({
        ...pair,
        chunks: chunks.slice(translatedChunks.length),
        signal,
        onChunkTranslated(translatedChunk) {
          translatedChunks.push(translatedChunk);
          reportProgress();
        },
      }),
    );
    if (!signal.aborted) {
      setState(
        failure
          ? { status: 'error', failure, translatedChunks }
          : { status: 'done', text: joinTranslatedChunks(translatedChunks) },
      );
    }
  }

  function resetTranslation(): void {
    abortSignal();
    setState({ status: 'idle' });
  }

  function getCombinedState(): TranslationState {
    if (isFetching) {
      return { status: 'connecting' };
    }
    return availability?.failure
      ? { status: 'error', failure: availability.failure, translatedChunks: [] }
      : state;
  }

  return {
    state: getCombinedState(),
    languages: capabilities?.languages,
    startTranslation,
    resetTranslation,
  };
}
