import { joinWords } from '../../utils/text';
import { splitTextIntoChunks } from '../../utils/textChunks';
import type { SpeechResult } from './types';
import { mapOffset } from './wordAlignment';

const UTTERANCE_PAUSE_MS = 4000;
const MAX_PARTIAL_LENGTH = 400;
/** The end of a long result stays partial, because it may still be revised. */
const REVISABLE_LENGTH = 120;

/** Holds the recognizer's current text, of which each word is emitted as final once. */
interface UtteranceBuffer {
  /** Applies a revision or extension. `pauseMs` is the time since the last new word. */
  replaceText(nextText: string, pauseMs?: number): SpeechResult[];
  /** Makes the first `length` characters final, because later results omit them. */
  removeBeginning(length: number): SpeechResult[];
  /** Restores removed text, which stays final. */
  restoreBeginning(removedText: string): void;
}

function createResults(
  type: SpeechResult['type'],
  text: string,
): SpeechResult[] {
  return text.trim() === '' ? [] : [{ type, text: text.trim() }];
}

/** Returns the length of the beginning of `openText` that becomes final: up to a long pause, or enough to bound the rest. */
function measureStableText(
  previousOpenText: string,
  openText: string,
  pauseMs: number,
): number {
  const pauseIndex =
    pauseMs >= UTTERANCE_PAUSE_MS
      ? mapOffset(previousOpenText, previousOpenText.length, openText)
      : 0;
  if (pauseIndex > 0 && pauseIndex < openText.length) {
    return pauseIndex;
  }
  if (openText.length <= MAX_PARTIAL_LENGTH) {
    return 0;
  }
  const maxLength = openText.length - REVISABLE_LENGTH;
  return splitTextIntoChunks(openText, maxLength)[0]?.length ?? 0;
}

export function createUtteranceBuffer(): UtteranceBuffer {
  let text = '';
  /** The length of the beginning of `text` that was emitted as final. */
  let finalLength = 0;

  return {
    replaceText(nextText, pauseMs = 0) {
      const previousOpenText = text.slice(finalLength);
      const openIndex = mapOffset(text, finalLength, nextText);
      text = nextText;
      finalLength =
        openIndex +
        measureStableText(previousOpenText, text.slice(openIndex), pauseMs);
      return [
        ...createResults('final', text.slice(openIndex, finalLength)),
        ...createResults('partial', text.slice(finalLength)),
      ];
    },
    removeBeginning(length) {
      const finalText = text.slice(finalLength, length);
      text = text.slice(length);
      finalLength = Math.max(0, finalLength - length);
      return createResults('final', finalText);
    },
    restoreBeginning(removedText) {
      const openLength = text.length - finalLength;
      text = joinWords(removedText, text);
      finalLength = text.length - openLength;
    },
  };
}
