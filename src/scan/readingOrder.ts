import { splitIntoBlocks } from './layout/blocks';
import type { RecognizedLine } from './layout/types';

export type { Point, RecognizedLine } from './layout/types';

/** Returns the objects of `lines` in reading order, whatever their input order. */
export function sortLinesInReadingOrder(
  lines: RecognizedLine[],
): RecognizedLine[] {
  return splitIntoBlocks(lines)
    .flatMap(block => block.rows.flat(2))
    .map(box => box.line);
}
