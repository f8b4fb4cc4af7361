import { getLastItem, getMean, getSum, type NonEmptyArray } from './arrays';
import { getCharacterWidth, sortFromTop } from './geometry';
import type { Box } from './types';

/** A segment that would be parallel to an axis in a photo taken head-on. */
interface SlopeSample {
  /** The coordinate across the segment. */
  position: number;
  slope: number;
  length: number;
}

// A steeper segment is rotated text, not perspective.
const MAX_SLOPE = 0.35;
const MIN_MARGIN_LINE_COUNT = 8;
// The drift of a margin from one line to the next, in characters.
const MARGIN_TOLERANCE = 0.8;
const MAX_OPEN_MARGIN_COUNT = 12;
// Samples closer than this fraction of their length do not determine a gradient.
const MIN_SAMPLE_SPREAD = 0.03;

/** Fits slope as a linear function of position by least squares; long samples count most. */
function fitSlope(samples: SlopeSample[]): (position: number) => number {
  const inliers = samples.filter(({ slope }) => Math.abs(slope) < MAX_SLOPE);
  const totalWeight = getSum(inliers.map(({ length }) => length ** 2));
  if (totalWeight === 0) {
    return () => 0;
  }
  const getWeightedMean = (getValue: (sample: SlopeSample) => number): number =>
    getSum(inliers.map(sample => getValue(sample) * sample.length ** 2)) /
    totalWeight;
  const center = getWeightedMean(({ position }) => position);
  const meanSlope = getWeightedMean(({ slope }) => slope);
  const covariance = getWeightedMean(
    ({ position, slope }) => (position - center) * slope,
  );
  const variance = getWeightedMean(
    ({ position, length }) =>
      (position - center) ** 2 + (MIN_SAMPLE_SPREAD * length) ** 2,
  );
  return position => meanSlope + ((position - center) * covariance) / variance;
}

/** Shifts `boxes` vertically so that the boxes of one row have the same `centerY`. */
export function levelRows(boxes: Box[]): Box[] {
  const getSlope = fitSlope(
    boxes.map(({ centerY, slope, left, right }) => ({
      position: centerY,
      slope,
      length: right - left,
    })),
  );
  const getCenterX = (box: Box): number => (box.left + box.right) / 2;
  const pageCenterX = getMean(boxes.map(getCenterX));
  return sortFromTop(
    boxes.map(box => ({
      ...box,
      centerY:
        box.centerY - getSlope(box.centerY) * (getCenterX(box) - pageCenterX),
    })),
  );
}

/** Returns the long runs of boxes that each start directly below the previous one. */
function findMargins(boxes: Box[]): NonEmptyArray<Box>[] {
  // Ordered by last use.
  const margins: NonEmptyArray<Box>[] = [];
  for (const box of boxes) {
    const margin = margins
      .slice(-MAX_OPEN_MARGIN_COUNT)
      .findLast(
        candidate =>
          Math.abs(getLastItem(candidate).left - box.left) <
          MARGIN_TOLERANCE * getCharacterWidth(box),
      );
    if (margin) {
      margin.push(box);
      margins.splice(margins.lastIndexOf(margin), 1);
    }
    margins.push(margin ?? [box]);
  }
  return margins.filter(margin => margin.length >= MIN_MARGIN_LINE_COUNT);
}

/** Shifts `boxes` horizontally so that margins, and therefore gutters, are vertical. */
export function straightenMargins(boxes: Box[]): Box[] {
  const getSlope = fitSlope(
    findMargins(boxes).map(margin => {
      const [first, last] = [margin[0], getLastItem(margin)];
      const length = last.centerY - first.centerY;
      return {
        position: (first.left + last.left) / 2,
        slope: (last.left - first.left) / length,
        length,
      };
    }),
  );
  const pageCenterY = getMean(boxes.map(box => box.centerY));
  return boxes.map(box => ({
    ...box,
    left: box.left - getSlope(box.left) * (box.centerY - pageCenterY),
    right: box.right - getSlope(box.right) * (box.centerY - pageCenterY),
  }));
}
