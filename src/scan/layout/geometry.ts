import { getMedian, splitIntoGroups } from './arrays';
import type { Box, Interval, Row } from './types';

// Engines pad their boxes, so neighbors can overlap. In line heights.
const BOX_PADDING = 0.25;
// The lines of loosely spaced columns can alternate without overlapping.
const MAX_SIDE_BY_SIDE_GAP = 0.2;
// Bounds the work for each row. Text with more columns is read by row.
const MAX_COLUMN_COUNT = 24;

export function getMedianHeight(boxes: Pick<Box, 'height'>[]): number {
  return getMedian(boxes.map(box => box.height));
}

export function getCharacterWidth({ left, right, text }: Box): number {
  return (right - left) / text.length;
}

/** Negative if the boxes overlap vertically. */
export function getVerticalGap(upper: Box, lower: Box): number {
  return lower.centerY - upper.centerY - (upper.height + lower.height) / 2;
}

function removePadding({ left, right, height }: Box): Interval {
  const padding = BOX_PADDING * Math.min(height, right - left);
  return { left: left + padding, right: right - padding };
}

export function areSideBySide(upper: Box, lower: Box): boolean {
  const first = removePadding(upper);
  const second = removePadding(lower);
  return (
    getVerticalGap(upper, lower) < MAX_SIDE_BY_SIDE_GAP * lower.height &&
    (first.right < second.left || second.right < first.left)
  );
}

/** Projects `boxes` onto the x-axis, on top of `columns`. The gaps in the result are gutters. */
export function projectColumns(
  boxes: Box[],
  columns: Interval[] = [],
): Interval[] {
  const intervals = [...columns, ...boxes.map(removePadding)].sort(
    (first, second) => first.left - second.left,
  );
  const mergedColumns: Interval[] = [];
  for (const { left, right } of intervals) {
    const lastColumn = mergedColumns.at(-1);
    if (lastColumn && left <= lastColumn.right) {
      lastColumn.right = Math.max(lastColumn.right, right);
    } else {
      mergedColumns.push({ left, right });
    }
  }
  return mergedColumns;
}

export function hasGutter(columns: Interval[]): boolean {
  return columns.length > 1 && columns.length <= MAX_COLUMN_COUNT;
}

/** Returns the boxes of each column. `columns` must cover `boxes`. */
export function groupByColumn(boxes: Box[], columns: Interval[]): Box[][] {
  return columns.map(column =>
    boxes.filter(box => {
      const { left } = removePadding(box);
      return left >= column.left && left <= column.right;
    }),
  );
}

export function sortFromTop(boxes: Box[]): Box[] {
  return [...boxes].sort((first, second) => first.centerY - second.centerY);
}

export function groupByRow(boxes: Box[]): Row[] {
  return splitIntoGroups(
    boxes,
    (box, [firstBox]) =>
      !areSideBySide(firstBox, box) ||
      box.centerY - firstBox.centerY > (box.height + firstBox.height) / 4,
  ).map(row => row.sort((first, second) => first.left - second.left));
}
