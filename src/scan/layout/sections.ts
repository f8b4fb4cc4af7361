import { getAdjacentPairs, splitIntoGroups } from './arrays';
import {
  areSideBySide,
  getMedianHeight,
  getVerticalGap,
  groupByColumn,
  groupByRow,
  hasGutter,
  projectColumns,
} from './geometry';
import type { Box } from './types';

/** A horizontal strip of the page: one box and the boxes beside it. */
interface Band {
  boxes: Box[];
  /** Both gaps are in line heights, at most `WIDE_GAP`. */
  gapAbove: number;
  gapBelow: number;
}

interface Section {
  boxes: Box[];
  hasColumns: boolean;
}

// In line heights. The edge of the page counts as a wide gap.
const WIDE_GAP = 2;

function splitIntoBands(boxes: Box[]): Band[] {
  const lineHeight = getMedianHeight(boxes);
  const measureGap = (upper?: Box, lower?: Box): number =>
    upper && lower && lineHeight > 0
      ? Math.min(getVerticalGap(upper, lower) / lineHeight, WIDE_GAP)
      : WIDE_GAP;
  const groups = splitIntoGroups(
    boxes,
    (box, [firstBox]) => !areSideBySide(firstBox, box),
  );
  return groups.map((group, index) => ({
    boxes: group,
    gapAbove: measureGap(groups[index - 1]?.at(-1), group[0]),
    gapBelow: measureGap(group.at(-1), groups[index + 1]?.[0]),
  }));
}

function getBoxes(bands: Band[]): Box[] {
  return bands.flatMap(band => band.boxes);
}

/** A single row between wide gaps is a header or a footer, not evidence of columns. */
function isMultiColumnBand({ boxes, gapAbove, gapBelow }: Band): boolean {
  const isIsolatedRow =
    Math.min(gapAbove, gapBelow) === WIDE_GAP && groupByRow(boxes).length === 1;
  return !isIsolatedRow && hasGutter(projectColumns(boxes));
}

/** Returns the bands from `startIndex`, in the direction of `step`, that leave a gutter of `boxes` open. */
function followGutter(
  boxes: Box[],
  bands: Band[],
  startIndex: number,
  step: 1 | -1,
): Band[] {
  const gutterBands: Band[] = [];
  let columns = projectColumns(boxes);
  let band = bands[startIndex];
  while (band) {
    columns = projectColumns(band.boxes, columns);
    if (!hasGutter(columns)) {
      break;
    }
    gutterBands.push(band);
    band = bands[startIndex + step * gutterBands.length];
  }
  return gutterBands;
}

function findWidestGapIndex(gaps: number[]): number {
  return gaps.indexOf(Math.max(...gaps));
}

/** Columns end at the widest gap below their last side-by-side lines. */
function findEndIndex(bands: Band[], startIndex: number): number {
  const gutterBands = followGutter([], bands, startIndex, 1);
  const lastIndex = gutterBands.findLastIndex(isMultiColumnBand);
  const gaps = gutterBands.slice(lastIndex).map(band => band.gapBelow);
  return startIndex + lastIndex + findWidestGapIndex(gaps) + 1;
}

/** Columns start at the widest gap above their first side-by-side lines. */
function countLeadingBands(bandsAbove: Band[], columnBands: Band[]): number {
  const gutterBands = followGutter(
    getBoxes(columnBands),
    bandsAbove,
    bandsAbove.length - 1,
    -1,
  );
  return findWidestGapIndex(
    [...columnBands.slice(0, 1), ...gutterBands].map(band => band.gapAbove),
  );
}

/** One line beside the text, such as an equation number, is not a column. */
function hasSeveralColumns(boxes: Box[]): boolean {
  const columns = groupByColumn(boxes, projectColumns(boxes));
  return columns.filter(column => column.length > 1).length > 1;
}

/** Returns the start and end index in `bands` of each section with columns. */
function findColumnRanges(bands: Band[]): [number, number][] {
  const ranges: [number, number][] = [];
  let endIndex = 0;
  bands.forEach((band, index) => {
    if (index >= endIndex && isMultiColumnBand(band)) {
      const bandsAbove = bands.slice(endIndex, index);
      endIndex = findEndIndex(bands, index);
      const columnBands = bands.slice(index, endIndex);
      ranges.push([
        index - countLeadingBands(bandsAbove, columnBands),
        endIndex,
      ]);
    }
  });
  return ranges.filter(range =>
    hasSeveralColumns(getBoxes(bands.slice(...range))),
  );
}

/** Cuts `boxes` horizontally wherever columns start or end, for example at a spanning title. */
export function splitIntoSections(boxes: Box[]): Section[] {
  const bands = splitIntoBands(boxes);
  const cutIndexes = [0, ...findColumnRanges(bands).flat(), bands.length];
  return getAdjacentPairs(cutIndexes)
    .map((range, index) => ({
      boxes: getBoxes(bands.slice(...range)),
      // The cuts alternate between the start and the end of columns.
      hasColumns: index % 2 === 1,
    }))
    .filter(section => section.boxes.length > 0);
}
