import { getLastItem, splitIntoGroups } from './arrays';
import {
  areSideBySide,
  getMedianHeight,
  getVerticalGap,
  groupByRow,
  hasGutter,
  projectColumns,
} from './geometry';
import type { Box } from './types';

/** A horizontal strip of the page: one box, or a chain of boxes that are side by side. */
interface Band {
  boxes: Box[];
  /** Both gaps are in line heights, at most `WIDE_GAP`. */
  gapAbove: number;
  gapBelow: number;
}

export interface Section {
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
    (box, group) => !areSideBySide(getLastItem(group), box),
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

/** Cuts `boxes` horizontally wherever columns start or end, for example at a spanning title. */
export function splitIntoSections(boxes: Box[]): Section[] {
  const bands = splitIntoBands(boxes);
  const sections: Section[] = [];
  let nextIndex = 0;

  function addSection(endIndex: number, hasColumns: boolean): void {
    sections.push({
      boxes: getBoxes(bands.slice(nextIndex, endIndex)),
      hasColumns,
    });
    nextIndex = endIndex;
  }

  bands.forEach((band, index) => {
    if (index >= nextIndex && isMultiColumnBand(band)) {
      const endIndex = findEndIndex(bands, index);
      const leadingBandCount = countLeadingBands(
        bands.slice(nextIndex, index),
        bands.slice(index, endIndex),
      );
      addSection(index - leadingBandCount, false);
      addSection(endIndex, true);
    }
  });
  addSection(bands.length, false);
  return sections.filter(section => section.boxes.length > 0);
}
