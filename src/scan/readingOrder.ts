import type { RecognizedLine } from './layout/types';

export type { Point, RecognizedLine } from './layout/types';

export function sortLinesInReadingOrder(
  lines: RecognizedLine[],
): RecognizedLine[] {
  return [...lines].sort(
    (first, second) => first.cornerPoints[0].y - second.cornerPoints[0].y,
  );
}
