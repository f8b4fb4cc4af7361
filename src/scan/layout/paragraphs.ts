import { getWordSeparator } from '../../utils/text';
import {
  getAdjacentPairs,
  getLastItem,
  getMedian,
  splitIntoGroups,
} from './arrays';
import { getCharacterWidth, getMedianHeight } from './geometry';
import type { Box, Row } from './types';

// In line heights.
const MIN_TAB_WIDTH = 2;
const MAX_LINE_PITCH = 2.4;

const PARAGRAPH_PITCH_RATIO = 1.25;
const HEADING_SIZE_RATIO = 1.25;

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

/** Height alone also varies with ascenders and descenders. */
function hasLargerFont(line: Box, otherLine: Box): boolean {
  return (
    line.height > HEADING_SIZE_RATIO * otherLine.height &&
    getCharacterWidth(line) > HEADING_SIZE_RATIO * getCharacterWidth(otherLine)
  );
}

/** Merges each row into one box, and splits where the spacing widens or the font size changes. */
export function splitIntoParagraphs(rows: Row[]): Box[][] {
  const lines = rows.map(mergeRow);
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
