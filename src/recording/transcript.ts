import type { SpeechEvent, SpeechResult } from '../services/speech/types';
import { countWords, joinWords, PARAGRAPH_SEPARATOR } from '../utils/text';
import { splitTextIntoChunks } from '../utils/textChunks';

export const PARAGRAPH_PAUSE_MS = 4000;
export const MAX_PARAGRAPH_LENGTH = 600;

export interface Transcript {
  /** These never change, so each is rendered and stored once. */
  finishedParagraphs: string[];
  /** The final words of the last paragraph. */
  committedText: string;
  /** The current utterance, which the next result replaces. */
  pendingText: string;
  lastWordAtMs: number;
}

export const EMPTY_TRANSCRIPT: Transcript = {
  finishedParagraphs: [],
  committedText: '',
  pendingText: '',
  lastWordAtMs: 0,
};

/** Replaces the committed text with `paragraphs`, of which only the last stays open. */
function setParagraphs(
  transcript: Transcript,
  paragraphs: string[],
): Transcript {
  const { finishedParagraphs } = transcript;
  return {
    ...transcript,
    finishedParagraphs:
      paragraphs.length > 1
        ? [...finishedParagraphs, ...paragraphs.slice(0, -1)]
        : finishedParagraphs,
    committedText: paragraphs.at(-1) ?? '',
  };
}

function commitPendingText(transcript: Transcript): Transcript {
  const paragraphs = splitTextIntoChunks(
    getLastParagraph(transcript),
    MAX_PARAGRAPH_LENGTH,
  ).map(chunk => chunk.trim());
  return { ...setParagraphs(transcript, paragraphs), pendingText: '' };
}

function replacePendingText(
  transcript: Transcript,
  result: SpeechResult,
  atMs: number,
): Transcript {
  const { committedText, pendingText, lastWordAtMs } = transcript;
  const text = result.text.trim();
  if (text === '') {
    return transcript;
  }
  const startsParagraph =
    pendingText === '' &&
    committedText !== '' &&
    atMs - lastWordAtMs >= PARAGRAPH_PAUSE_MS;
  return {
    ...(startsParagraph
      ? setParagraphs(transcript, [committedText, ''])
      : transcript),
    pendingText: text,
    lastWordAtMs:
      countWords(text) > countWords(pendingText) ? atMs : lastWordAtMs,
  };
}

export function reduceTranscript(
  transcript: Transcript,
  event: SpeechEvent,
  atMs: number,
): Transcript {
  switch (event.type) {
    case 'start':
      return transcript;
    case 'partial':
      return replacePendingText(transcript, event, atMs);
    case 'final':
      return commitPendingText(replacePendingText(transcript, event, atMs));
    default:
      return commitPendingText(transcript);
  }
}

export function getLastParagraph(transcript: Transcript): string {
  return joinWords(transcript.committedText, transcript.pendingText);
}

/** A paragraph is finished only by later words, so the last one is then not empty. */
export function hasWords(transcript: Transcript): boolean {
  return transcript.pendingText !== '' || transcript.committedText !== '';
}

export function joinParagraphs(paragraphs: (string | undefined)[]): string {
  return paragraphs.filter(Boolean).join(PARAGRAPH_SEPARATOR);
}

export function getTranscriptText(transcript: Transcript): string {
  return joinParagraphs([
    ...transcript.finishedParagraphs,
    getLastParagraph(transcript),
  ]);
}
