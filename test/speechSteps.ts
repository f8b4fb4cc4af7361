import {
  EMPTY_TRANSCRIPT,
  getTranscriptText,
  reduceTranscript,
} from '../src/recording/transcript';
import type { ResultNormalizer } from '../src/services/speech/resultNormalizer';

/** A string is a partial result and a number is a pause in milliseconds. */
export type Step = string | number | { final: string };
export type StepCase = [name: string, steps: Step[], expected: string];

const RESULT_INTERVAL_MS = 50;

/** Returns the transcript of one run of native results. */
export function transcribeSteps(
  normalizeResult: ResultNormalizer,
  steps: Step[],
) {
  let transcript = EMPTY_TRANSCRIPT;
  let atMs = 0;
  for (const step of steps) {
    if (typeof step === 'number') {
      atMs += step;
      continue;
    }
    atMs += RESULT_INTERVAL_MS;
    const isFinal = typeof step === 'object';
    const text = isFinal ? step.final : step;
    for (const event of normalizeResult({ text, isFinal, atMs })) {
      transcript = reduceTranscript(transcript, event, atMs);
    }
  }
  return getTranscriptText(transcript);
}

/** Returns one partial result per word of `text`, each starting with `prefix`. */
export function createPartials(text: string, prefix = '') {
  return text
    .split(' ')
    .map((_word, index, words) => prefix + words.slice(0, index + 1).join(' '));
}

/** Returns `wordCount` distinct words without digits or punctuation. */
export function createWords(wordCount: number) {
  return Array.from({ length: wordCount }, (_, index) =>
    String(1000 + index).replace(/\d/g, digit => 'abcdefghij'[Number(digit)]!),
  );
}
