import { createAndroidNormalizer } from '../../src/services/speech/androidNormalizer';
import { createIosNormalizer } from '../../src/services/speech/iosNormalizer';
import { collapseWhitespace } from '../../src/utils/text';
import {
  createPartials,
  createWords,
  transcribeSteps,
  type Step,
} from '../../test/speechSteps';

/** Ten minutes of speech. */
const WORDS = createWords(1500);
const joinRange = (startIndex: number, endIndex: number) =>
  WORDS.slice(startIndex, endIndex).join(' ');

describe.each([
  ['iOS', createIosNormalizer],
  ['Android', createAndroidNormalizer],
])('%s', (_platform, createNormalizer) => {
  const transcribeRun = (steps: Step[]) =>
    collapseWhitespace(transcribeSteps(createNormalizer(), steps));

  test.each([1, 30, 200])(
    'a final result that removes %i early words keeps the ending',
    removedCount => {
      const final = `${joinRange(0, 100)} ${joinRange(100 + removedCount, 1500)}`;
      expect(
        transcribeRun([...createPartials(joinRange(0, 1499)), { final }]),
      ).toBe(joinRange(0, 1500));
    },
  );

  test.each([1, 30, 200])(
    'a final result that inserts %i early words repeats nothing',
    insertedCount => {
      const final = `${joinRange(0, 100)} ${'um '.repeat(insertedCount)}${joinRange(100, 1500)}`;
      expect(
        transcribeRun([...createPartials(joinRange(0, 1499)), { final }]),
      ).toBe(joinRange(0, 1500));
    },
  );

  test.each(['no', 'one two three four', 'Je suis, tu es, il est.'])(
    '"%s" said 150 times is kept 150 times',
    phrase => {
      const text = Array<string>(150).fill(phrase).join(' ');
      expect(transcribeRun(createPartials(text))).toBe(text);
    },
  );
});

test.each([
  [60, 2],
  [60, 45],
  [150, 10],
  [150, 50],
  [150, 140],
  [1400, 700],
])(
  'iOS: a result of %i words that keeps only its last %i',
  (wordCount, keptCount) => {
    const text = transcribeSteps(createIosNormalizer(), [
      ...createPartials(joinRange(0, wordCount)),
      ...createPartials(
        joinRange(wordCount, wordCount + 100),
        `${joinRange(wordCount - keptCount, wordCount)} `,
      ),
    ]);
    expect(collapseWhitespace(text)).toBe(joinRange(0, wordCount + 100));
  },
);

test('iOS: a last result that repeats and shortens 100 utterances adds only its new word', () => {
  const finals = Array.from({ length: 100 }, (_, index) => ({
    final: joinRange(index * 10, index * 10 + 10),
  }));
  const text = transcribeSteps(createIosNormalizer(), [
    ...finals,
    { final: `${joinRange(0, 100)} ${joinRange(150, 1001)}` },
  ]);
  expect(collapseWhitespace(text)).toBe(joinRange(0, 1001));
});
