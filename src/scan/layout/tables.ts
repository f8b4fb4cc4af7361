import {
  getAdjacentPairs,
  getFraction,
  getLastItem,
  getMedian,
  splitIntoGroups,
} from './arrays';
import {
  getMedianHeight,
  getVerticalGap,
  groupByColumn,
  groupByRow,
  hasGutter,
  projectColumns,
} from './geometry';
import {
  endsSentence,
  isLabel,
  isNumber,
  isShortText,
  startsWithLowercase,
} from './textPatterns';
import type { Box, Row, TableRow } from './types';

const MIN_ROW_COUNT = 3;
// In line heights.
const MAX_ROW_GAP = 3;
const MIN_LABEL_FRACTION = 0.7;
// Lines within a cell are closer than this fraction of the pitch between rows.
const MAX_CELL_PITCH_RATIO = 0.85;
const MIN_FULL_LINE_FRACTION = 0.85;

export function isLabelColumn(boxes: Box[]): boolean {
  const rows = groupByRow(boxes);
  return (
    rows.length > 1 &&
    getFraction(rows, ([box]) => isLabel(box.text)) >= MIN_LABEL_FRACTION
  );
}

/** A grid starts at a row with a gutter and ends at a wide gap or a row that merges two of its columns. */
function splitIntoGrids(rows: Row[]): Row[][] {
  const maxGap = MAX_ROW_GAP * getMedianHeight(rows.flat());
  let columns = projectColumns(rows[0] ?? []);
  return splitIntoGroups(rows, (row, grid) => {
    const mergedColumns = projectColumns(row, columns);
    const gap = getVerticalGap(getLastItem(grid)[0], row[0]);
    const isBoundary =
      !hasGutter(columns) ||
      mergedColumns.length < columns.length ||
      gap > maxGap;
    columns = isBoundary ? projectColumns(row) : mergedColumns;
    return isBoundary;
  });
}

/**
 * Each key and each number belongs to a new table row, which starts at the
 * widest pitch since the previous one. Other lines are wrapped cell text.
 */
function findRowStartIndexes(grid: Row[], keys: Set<Box>): Set<number> {
  const pitches = getAdjacentPairs(grid).map(
    ([[upper], [lower]]) => lower.centerY - upper.centerY,
  );
  const anchors = grid.flatMap((row, index) => {
    const anchor = row.find(
      box => index === 0 || keys.has(box) || isNumber(box.text),
    );
    return anchor ? [{ index, text: anchor.text }] : [];
  });
  const starts = getAdjacentPairs(anchors).map(([previous, anchor]) => {
    const candidates = pitches.slice(previous.index, anchor.index);
    const pitch = Math.max(...candidates);
    const offset = candidates.findLastIndex(
      candidate => candidate >= MAX_CELL_PITCH_RATIO * pitch,
    );
    return { index: previous.index + offset + 1, pitch, text: anchor.text };
  });
  const maxCellPitch =
    MAX_CELL_PITCH_RATIO * getMedian(starts.map(start => start.pitch));
  return new Set(
    starts
      // A key can wrap too.
      .filter(
        ({ pitch, text }) =>
          pitch >= maxCellPitch || !startsWithLowercase(text),
      )
      .map(start => start.index),
  );
}

/** True if `cell` stops in the middle of a paragraph, as prose beside a figure's labels would. */
function isTruncatedParagraph(cell: Box[]): boolean {
  const lastBox = cell.at(-1);
  const widths = cell.map(box => box.right - box.left);
  return (
    lastBox !== undefined &&
    cell.length > 1 &&
    !isShortText(lastBox.text) &&
    !endsSentence(lastBox.text) &&
    lastBox.right - lastBox.left > MIN_FULL_LINE_FRACTION * Math.max(...widths)
  );
}

function hasSeveralCells(row: TableRow): boolean {
  return row.filter(cell => cell.length > 0).length > 1;
}

function parseTable(grid: Row[]): TableRow[] | undefined {
  const columns = projectColumns(grid.flat());
  const keys =
    hasGutter(columns) &&
    groupByColumn(grid.flat(), columns).find(isLabelColumn);
  if (!keys) {
    return undefined;
  }
  const startIndexes = findRowStartIndexes(grid, new Set(keys));
  const gridRows = splitIntoGroups(grid, (_row, _group, index) =>
    startIndexes.has(index),
  ).map(rows => groupByColumn(rows.flat(), columns));
  const table = gridRows.slice(0, gridRows.findLastIndex(hasSeveralCells) + 1);
  const validRowCount = table.filter(
    row => hasSeveralCells(row) && !row.some(isTruncatedParagraph),
  ).length;
  return validRowCount >= MIN_ROW_COUNT && validRowCount > table.length / 2
    ? table
    : undefined;
}

/** Returns the first table in `boxes`: rows that share gutters and have a column of labels. */
export function findTable(boxes: Box[]): TableRow[] | undefined {
  return splitIntoGrids(groupByRow(boxes)).map(parseTable).find(Boolean);
}
