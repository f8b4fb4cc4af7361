import type { NonEmptyArray } from './arrays';

export interface Point {
  x: number;
  y: number;
}

export interface RecognizedLine {
  text: string;
  /** In pixels, clockwise from the top left of the text. */
  cornerPoints: [Point, Point, Point, Point];
}

export interface Interval {
  left: number;
  right: number;
}

/**
 * A line on the deskewed page. Right-to-left pages are mirrored, so text
 * always starts at `left`. Lists of boxes are sorted by `centerY`.
 */
export interface Box extends Interval {
  centerY: number;
  height: number;
  /** Of the baseline, relative to the page. */
  slope: number;
  /** `line.text` with its whitespace collapsed. */
  text: string;
  line: RecognizedLine;
}

/** The boxes on one baseline, in reading order. */
export type Row = NonEmptyArray<Box>;

/** The boxes of each cell. An empty cell has none. */
export type TableRow = Box[][];

export type Block =
  { kind: 'text'; rows: Row[] } | { kind: 'table'; rows: TableRow[] };
