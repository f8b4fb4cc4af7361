import { composePageText } from '../../../src/scan/layout/pageText';
import { sortLinesInReadingOrder } from '../../../src/scan/readingOrder';
import {
  applyPerspective,
  readPages,
  rotateLines,
} from '../../../test/pageLayouts';

describe.each(readPages())('$name', ({ lines, expectedParagraphs }) => {
  test.each([0, 7, -7, 90, 180, 270])(
    'sorts the lines of a page rotated by %d°',
    degrees => {
      const expectedLines = rotateLines(lines, degrees);

      expect(sortLinesInReadingOrder(expectedLines.toReversed())).toEqual(
        expectedLines,
      );
    },
  );

  test('sorts the lines of a photo taken at an angle', () => {
    const expectedLines = applyPerspective(lines);

    expect(sortLinesInReadingOrder(expectedLines.toReversed())).toEqual(
      expectedLines,
    );
  });

  test('restores the paragraphs', () => {
    expect(composePageText(lines).split(/\n+/)).toEqual(expectedParagraphs);
  });
});
