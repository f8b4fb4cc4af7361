import fc from 'fast-check';
import { composePageText } from '../../../src/scan/layout/pageText';
import {
  sortLinesInReadingOrder,
  type RecognizedLine,
} from '../../../src/scan/readingOrder';
import { createLine, rotateLines } from '../../../test/pageLayouts';

const PARAMETERS = { seed: 4, numRuns: 200 };

const textArbitrary = fc.constantFrom(
  '',
  '4.2',
  'Depth',
  '• Boots',
  'The heaviest grains settle first.',
  'and the river carries its sedi-',
  '川は山から海へ土や砂を運びま',
  'تحمل الأنهار الرمل',
);

// Coarse positions produce columns, tables, duplicates and boxes of zero size.
const gridLineArbitrary = fc
  .record({
    text: textArbitrary,
    left: fc.nat(3).map(column => column * 200),
    top: fc.nat(11).map(row => row * 26),
    width: fc.constantFrom(0, 60, 120, 180, 500),
    height: fc.constantFrom(0, 20, 22, 40),
  })
  .map(createLine);

const gridPageArbitrary = fc
  .tuple(
    fc.array(gridLineArbitrary, { maxLength: 40, size: 'max' }),
    fc.constantFrom(0, 7, 90, 180),
  )
  .map(([lines, degrees]) => rotateLines(lines, degrees));

const pointArbitrary = fc.record({
  x: fc.integer({ min: -50, max: 2000 }),
  y: fc.integer({ min: -50, max: 2000 }),
});

const irregularPageArbitrary: fc.Arbitrary<RecognizedLine[]> = fc.array(
  fc.record({
    text: fc.oneof(textArbitrary, fc.string({ unit: 'grapheme' })),
    cornerPoints: fc.tuple(
      pointArbitrary,
      pointArbitrary,
      pointArbitrary,
      pointArbitrary,
    ),
  }),
);

function getSortedCharacters(text: string) {
  return [...text.replace(/[\s\-‐\u00ad¬⸗|]/g, '')].sort();
}

describe.each([
  ['boxes on a grid', gridPageArbitrary],
  ['arbitrary quadrilaterals', irregularPageArbitrary],
])('%s', (_name, pageArbitrary) => {
  test('returns each input object exactly once', () => {
    fc.assert(
      fc.property(pageArbitrary, lines => {
        const indexes = sortLinesInReadingOrder(lines).map(line =>
          lines.indexOf(line),
        );

        expect(indexes.sort((first, second) => first - second)).toEqual([
          ...lines.keys(),
        ]);
      }),
      PARAMETERS,
    );
  });

  test('gives the same order for any input order', () => {
    const permutedPageArbitrary = pageArbitrary.chain(lines =>
      fc.tuple(
        fc.constant(lines),
        fc.shuffledSubarray(lines, { minLength: lines.length }),
      ),
    );

    fc.assert(
      fc.property(permutedPageArbitrary, ([lines, shuffledLines]) => {
        expect(sortLinesInReadingOrder(shuffledLines)).toEqual(
          sortLinesInReadingOrder(lines),
        );
      }),
      PARAMETERS,
    );
  });

  test('changes only whitespace, hyphens and cell separators when it composes the text', () => {
    fc.assert(
      fc.property(pageArbitrary, lines => {
        expect(getSortedCharacters(composePageText(lines))).toEqual(
          getSortedCharacters(lines.map(line => line.text).join('')),
        );
      }),
      PARAMETERS,
    );
  });
});
