import type { Line, Page, Word } from 'tesseract.js';
import {
  getLastItem,
  splitIntoGroups,
  type NonEmptyArray,
} from '../../src/scan/layout/arrays';
import type { RecognizedLine } from '../../src/scan/readingOrder';

// In line heights.
const MAX_WORD_GAP = 1.5;
const MISREAD_BULLET = /^[«»*+¢©®] /;

function createLine(
  words: NonEmptyArray<Word>,
  { baseline, rowAttributes }: Line,
): RecognizedLine {
  const slope = (baseline.y1 - baseline.y0) / (baseline.x1 - baseline.x0 || 1);
  const getBottom = (x: number): number =>
    baseline.y0 +
    slope * (x - baseline.x0) +
    Math.abs(rowAttributes.descenders);
  const left = words[0].bbox.x0;
  const right = getLastItem(words).bbox.x1;
  return {
    text: words
      .map(word => word.text)
      .join(' ')
      .replace(MISREAD_BULLET, '• '),
    cornerPoints: [
      { x: left, y: getBottom(left) - rowAttributes.rowHeight },
      { x: right, y: getBottom(right) - rowAttributes.rowHeight },
      { x: right, y: getBottom(right) },
      { x: left, y: getBottom(left) },
    ],
  };
}

/** Tesseract can run one line across a gutter or through the cells of a table. */
function splitAtWideGaps(line: Line): RecognizedLine[] {
  const maxGap = MAX_WORD_GAP * line.rowAttributes.rowHeight;
  return splitIntoGroups(
    line.words,
    (word, group) => word.bbox.x0 - getLastItem(group).bbox.x1 > maxGap,
  ).map(words => createLine(words, line));
}

export function getRecognizedLines(page: Page): RecognizedLine[] {
  return (page.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(splitAtWideGaps);
}
