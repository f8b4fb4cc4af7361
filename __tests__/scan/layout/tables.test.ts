import { composePageText } from '../../../src/scan/layout/pageText';
import { parseLayout } from '../../../test/pageLayouts';

function composeLines(drawing: string) {
  return composePageText(parseLayout(drawing)).split(/\n+/);
}

test('reads a table by row', () => {
  const lines = composeLines(`
    der Fluss     the river
    das Ufer      the bank
    die Quelle    the source
  `);

  expect(lines).toEqual([
    'der Fluss | the river',
    'das Ufer | the bank',
    'die Quelle | the source',
  ]);
});

test('keeps each value in its column when cells are empty', () => {
  const lines = composeLines(`
             Monday     Tuesday
    9:00     Biology
    11:00               Geography
  `);

  expect(lines).toEqual([
    '| Monday | Tuesday',
    '9:00 | Biology |',
    '11:00 |  | Geography',
  ]);
});

test('joins the wrapped lines of a cell', () => {
  const lines = composeLines(`
    Delta    Land that a river builds where
             it meets the sea
    Levee    A raised bank
  `);

  expect(lines).toEqual([
    'Delta | Land that a river builds where it meets the sea',
    'Levee | A raised bank',
  ]);
});

test('joins a number that wrapped inside a cell of text', () => {
  const lines = composeLines(`
    Monday    Read the chapter on rivers, pages
              112–130
    Friday    Field trip
  `);

  expect(lines).toEqual([
    'Monday | Read the chapter on rivers, pages 112–130',
    'Friday | Field trip',
  ]);
});

test('keeps a total out of the cell above it', () => {
  const lines = composeLines(`
    Boots       40.00
    Notebook     3.50
                43.50
  `);

  expect(lines).toEqual(['Boots | 40.00', 'Notebook | 3.50', '43.50']);
});

test('keeps detached list markers with their items', () => {
  const lines = composeLines(`
    1.   Stretch the tape across the stream.
    2.   Measure the depth.
  `);

  expect(lines).toEqual([
    '1. Stretch the tape across the stream.',
    '2. Measure the depth.',
  ]);
});

test('reads a list before the table beside it', () => {
  const lines = composeLines(`
    • The ford is widest      Ford    11.5
    • The weir is deepest     Weir     9.1
  `);

  expect(lines).toEqual([
    '• The ford is widest',
    '• The weir is deepest',
    'Ford | 11.5',
    'Weir | 9.1',
  ]);
});

test('reads columns before a table that shares their gutter', () => {
  const lines = composeLines(`
    Rivers carry sediment from the   A delta grows where the river
    mountains to the nearest sea.    delivers more than waves take.

    Site            Width            Depth           Speed
    Ford            11.5             0.20            0.74
  `);

  expect(lines).toEqual([
    'Rivers carry sediment from the mountains to the nearest sea.',
    'A delta grows where the river delivers more than waves take.',
    'Site | Width | Depth | Speed',
    'Ford | 11.5 | 0.20 | 0.74',
  ]);
});

test('keeps the labels of a figure out of the paragraph beside them', () => {
  const lines = composeLines(`
    Rivers carry sediment from the     Source
    mountains to the sea, and drop
    it wherever the current slows          Meander
    down.                               Mouth
  `);

  expect(lines).toEqual([
    'Rivers carry sediment from the mountains to the sea, and drop it wherever the current slows down.',
    'Source',
    'Meander',
    'Mouth',
  ]);
});

test('reads the cells of a right-to-left table from the right', () => {
  const lines = composeLines(`
    6650     النيل
    1850      دجلة
  `);

  expect(lines).toEqual(['النيل | 6650', 'دجلة | 1850']);
});
