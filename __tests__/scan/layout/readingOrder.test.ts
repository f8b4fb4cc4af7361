import {
  sortLinesInReadingOrder,
  type RecognizedLine,
} from '../../../src/scan/readingOrder';
import {
  applyPerspective,
  createLine,
  parseLayout,
} from '../../../test/pageLayouts';

/** Each line in these layouts starts with a letter that gives its expected position. */
function getInitials(lines: RecognizedLine[]) {
  return sortLinesInReadingOrder(lines)
    .map(line => line.text.charAt(0))
    .join('');
}

test('reads a spanning title between two sets of columns', () => {
  const lines = parseLayout(`
    A line of the upper left column   C line of the upper right column
    B line of the upper left column   D line of the upper right column
                      E title across the gutter
    F line of the lower left column   H line of the lower right column
    G line of the lower left column   I line of the lower right column
  `);

  expect(getInitials(lines)).toBe('ABCDEFGHI');
});

test('follows a column across a gap that both columns share', () => {
  const lines = parseLayout(`
    A line of the left column   E line of the right column
    B line of the left column   F line of the right column


    C line of the left column   G line of the right column
    D line of the left column   H line of the right column
  `);

  expect(getInitials(lines)).toBe('ABCDEFGH');
});

test('finishes the longer left column first', () => {
  const lines = parseLayout(`
    A line of the left column   E line of the right column
    B line of the left column   F line of the right column

    C line of the left column
    D line of the left column
  `);

  expect(getInitials(lines)).toBe('ABCDEF');
});

test('keeps a short heading below columns with the text that it introduces', () => {
  const lines = parseLayout(`
    A line of the left column   C line of the right column
    B line of the left column   D line of the right column

    E heading
    F line that runs across the whole width of the page
  `);

  expect(getInitials(lines)).toBe('ABCDEF');
});

test('keeps the header and the footer out of the columns', () => {
  const lines = parseLayout(`
    A course                                        B term


    C line of the left column   E line of the right column
    D line of the left column   F line of the right column


    G author                                        H page
  `);

  expect(getInitials(lines)).toBe('ABCDEFGH');
});

test('reads both fragments of a split line before the next line', () => {
  const lines = parseLayout(`
    A line that runs across the whole page
    B first fragment     C second fragment
    D last words
  `);

  expect(getInitials(lines)).toBe('ABCD');
});

test('reads loosely spaced columns whose lines alternate', () => {
  const lines = [...'ADBECF'].map((letter, index) =>
    createLine({
      text: `${letter} line of a loosely spaced column`,
      left: (index % 2) * 360,
      top: index * 22,
      width: 330,
      height: 20,
    }),
  );

  expect(getInitials(lines)).toBe('ABCDEF');
});

test('finds a narrow gutter in a photo taken at an angle', () => {
  const expectedLines = applyPerspective(
    Array.from({ length: 150 }, (_, index) =>
      createLine({
        text: `line ${index} of a page with three columns`,
        left: Math.floor(index / 50) * 370,
        top: (index % 50) * 26,
        width: 360,
        height: 20,
      }),
    ),
  );

  expect(sortLinesInReadingOrder(expectedLines)).toEqual(expectedLines);
});

test('reads vertical Japanese from the right', () => {
  const lines = ['三行目です。', '二行目です。', '一行目です。'].map(
    (text, index) =>
      createLine({ text, left: index * 30, top: 0, width: 20, height: 120 }),
  );

  expect(getInitials(lines)).toBe('一二三');
});
