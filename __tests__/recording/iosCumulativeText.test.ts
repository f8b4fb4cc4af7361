import { createIosNormalizer } from '../../src/services/speech/iosNormalizer';
import { transcribeSteps, type StepCase } from '../../test/speechSteps';

test.each<StepCase>([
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

  [
    'a last result that repeats the whole run in mid-utterance',
    [
      { final: 'Waves move.' },
      'Matter',
      { final: 'Waves move. Matter stays.' },
    ],
    'Waves move. Matter stays.',
  ],
  [
    'text that returns after a reset',
    [
      'Heat flows from hot to cold',
      2000,
      'Work',
      'Heat flows from hot to cold Work reverses it',
    ],
    'Heat flows from hot to cold Work reverses it',
  ],
  [
    'a repeated first word in a run that resets',
    [{ final: 'Waves move.' }, 'Okay', { final: 'Okay.' }, 'Okay, so'],
    'Waves move. Okay. Okay, so',
  ],
  [
    'a repeated first character in a Chinese run that resets',
    [{ final: '今天下雨。' }, '好', { final: '好' }, '好的'],
    '今天下雨。好好的',
  ],
  [
    'a word removed from the end of a finished paragraph',
    ['That is all um', 5000, 'That is all um Next', 'That is all Next topic'],
    'That is all um\n\nNext topic',
  ],
  [
    'a word inserted after a finished paragraph',
    ['That is all', 5000, 'That is all topic', 'That is all next topic'],
    'That is all\n\nnext topic',
  ],
  [
    'a number merged across a paragraph break',
    [
      'The answer is twenty',
      5000,
      'The answer is twenty five',
      'The answer is 25',
    ],
    'The answer is twenty\n\n25',
  ],
])('%s', (_name, steps, expected) => {
  expect(transcribeSteps(createIosNormalizer(), steps)).toBe(expected);
});
