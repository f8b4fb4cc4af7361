import { sortLinesInReadingOrder } from '../readingOrder';
import type { RecognizedLine } from './types';

export function composePageText(lines: RecognizedLine[]): string {
  return sortLinesInReadingOrder(lines)
    .map(line => line.text)
    .join('\n');
}
