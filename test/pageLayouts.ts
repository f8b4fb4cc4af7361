import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { rotatePoint } from '../src/scan/layout/deskew';
import { composePageText } from '../src/scan/layout/pageText';
import type { Point, RecognizedLine } from '../src/scan/readingOrder';

interface LineBox {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

interface PageFile {
  /** In the expected reading order. */
  lines: LineBox[];
  expectedParagraphs?: string[];
}

const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 20;
const LINE_PITCH = 26;

export function createLine({
  text,
  left,
  top,
  width,
  height,
}: LineBox): RecognizedLine {
  return {
    text,
    cornerPoints: [
      { x: left, y: top },
      { x: left + width, y: top },
      { x: left + width, y: top + height },
      { x: left, y: top + height },
    ],
  };
}

/** Converts a monospaced drawing of a page. Two or more spaces separate boxes. */
export function parseLayout(drawing: string): RecognizedLine[] {
  return drawing.split('\n').flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+( \S+)*/g)].map(({ 0: text, index }) =>
      createLine({
        text,
        left: index * CHARACTER_WIDTH,
        top: rowIndex * LINE_PITCH,
        width: text.length * CHARACTER_WIDTH,
        height: LINE_HEIGHT,
      }),
    ),
  );
}

/** Returns the text of the page that `rows` draw. */
export function composeText(...rows: string[]) {
  return composePageText(parseLayout(rows.join('\n')));
}

export function readPages(directory = 'test/fixtures/pages') {
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => {
      const { lines, expectedParagraphs } = JSON.parse(
        readFileSync(path.join(directory, fileName), 'utf8'),
      ) as PageFile;
      return {
        name: path.basename(fileName, '.json'),
        lines: lines.map(createLine),
        expectedParagraphs,
      };
    });
}

function transformLines(
  lines: RecognizedLine[],
  transformPoint: (point: Point) => Point,
) {
  return lines.map(({ text, cornerPoints }) => ({
    text,
    cornerPoints: cornerPoints.map(
      transformPoint,
    ) as RecognizedLine['cornerPoints'],
  }));
}

export function rotateLines(lines: RecognizedLine[], degrees: number) {
  return transformLines(lines, point =>
    rotatePoint(point, (degrees * Math.PI) / 180),
  );
}

/** Simulates a tilted camera: the right and bottom edges are each 15% farther away. */
export function applyPerspective(lines: RecognizedLine[]) {
  const points = lines.flatMap(line => line.cornerPoints);
  const width = Math.max(...points.map(point => point.x));
  const height = Math.max(...points.map(point => point.y));
  return transformLines(lines, ({ x, y }) => {
    const distance = 1 + 0.15 * (x / width + y / height);
    return { x: x / distance, y: y / distance };
  });
}
