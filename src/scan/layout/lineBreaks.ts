import { isUnspacedCharacter } from '../../utils/text';
import { getFraction } from './arrays';
import { getCharacterWidth } from './geometry';
import { endsWithHyphen } from './hyphenation';
import {
  containsSentenceEnd,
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

interface LineEnd {
  line: Box;
  next: Box | undefined;
  isFull: boolean;
  /** The line is full and stops in mid-sentence. */
  isCertainWrap: boolean;
}

// In line heights.
const MIN_INDENT_WIDTH = 0.6;
// A ragged margin is uneven, and character widths are estimates.
const MARGIN_TOLERANCE_IN_CHARACTERS = 3;
// The margin is local because text flows around figures.
const MARGIN_NEIGHBOR_COUNT = 2;
const MAX_VERSE_LENGTH = 55;
const MIN_PROSE_WRAP_FRACTION = 0.3;

/** True if the first word of `nextText` would not have fitted between `line` and `margin`. */
function reachesMargin(line: Box, nextText: string, margin: number): boolean {
  const [nextWord = ''] = nextText.split(' ', 1);
  const wordLength = isUnspacedCharacter(nextText.charAt(0))
    ? 0
    : nextWord.length;
  const spareLength = Math.abs(margin - line.right) / getCharacterWidth(line);
  return spareLength < wordLength + MARGIN_TOLERANCE_IN_CHARACTERS;
}

function getLocalMargin(lines: Box[], index: number): number {
  // The lines below a figure are wider than those beside it.
  const ignoresLinesBelow =
    index >= MARGIN_NEIGHBOR_COUNT &&
    startsWithLowercase(lines[index + 1]?.text ?? '');
  const neighbors = lines.slice(
    Math.max(index - MARGIN_NEIGHBOR_COUNT, 0),
    index + 1 + (ignoresLinesBelow ? 0 : MARGIN_NEIGHBOR_COUNT),
  );
  return Math.max(...neighbors.map(neighbor => neighbor.right));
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
  // A tab separates cells, unless it is one wide gap in a running sentence.
  const tabbedLineCount = [line, next].filter(({ text }) =>
    text.includes('\t'),
  ).length;
  return (
    !startsWithListMarker(next.text) &&
    !(isFormula(line.text) && isFormula(next.text)) &&
    tabbedLineCount <= (startsWithLowercase(next.text) ? 1 : 0)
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

function measureLineEnds(lines: Box[]): LineEnd[] {
  return lines.map((line, index) => {
    const next = lines[index + 1];
    const isFull = reachesMargin(
      line,
      next?.text ?? '',
      getLocalMargin(lines, index),
    );
    const isCertainWrap =
      isFull &&
      next !== undefined &&
      canWrap(line, next) &&
      breaksInMidSentence(line.text, next.text);
    return { line, next, isFull, isCertainWrap };
  });
}

/** True for whiteboard notes and source code: lowercase lines in which no sentence ends. */
function isLowercaseList(texts: string[]): boolean {
  const longTexts = texts.filter(text => !isShortText(text));
  return (
    longTexts.length > 1 &&
    longTexts.every(startsWithLowercase) &&
    !texts.some(containsSentenceEnd) &&
    !texts.some(endsWithHyphen) &&
    !texts.some(startsWithListMarker)
  );
}

/**
 * A full line is not always wrapped: some line of a poem or a slide is the
 * longest. It is wrapped in prose, and at the margin where other text wraps.
 */
function classifyLineEnds(lineEnds: LineEnd[], wrapMargin: number): TextLine[] {
  if (isLowercaseList(lineEnds.map(({ line }) => line.text))) {
    return lineEnds.map(({ line, next }) => ({
      text: line.text,
      breakAfter: next ? 'line' : 'paragraph',
    }));
  }
  const isProse =
    getFraction(lineEnds, ({ isCertainWrap }) => isCertainWrap) >=
    MIN_PROSE_WRAP_FRACTION;

  return lineEnds.map(({ line, next, isFull, isCertainWrap }, index) => {
    const { text } = line;
    if (!next || isIndented(next, line, lineEnds[index + 1]?.next)) {
      const isInterrupted =
        endsWithHyphen(text) || (isProse && breaksInMidSentence(text, ''));
      return { text, breakAfter: isInterrupted ? 'interruption' : 'paragraph' };
    }
    const isAtWrapMargin =
      !isShortText(text) && reachesMargin(line, next.text, wrapMargin);
    const isHeading =
      index === 0 && isShortText(text) && !startsWithLowercase(next.text);
    const isWrapped =
      isCertainWrap ||
      endsWithHyphen(text) ||
      (isFull && !isHeading && (isProse || isAtWrapMargin));
    return {
      text,
      breakAfter: isWrapped && canWrap(line, next) ? 'wrap' : 'line',
    };
  });
}

/** Decides which line breaks in the paragraphs of one text block were made by the author. */
export function classifyLineBreaks(paragraphs: Box[][]): TextLine[] {
  const paragraphLineEnds = paragraphs.map(measureLineEnds);
  const certainWraps = paragraphLineEnds
    .flat()
    .filter(({ isCertainWrap }) => isCertainWrap);
  const wrapMargin = Math.max(...certainWraps.map(({ line }) => line.right));
  return paragraphLineEnds.flatMap(lineEnds =>
    classifyLineEnds(lineEnds, wrapMargin),
  );
}
