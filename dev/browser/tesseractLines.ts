import type { Line, Page } from 'tesseract.js';
import type { RecognizedLine } from '../../src/scan/readingOrder';

/** Tesseract's box is axis-aligned; the baseline's slope restores the corners of a skewed line. */
function convertLine({ text, bbox, baseline }: Line): RecognizedLine {
  const slope = (baseline.y1 - baseline.y0) / (baseline.x1 - baseline.x0 || 1);
  const rise = slope * (bbox.x1 - bbox.x0);
  const height = bbox.y1 - bbox.y0 - Math.abs(rise);
  const top = bbox.y0 + Math.max(0, -rise);
  return {
    text,
    cornerPoints: [
      { x: bbox.x0, y: top },
      { x: bbox.x1, y: top + rise },
      { x: bbox.x1, y: top + rise + height },
      { x: bbox.x0, y: top + height },
    ],
  };
}

export function getRecognizedLines(page: Page): RecognizedLine[] {
  return (page.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .map(convertLine);
}
