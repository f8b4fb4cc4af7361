import { createIosNormalizer } from '../../src/services/speech/iosNormalizer';
import { transcribeSteps, type StepCase } from '../../test/speechSteps';

test.each<StepCase>([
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
    'a reset soon after a late revision',
    ['Read chapter nine', 1500, 'Read chapter 9.', 400, 'Then', 'Then rest'],
    'Read chapter 9. Then rest',
  ],
  [
    'a reset soon after late punctuation',
    ['Yes good', 1500, 'Yes, good.', 400, 'Another one'],
    'Yes, good. Another one',
  ],
  [
    'a reset from two words to a phrase',
    ['Any questions', 2000, 'Then let us move on'],
    'Any questions Then let us move on',
  ],
  [
    'a reset from one word to a final result',
    ['Okay', 2000, { final: 'Let us move on.' }],
    'Okay Let us move on.',
  ],
  [
    'a reset to a parallel phrase',
    ['The first law is about energy', 2000, 'The second law is'],
    'The first law is about energy The second law is',
  ],
  [
    'a reset to a phrase without a pause',
    ['and that is the whole story', 'next we look at'],
    'and that is the whole story next we look at',
  ],
  [
    'a reset to a Japanese word of several characters',
    ['はいそうです', 2000, 'そうすると'],
    'はいそうですそうすると',
  ],
  [
    'a reset that completes the last kept word',
    [
      'Prices rise when demand grows faster than sup',
      'grows faster than supply and',
    ],
    'Prices rise when demand grows faster than supply and',
  ],
  [
    'a reset that revises a kept word',
    [
      'Die Preise steigen immer dann wenn die Nachfrage schneller wachst als das Angebot',
      'wenn die Nachfrage schneller wächst als das Angebot und',
    ],
    'Die Preise steigen immer dann wenn die Nachfrage schneller wächst als das Angebot und',
  ],
  [
    'a speaker who repeats the last words after a pause',
    ['This stage is known as the Krebs cycle', 2000, 'The Krebs cycle'],
    'This stage is known as the Krebs cycle The Krebs cycle',
  ],
  [
    'a revision of every word',
    ['wreck a nice beach', 'recognize speech'],
    'recognize speech',
  ],
  [
    'a slowly spoken word',
    ['My', 600, 'Might a', 600, 'Mitoch', 600, 'Mitochondria'],
    'Mitochondria',
  ],
  ['kana converted to kanji', ['ようりょくたいで', '葉緑体'], '葉緑体'],
  [
    'a reset to the same single word',
    ['Okay', 1200, 'Okay.', 500, 'Okay'],
    'Okay. Okay',
  ],
  [
    'a late partial result in digits',
    [
      'three hundred and forty three meters per second',
      1500,
      '343 meters per second',
    ],
    '343 meters per second',
  ],
])('%s', (_name, steps, expected) => {
  expect(transcribeSteps(createIosNormalizer(), steps)).toBe(expected);
});
