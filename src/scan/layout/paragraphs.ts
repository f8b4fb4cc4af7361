import { getWordSeparator, isUnspacedCharacter } from '../../utils/text';
import {
  getAdjacentPairs,
  getFraction,
  getLastItem,
  getMedian,
  splitIntoGroups,
} from './arrays';
import { getMedianHeight } from './geometry';
import { endsWithHyphen } from './hyphenation';
import {
  endsSentence,
  isFormula,
  isShortText,
  startsWithListMarker,
  startsWithUppercaseOrDigit,
} from './textPatterns';
import type { Box, Row } from './types';

/** A printed line and the kind of break that follows it. */
export interface TextLine {
  text: string;
  /** True if the text reaches the margin and may continue in another column. */
  isFull: boolean;
  breakAfter: 'wrap' | 'line' | 'paragraph';
}

// In line heights.
const MIN_TAB_WIDTH = 2;
const MIN_INDENT_WIDTH = 0.6;
const MAX_LINE_PITCH = 2.4;

const PARAGRAPH_PITCH_RATIO = 1.25;
const HEADING_SIZE_RATIO = 1.25;
// A ragged margin is uneven, and character widths are estimates.
const MARGIN_TOLERANCE_IN_CHARACTERS = 3;
// The margin is local because text flows around figures.
const MARGIN_NEIGHBOR_COUNT = 2;
const MIN_PROSE_WRAP_FRACTION = 0.3;

function mergeRow(row: Row): Box {
  const separatedTexts = getAdjacentPairs(row).map(([previous, box]) =>
    box.left - previous.right > MIN_TAB_WIDTH * box.height
      ? `\t${box.text}`
      : getWordSeparator(previous.text, box.text) + box.text,
  );
  return {
    ...getLastItem(row),
    left: row[0].left,
    text: row[0].text + separatedTexts.join(''),
  };
}

function getCharacterWidth({ left, right, text }: Box): number {
  return (right - left) / text.length;
}

/** Height alone also varies with ascenders and descenders. */
function hasLargerFont(line: Box, otherLine: Box): boolean {
  return (
    line.height > HEADING_SIZE_RATIO * otherLine.height &&
    getCharacterWidth(line) > HEADING_SIZE_RATIO * getCharacterWidth(otherLine)
  );
}

/** Splits `lines` where the spacing widens or the font size changes. */
function splitIntoParagraphs(lines: Box[]): Box[][] {
  const medianHeight = getMedianHeight(lines);
  const medianPitch = getMedian(
    getAdjacentPairs(lines).map(
      ([upper, lower]) => lower.centerY - upper.centerY,
    ),
  );
  const maxPitchPerHeight =
    PARAGRAPH_PITCH_RATIO *
    Math.min(medianPitch / medianHeight, MAX_LINE_PITCH);
  return splitIntoGroups(lines, (line, paragraph) => {
    const previous = getLastItem(paragraph);
    const height = Math.max(
      medianHeight,
      Math.min(previous.height, line.height),
    );
    return (
      line.centerY - previous.centerY > maxPitchPerHeight * height ||
      hasLargerFont(previous, line) ||
      hasLargerFont(line, previous)
    );
  });
}

/** True if the first word of `nextText` would not have fitted on `line`. */
function reachesMargin(line: Box, nextText: string, neighbors: Box[]): boolean {
  const margin = Math.max(...neighbors.map(neighbor => neighbor.right));
  const wordLength = isUnspacedCharacter(nextText.charAt(0))
    ? 0
    : `${nextText} `.indexOf(' ');
  const spareLength = (margin - line.right) / getCharacterWidth(line);
  return (
    !neighbors.every(neighbor => isShortText(neighbor.text)) &&
    spareLength < wordLength + MARGIN_TOLERANCE_IN_CHARACTERS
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

function classifyParagraphBreaks(lines: Box[]): TextLine[] {
  const breaks = lines.map((line, index) => {
    const next = lines[index + 1];
    const neighbors = lines.slice(
      Math.max(index - MARGIN_NEIGHBOR_COUNT, 0),
      index + MARGIN_NEIGHBOR_COUNT + 1,
    );
    const isFull = reachesMargin(line, next?.text ?? '', neighbors);
    const isMidSentence =
      isFull && next !== undefined && !startsWithUppercaseOrDigit(next.text);
    return { line, next, isFull, isMidSentence };
  });
  // In a poem or on a slide, even the longest line is followed by a capital.
  const isProse =
    getFraction(breaks, ({ isMidSentence }) => isMidSentence) >=
    MIN_PROSE_WRAP_FRACTION;

  return breaks.map(({ line, next, isFull, isMidSentence }, index) => {
    const { text } = line;
    if (!next || isIndented(next, line, lines[index + 2])) {
      return { text, isFull: isFull && isProse, breakAfter: 'paragraph' };
    }
    const isWrapped =
      canWrap(line, next) &&
      (isMidSentence || (isFull && isProse) || endsWithHyphen(text));
    return { text, isFull, breakAfter: isWrapped ? 'wrap' : 'line' };
  });
}

/** Decides which of the line breaks in a text block were made by the author. */
export function classifyLineBreaks(rows: Row[]): TextLine[] {
  return splitIntoParagraphs(rows.map(mergeRow)).flatMap(
    classifyParagraphBreaks,
  );
}
