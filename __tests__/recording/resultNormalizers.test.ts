import fc from 'fast-check';
import { SAMPLE_LECTURE } from '../../dev/sampleLecture';
import {
  EMPTY_TRANSCRIPT,
  getTranscriptText,
  reduceTranscript,
} from '../../src/recording/transcript';
import { createIosNormalizer } from '../../src/services/speech/iosNormalizer';
import {
  createAndroidNormalizer,
  type ResultNormalizer,
} from '../../src/services/speech/resultNormalizer';
import { collapseWhitespace } from '../../src/utils/text';

/** A string is a partial result and a number is a pause in milliseconds. */
type Step = string | number | { final: string };
type Case = [name: string, steps: Step[], expected: string];

function playSteps(normalizeResult: ResultNormalizer, steps: Step[]) {
  let transcript = EMPTY_TRANSCRIPT;
  let atMs = 0;
  for (const step of steps) {
    atMs += typeof step === 'number' ? step : 50;
    if (typeof step !== 'number') {
      const isFinal = typeof step === 'object';
      for (const event of normalizeResult({
        text: isFinal ? step.final : step,
        isFinal,
        atMs,
      })) {
        transcript = reduceTranscript(transcript, event, atMs);
      }
    }
  }
  return transcript;
}

function createPartials(text: string, prefix = '') {
  return text
    .split(' ')
    .map((_word, index, words) => prefix + words.slice(0, index + 1).join(' '));
}

test.each<Case>([
  [
    'a reset to the same first word',
    ['The cell divides', 2000, 'The', 'The wall forms'],
    'The cell divides The wall forms',
  ],
  [
    'a reset to the same first two words',
    ['It is hot', 2000, 'It is', 'It is dry'],
    'It is hot It is dry',
  ],
  [
    'a reset to a longer result',
    ['Any questions so far', 2000, 'Then let us move on'],
    'Any questions so far Then let us move on',
  ],
  [
    'a reset to a number',
    ['Water boils at sea level when the thermometer shows', '100'],
    'Water boils at sea level when the thermometer shows 100',
  ],
  [
    'a reset straight to a final result',
    ['Is this on the exam', 2000, { final: 'Yes.' }],
    'Is this on the exam Yes.',
  ],
  [
    'a reset in Japanese',
    ['光合成は葉緑体で起こります', 2000, '酸素'],
    '光合成は葉緑体で起こります酸素',
  ],
  [
    'a reset that keeps the last words',
    [
      'Prices rise when demand grows faster than supply',
      'faster than supply and',
    ],
    'Prices rise when demand grows faster than supply and',
  ],
  [
    'a long number converted to digits',
    ['one million two hundred thirty four thousand five hundred', '1,234,500'],
    '1,234,500',
  ],
  [
    'a late final result in digits',
    ['three hundred and forty three', 1500, { final: '343.' }],
    '343.',
  ],
  [
    'a revision after a pause',
    ['Red chapter nine', 1500, 'Read chapter nine tonight'],
    'Read chapter nine tonight',
  ],
  [
    'a speaker who repeats a word',
    ['No', { final: 'No.' }, 'No', { final: 'No.' }],
    'No. No.',
  ],
  [
    'an utterance that starts like the previous one',
    [{ final: 'Thank you.' }, 'Thank you very much'],
    'Thank you. Thank you very much',
  ],
  [
    'two similar final results',
    [{ final: 'The cell is big.' }, { final: 'The cell is small.' }],
    'The cell is big. The cell is small.',
  ],
  [
    'cumulative text that revises a final result',
    [{ final: 'Read chapter nine.' }, 'Read chapter 9. Then'],
    'Read chapter 9. Then',
  ],
  [
    'a second final result that revises a sentence',
    [
      { final: 'We will meet in room nine on Monday morning.' },
      { final: 'We will meet in room 9 on Monday morning.' },
    ],
    'We will meet in room 9 on Monday morning.',
  ],
  [
    'a last result that repeats the whole run',
    [
      { final: 'Waves move.' },
      'Matter',
      { final: 'Matter stays.' },
      { final: 'Waves move. Matter stays.' },
    ],
    'Waves move. Matter stays.',
  ],
  [
    'a long pause within cumulative text',
    ['Light bends in glass', 5000, 'Light bends in glass. Blue'],
    'Light bends in glass.\n\nBlue',
  ],
  [
    'a revision of a finished paragraph',
    [
      'It is twenty five',
      5000,
      'It is twenty five Next',
      'It is 25 Next topic',
    ],
    'It is twenty five\n\nNext topic',
  ],
])('iOS: %s', (_name, steps, expected) => {
  expect(getTranscriptText(playSteps(createIosNormalizer(), steps))).toBe(
    expected,
  );
});

test('iOS: the pending text stays short in a run without final results', () => {
  const text = Array<string>(3).fill(SAMPLE_LECTURE.flat().join(' ')).join(' ');
  const transcript = playSteps(createIosNormalizer(), createPartials(text));
  expect(transcript.pendingText.length).toBeLessThanOrEqual(400);
  expect(collapseWhitespace(getTranscriptText(transcript))).toBe(text);
});

test('iOS: any mix of resets, cumulative text and final results gives the spoken text', () => {
  const utteranceArbitrary = fc.record({
    text: fc.constantFrom(...SAMPLE_LECTURE.flat()),
    pauseMs: fc.integer({ min: 1000, max: 8000 }),
    isCumulative: fc.boolean(),
    hasFinal: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(utteranceArbitrary), utterances => {
      let prefix = '';
      const steps = utterances.flatMap(
        ({ text, pauseMs, isCumulative, hasFinal }) => {
          const partials = createPartials(text, isCumulative ? prefix : '');
          const final = partials.at(-1)!;
          prefix = `${final} `;
          return [pauseMs, ...partials, ...(hasFinal ? [{ final }] : [])];
        },
      );
      const text = getTranscriptText(playSteps(createIosNormalizer(), steps));
      expect(collapseWhitespace(text)).toBe(
        utterances.map(utterance => utterance.text).join(' '),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});

test.each<Case>([
  [
    'a repeated utterance without partial results',
    [{ final: 'No.' }, 800, { final: 'No.' }],
    'No. No.',
  ],
  [
    'consecutive empty final results',
    ['Zinc', { final: '' }, 500, { final: '' }, 'Iron'],
    'Zinc Iron',
  ],
  [
    'a partial result equal to the previous final result',
    [{ final: 'very' }, 'very'],
    'very very',
  ],
])('Android: %s', (_name, steps, expected) => {
  expect(getTranscriptText(playSteps(createAndroidNormalizer(), steps))).toBe(
    expected,
  );
});
