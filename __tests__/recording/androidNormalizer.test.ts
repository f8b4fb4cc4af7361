import { createAndroidNormalizer } from '../../src/services/speech/androidNormalizer';
import { transcribeSteps, type StepCase } from '../../test/speechSteps';

test.each<StepCase>([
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

  [
    'a sentence discarded without a final result',
    [
      'Plates drift a few centimeters a year',
      'Faults',
      { final: 'Faults slip.' },
    ],
    'Plates drift a few centimeters a year Faults slip.',
  ],
  [
    'a final result with only the last word',
    ['For the exam you should bring a graphing', { final: 'calculator.' }],
    'For the exam you should bring a graphing calculator.',
  ],
  [
    'a final result in digits',
    ['two thousand three hundred and forty five', { final: '2345.' }],
    '2345.',
  ],
  ['a first word revised after a pause', ['I', 2000, 'Hi there'], 'Hi there'],
])('%s', (_name, steps, expected) => {
  expect(transcribeSteps(createAndroidNormalizer(), steps)).toBe(expected);
});
