import {
  findMatchRanges,
  findPhraseRanges,
  type TextRange,
} from '../../src/utils/searchText';

function sliceRanges(text: string, ranges: TextRange[]) {
  return ranges.map(({ start, end }) => text.slice(start, end));
}

describe('findMatchRanges', () => {
  test.each([
    [
      'each term, in text order',
      'Krebs cycle, KREBS',
      'cycle krebs',
      ['Krebs', 'cycle', 'KREBS'],
    ],
    [
      'a match with its combining marks',
      'a cafe\u0301 b',
      'café',
      ['cafe\u0301'],
    ],
    [
      'a match after characters that change length',
      'ßß e\u0301 🧬 Ende',
      'ende',
      ['Ende'],
    ],
    ['a whole ligature for a part of it', 'ﬁnal', 'inal', ['ﬁnal']],
    [
      'one range for overlapping terms',
      'mitochondria',
      'mitoch chond',
      ['mitochond'],
    ],
    ['separate ranges for adjacent matches', '谢谢', '谢', ['谢', '谢']],
    [
      'regular expression syntax as text',
      'abc a.c [x',
      'a.c [x',
      ['a.c', '[x'],
    ],
    ['nothing for a blank search', 'a b', ' ', []],
  ])('returns %s', (_name, text, searchText, expected) => {
    expect(sliceRanges(text, findMatchRanges(text, searchText))).toEqual(
      expected,
    );
  });
});

describe('findPhraseRanges', () => {
  test.each([
    [
      'the words across a line break',
      'the end. The\nKrebs',
      'the krebs',
      ['The\nKrebs'],
    ],
    [
      'a phrase that repeats a word',
      'step by step by',
      'step by step',
      ['step by step'],
    ],
    ['nothing for words in another order', 'Krebs cycle', 'cycle krebs', []],
  ])('returns %s', (_name, text, searchText, expected) => {
    expect(sliceRanges(text, findPhraseRanges(text, searchText))).toEqual(
      expected,
    );
  });
});
