import { getLastItem, splitIntoGroups } from './arrays';
import { deskewLines } from './deskew';
import {
  groupByColumn,
  groupByRow,
  projectColumns,
  sortFromTop,
} from './geometry';
import { splitIntoSections } from './sections';
import { findTable, isLabelColumn } from './tables';
import type { Block, Box, RecognizedLine, TableRow } from './types';

// Bounds the work on a page. Text that is nested deeper is read by row.
const MAX_NESTING_DEPTH = 8;

function createTextBlock(boxes: Box[]): Block {
  return { kind: 'text', rows: groupByRow(boxes) };
}

function splitAroundTable(
  boxes: Box[],
  table: TableRow[],
  depth: number,
): Block[] {
  const tableBoxes = new Set(table.flat(2));
  const startIndex = boxes.findIndex(box => tableBoxes.has(box));
  const otherBoxes = boxes.filter(box => !tableBoxes.has(box));
  return [
    ...splitRegion(otherBoxes.slice(0, startIndex), depth),
    { kind: 'table', rows: table },
    ...splitRegion(otherBoxes.slice(startIndex), depth),
  ];
}

/** Adjacent columns of labels stay together, because they can be a table beside the text. */
function mergeLabelColumns(columns: Box[][]): Box[][] {
  const groups = splitIntoGroups(
    columns,
    (column, group) =>
      !isLabelColumn(column) || !isLabelColumn(getLastItem(group)),
  );
  return groups.length > 1
    ? groups.map(group => sortFromTop(group.flat()))
    : columns;
}

function splitColumns(boxes: Box[], depth: number): Block[] {
  const columns = groupByColumn(boxes, projectColumns(boxes));
  const table = findTable(boxes);
  return table
    ? splitAroundTable(boxes, table, depth)
    : mergeLabelColumns(columns).flatMap(column => splitRegion(column, depth));
}

function splitRegion(boxes: Box[], depth: number): Block[] {
  return splitIntoSections(boxes).flatMap(section =>
    section.hasColumns && depth < MAX_NESTING_DEPTH
      ? splitColumns(section.boxes, depth + 1)
      : createTextBlock(section.boxes),
  );
}

/** Returns the page's text and tables in reading order. Each line is in exactly one block. */
export function splitIntoBlocks(lines: RecognizedLine[]): Block[] {
  return splitRegion(deskewLines(lines), 0);
}
