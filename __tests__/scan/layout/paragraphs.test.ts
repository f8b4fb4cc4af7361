import { composePageText } from '../../../src/scan/layout/pageText';
import {
  composeText,
  createLine,
  parseLayout,
} from '../../../test/pageLayouts';

test('returns an empty text for a page with only blank lines', () => {
  const line = createLine({
    text: ' \n',
    left: 0,
    top: 0,
    width: 9,
    height: 9,
  });

  expect(composePageText([line])).toBe('');
});

test('joins wrapped lines, also after a full stop at the margin', () => {
  const text = composeText(
    'Rivers carry sediment from the',
    'mountains down to the oceans.',
    'Heavy grains settle first.',
  );

  expect(text).toBe(
    'Rivers carry sediment from the mountains down to the oceans. Heavy grains settle first.',
  );
});

test('joins a long line to the name that ends its sentence', () => {
  const text = composeText(
    'Describe what happened after the engineers had straightened the',
    'Rhine.',
  );

  expect(text).toContain('straightened the Rhine.');
});

test('joins lines that start with names at the margin where other text wraps', () => {
  const text = composeText(
    'Rivers carry sediment from the',
    'mountains.',
    '',
    'The Rhine flows through Basel,',
    'Mainz and Cologne.',
  );

  expect(text).toContain('Basel, Mainz');
});

test('starts a paragraph after wider spacing', () => {
  const text = composeText(
    'Rivers carry sediment from the',
    'mountains down to the oceans.',
    '',
    'Heavy grains settle first.',
  );

  expect(text).toContain('oceans.\n\nHeavy');
});

test('starts a paragraph at an indent', () => {
  const text = composeText(
    'Rivers carry sediment from the',
    'mountains down to the oceans.',
    '   Heavy grains settle sooner',
    'than light ones.',
  );

  expect(text).toContain('oceans.\n\nHeavy');
});

test('separates a heading in a larger font from its paragraph', () => {
  const heading = createLine({
    text: 'River deposits',
    left: 0,
    top: -36,
    width: 300,
    height: 32,
  });
  const body = parseLayout('Rivers carry sediment from the\nmountains.');

  expect(composePageText([heading, ...body])).toBe(
    'River deposits\n\nRivers carry sediment from the mountains.',
  );
});

test('keeps a short heading apart from the narrow column below it', () => {
  const text = composeText(
    'Where it happens',
    'Respiration releases the',
    'energy that is stored in',
    'glucose.',
  );

  expect(text).toMatch(/^Where it happens\nRespiration releases the energy/);
});

test('continues a sentence in the next column', () => {
  const text = composeText(
    'Rivers carry sediment from the   it wherever the current slows',
    'mountains to the sea, and drop   down.',
  );

  expect(text).toContain('and drop it wherever');
});

test.each(['•', '-', '2.', '(b)', 'iv.'])(
  'starts a line at the list marker %s',
  marker => {
    const text = composeText(
      'Bring a waterproof notebook and',
      'two pencils for the field trip',
      `${marker} wear boots`,
    );

    expect(text).toBe(
      `Bring a waterproof notebook and two pencils for the field trip\n${marker} wear boots`,
    );
  },
);

test('joins a list item across its hanging indent', () => {
  const text = composeText(
    '1. Copy your measurements into',
    '   the shared table.',
    '2. Draw the cross section.',
  );

  expect(text).toBe(
    '1. Copy your measurements into the shared table.\n2. Draw the cross section.',
  );
});

test.each([
  ['a list without markers', ['oat milk', 'brown bread', 'eggs']],
  [
    'a poem',
    [
      'The ferry waits beside the stone,',
      'The rope is wet, the lamp is low,',
      'And one who travels on alone',
    ],
  ],
  [
    'an address',
    ['Dr. Ada Moreno', 'Department of Physical Geography', '12 College Road'],
  ],
  [
    'equations',
    ['area = width x depth = 4.2 x 0.35', 'flow = area x speed = 1.47 x 0.61'],
  ],
  [
    'lowercase notes on a whiteboard',
    ['For Monday', 'read chapter four and five', 'email the tutor about boots'],
  ],
  [
    'source code',
    ['for site in survey.get_sites():', 'print(site.name, site.width)'],
  ],
])('keeps the line breaks of %s', (_name, rows) => {
  expect(composeText(...rows)).toBe(rows.join('\n'));
});

test.each([
  ['Chinese', '河流把泥沙从山区一直带到大', '海。', ''],
  ['Japanese', '川は山から海へ土や砂を運びま', 'す。', ''],
  ['Korean', '강은 산에서 바다로 흙과 모래를', '나른다.', ' '],
])(
  'joins %s lines with the separator of the script',
  (_name, firstRow, secondRow, expectedSeparator) => {
    expect(composeText(firstRow, secondRow)).toBe(
      firstRow + expectedSeparator + secondRow,
    );
  },
);
