import { isUnspacedCharacter } from '../../utils/text';
import { getFraction } from './arrays';
import { getCharacterWidth } from './geometry';
import { endsWithHyphen } from './hyphenation';
import {
  endsSentence,
  isFormula,
  isShortText,
  startsWithListMarker,
  startsWithLowercase,
  startsWithUppercaseOrDigit,
} from './textPatterns';
import type { Box } from './types';

/** A printed line and the kind of break that follows it. */
export interface TextLine {
  text: string;
  /** `interruption` ends prose in mid-sentence, for example at the bottom of a column. */
  breakAfter: 'wrap' | 'line' | 'paragraph' | 'interruption';
}

// In line heights.
const MIN_INDENT_WIDTH = 0.6;
// A ragged margin is uneven, and character widths are estimates.
const MARGIN_TOLERANCE_IN_CHARACTERS = 3;
// The margin is local because text flows around figures.
const MARGIN_NEIGHBOR_COUNT = 2;
const MAX_VERSE_LENGTH = 55;
const MIN_PROSE_WRAP_FRACTION = 0.3;

/** True if the first word of the next line would not have fitted on `line`. */
function reachesMargin(line: Box, index: number, lines: Box[]): boolean {
  const nextText = lines[index + 1]?.text ?? '';
  // The lines below a figure are wider than those beside it.
  const ignoresLinesBelow =
    index >= MARGIN_NEIGHBOR_COUNT && startsWithLowercase(nextText);
  const neighbors = lines.slice(
    Math.max(index - MARGIN_NEIGHBOR_COUNT, 0),
    index + 1 + (ignoresLinesBelow ? 0 : MARGIN_NEIGHBOR_COUNT),
  );
  const margin = Math.max(...neighbors.map(neighbor => neighbor.right));
  const [nextWord = ''] = nextText.split(' ', 1);
  const wordLength = isUnspacedCharacter(nextText.charAt(0))
    ? 0
    : nextWord.length;
  const spareLength = (margin - line.right) / getCharacterWidth(line);
  return spareLength < wordLength + MARGIN_TOLERANCE_IN_CHARACTERS;
}

function breaksInMidSentence(text: string, nextText: string): boolean {
  if (isShortText(text) || endsSentence(text)) {
    return false;
  }
  return (
    !startsWithUppercaseOrDigit(nextText) ||
    (text.length > MAX_VERSE_LENGTH &&
      (nextText.length > MAX_VERSE_LENGTH || endsSentence(nextText)))
  );
}

function canWrap(line: Box, next: Box): boolean {
  return (
    !startsWithListMarker(next.text) &&
    !(isFormula(line.text) && isFormula(next.text)) &&
    !`${line.text}${next.text}`.includes('\t')
  );
}

/** True for the first line of a paragraph, and false for a list item's hanging indent. */
function isIndented(line: Box, previous: Box, next = previous): boolean {
  return (
    endsSentence(previous.text) &&
    ![previous, line].some(({ text }) => startsWithListMarker(text)) &&
    line.left - Math.max(previous.left, next.left) >
      MIN_INDENT_WIDTH * line.height
  );
}

/** Decides which of the line breaks in a paragraph were made by the author. */
export function classifyLineBreaks(lines: Box[]): TextLine[] {
  const breaks = lines.map((line, index) => {
    const next = lines[index + 1];
    const isFull = reachesMargin(line, index, lines);
    const isCertainWrap =
      isFull &&
      next !== undefined &&
      canWrap(line, next) &&
      breaksInMidSentence(line.text, next.text);
    return { line, next, isFull, isCertainWrap };
  });
  // In a poem or on a slide, even the longest line is followed by a capital.
  const isProse =
    getFraction(breaks, ({ isCertainWrap }) => isCertainWrap) >=
    MIN_PROSE_WRAP_FRACTION;

  return breaks.map(({ line, next, isFull, isCertainWrap }, index) => {
    const { text } = line;
    if (!next || isIndented(next, line, lines[index + 2])) {
      const isInterrupted =
        endsWithHyphen(text) || (isProse && breaksInMidSentence(text, ''));
      return { text, breakAfter: isInterrupted ? 'interruption' : 'paragraph' };
    }
    const isWrapped =
      isCertainWrap ||
      (canWrap(line, next) && ((isFull && isProse) || endsWithHyphen(text)));
    return { text, breakAfter: isWrapped ? 'wrap' : 'line' };
  });
}
