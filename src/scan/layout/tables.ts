import { getFraction, getLastItem, getMean, splitIntoGroups } from './arrays';
import {
  getMedianHeight,
  getVerticalGap,
  groupByColumn,
  groupByRow,
  hasGutter,
  projectColumns,
} from './geometry';
import { splitIntoTableRows } from './tableRows';
import {
  endsSentence,
  isBulletedItem,
  isLabel,
  isNumber,
  isShortText,
  startsWithUppercaseOrDigit,
} from './textPatterns';
import type { Box, Interval, Row, TableRow } from './types';

const MIN_ROW_COUNT = 2;

// In line heights.
const MAX_ROW_GAP = 3;
const ALIGNMENT_TOLERANCE = 0.4;

const MIN_LABEL_FRACTION = 0.7;
const MIN_VALID_ROW_FRACTION = 0.75;
const MIN_FULL_LINE_FRACTION = 0.85;

export function isLabelColumn(boxes: Box[]): boolean {
  const rows = groupByRow(boxes);
  return (
    rows.length > 1 &&
    getFraction(rows, ([box]) => isLabel(box.text)) >= MIN_LABEL_FRACTION
  );
}

/** Returns the values of a numeric column. In a column of text, a number can be a wrapped line. */
function findNumericCells(column: Box[]): Box[] {
  const numbers = column.filter(box => isNumber(box.text));
  return numbers.length >= column.length / 2 ? numbers : [];
}

/** A grid is a run of close rows in which no cell spans two cells of another row. */
function splitIntoGrids(rows: Row[]): Row[][] {
  const maxGap = MAX_ROW_GAP * getMedianHeight(rows.flat());
  let columns = projectColumns(rows[0] ?? []);
  return splitIntoGroups(rows, (row, grid) => {
    const rowColumns = projectColumns(row);
    const mergedColumns = projectColumns(row, columns);
    const isBoundary =
      !hasGutter(columns) ||
      mergedColumns.length < Math.max(columns.length, rowColumns.length) ||
      getVerticalGap(getLastItem(grid)[0], row[0]) > maxGap;
    columns = isBoundary ? rowColumns : mergedColumns;
    return isBoundary;
  });
}

function getFilledCells(row: TableRow): Box[][] {
  return row.filter(cell => cell.length > 0);
}

function hasSeveralCells(row: TableRow): boolean {
  return getFilledCells(row).length > 1;
}

/** True if the cells of `row` share their top, their middle or their bottom. */
function isAlignedRow(row: TableRow): boolean {
  const tolerance = ALIGNMENT_TOLERANCE * getMedianHeight(row.flat());
  const cellCenters = getFilledCells(row).map(cell =>
    cell.map(box => box.centerY),
  );
  return [
    cellCenters.map(centers => Math.min(...centers)),
    cellCenters.map(getMean),
    cellCenters.map(centers => Math.max(...centers)),
  ].some(
    positions => Math.max(...positions) - Math.min(...positions) < tolerance,
  );
}

/** True if a sentence runs on into `nextRow`, as in prose beside the labels of a figure. */
function splitsSentence(
  row: TableRow,
  nextRow: TableRow,
  columns: Interval[],
): boolean {
  return columns.some(({ left, right }, index) => {
    const lastBox = row[index]?.at(-1);
    const nextBox = nextRow[index]?.[0];
    return (
      lastBox &&
      nextBox &&
      lastBox.right - left > MIN_FULL_LINE_FRACTION * (right - left) &&
      !isShortText(lastBox.text) &&
      !endsSentence(lastBox.text) &&
      !startsWithUppercaseOrDigit(nextBox.text)
    );
  });
}

function isValidTable(rows: TableRow[], columns: Interval[]): boolean {
  const validRowCount = rows.filter(
    (row, index) =>
      hasSeveralCells(row) &&
      isAlignedRow(row) &&
      !splitsSentence(row, rows[index + 1] ?? [], columns),
  ).length;
  return (
    validRowCount >= MIN_ROW_COUNT &&
    validRowCount > MIN_VALID_ROW_FRACTION * rows.filter(hasSeveralCells).length
  );
}

function parseTable(grid: Row[]): TableRow[] | undefined {
  const columns = projectColumns(grid.flat());
  if (!hasGutter(columns)) {
    return undefined;
  }
  const columnBoxes = groupByColumn(grid.flat(), columns);
  const labels = columnBoxes.find(isLabelColumn);
  const startsWithList =
    getFraction(columnBoxes[0] ?? [], box => isBulletedItem(box.text)) > 0.5;
  if (!labels || startsWithList) {
    return undefined;
  }
  const keys = [...labels, ...columnBoxes.flatMap(findNumericCells)];
  const rows = splitIntoTableRows(grid, keys).map(boxes =>
    groupByColumn(boxes, columns),
  );
  const table = rows.slice(0, rows.findLastIndex(hasSeveralCells) + 1);
  return isValidTable(table, columns) ? table : undefined;
}

/** Returns the first table in `boxes`: rows that share gutters and have a column of labels. */
export function findTable(boxes: Box[]): TableRow[] | undefined {
  return splitIntoGrids(groupByRow(boxes)).map(parseTable).find(Boolean);
}
