import { collapseWhitespace, isUnspacedCharacter } from '../../utils/text';
import { getFraction, getMean, getMedian } from './arrays';
import { levelRows, straightenMargins } from './perspective';
import { isNumber, isRightToLeftWord } from './textPatterns';
import type { Box, Point, RecognizedLine } from './types';

interface MeasuredLine {
  line: RecognizedLine;
  /** The direction of the baseline in radians. */
  angle: number;
  width: number;
  height: number;
}

const MIN_VERTICAL_TEXT_ASPECT_RATIO = 1.5;

function measureLine(line: RecognizedLine): MeasuredLine {
  const [topLeft, topRight, , bottomLeft] = line.cornerPoints;
  const angle = Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
  const width = Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y);
  const height = Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y);
  // Vertical Chinese or Japanese has the layout of a page rotated clockwise.
  const isVertical =
    height > MIN_VERTICAL_TEXT_ASPECT_RATIO * width &&
    Array.from(line.text).some(isUnspacedCharacter);
  return isVertical
    ? { line, angle: angle + Math.PI / 2, width: height, height: width }
    : { line, angle, width, height };
}

/** Returns the median angle of the wider half of `lines`; a narrow line's angle is imprecise. */
function getPageAngle(lines: MeasuredLine[]): number {
  const medianWidth = getMedian(lines.map(line => line.width));
  const angles = lines
    .filter(line => line.width >= medianWidth)
    .map(line => line.angle);
  // Offsets from the circular mean do not wrap around on an upside-down page.
  const meanAngle = Math.atan2(
    getMean(angles.map(Math.sin)),
    getMean(angles.map(Math.cos)),
  );
  const offsets = angles.map(angle =>
    Math.atan2(Math.sin(angle - meanAngle), Math.cos(angle - meanAngle)),
  );
  return meanAngle + getMedian(offsets);
}

function isRightToLeftPage(lines: RecognizedLine[]): boolean {
  const words = lines
    .flatMap(line => line.text.match(/\S{2,}/g) ?? [])
    .filter(word => !isNumber(word));
  return getFraction(words, isRightToLeftWord) > 0.5;
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** A total order, so that no tie or rounding error depends on the engine's order. */
function compareLines(first: RecognizedLine, second: RecognizedLine): number {
  return (
    first.cornerPoints[0].y - second.cornerPoints[0].y ||
    first.cornerPoints[0].x - second.cornerPoints[0].x ||
    (JSON.stringify(first) < JSON.stringify(second) ? -1 : 1)
  );
}

function createBox(
  { line, angle, height }: MeasuredLine,
  pageAngle: number,
  direction: number,
): Box {
  const corners = line.cornerPoints.map(point =>
    rotatePoint(point, -pageAngle),
  );
  const xValues = corners.map(corner => corner.x * direction);
  return {
    left: Math.min(...xValues),
    right: Math.max(...xValues),
    centerY: getMean(corners.map(corner => corner.y)),
    height,
    slope: Math.tan(angle - pageAngle) * direction,
    text: collapseWhitespace(line.text),
    line,
  };
}

/** Returns one box for each line, on a page that is upright, seen head-on and read from the left. */
export function deskewLines(lines: RecognizedLine[]): Box[] {
  const measuredLines = [...lines].sort(compareLines).map(measureLine);
  const pageAngle = getPageAngle(measuredLines);
  const direction = isRightToLeftPage(lines) ? -1 : 1;
  const boxes = measuredLines.map(line =>
    createBox(line, pageAngle, direction),
  );
  return straightenMargins(levelRows(boxes));
}
