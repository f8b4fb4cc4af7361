import fc from 'fast-check';
import { MAX_REQUEST_LENGTH } from '../../src/services/translator/types';
import { splitTextIntoChunks } from '../../src/utils/textChunks';

test('an empty text has no chunks', () => {
  expect(splitTextIntoChunks('', 10)).toEqual([]);
});

test('a text of exactly maxLength is one chunk', () => {
  expect(splitTextIntoChunks('one\n\ntwo', 8)).toEqual(['one\n\ntwo']);
});

test.each([
  ['the last paragraph break', ['One\n\nTwo\n\n', 'Three four']],
  ['a paragraph break before a line break', ['One\n\n', 'Two\nThree four']],
  ['a CRLF paragraph break', ['One\r\n\r\n', 'Two\r\nThree four']],
  ['a line break before a sentence', ['One\n', 'Two. Three four']],
  ['a sentence before a word', ['One. ', 'Two three four']],
  ['a quoted sentence', ['“One.” ', 'Two three four']],
  ['a Chinese sentence', ['细胞呼吸分为三个阶段。', '第一阶段是糖酵解']],
  ['a sentence, not a title', ['One. ', 'Ask Dr. Krebs']],
  ['a sentence, not an abbreviation', ['One. ', 'See e.g. this']],
  ['a word, not a decimal point', ['The value ', '3.14159265']],
])('splits at %s', (_name, expectedChunks) => {
  expect(splitTextIntoChunks(expectedChunks.join(''), 16)).toEqual(
    expectedChunks,
  );
});

test('a grapheme longer than maxLength is divided between code points', () => {
  expect(splitTextIntoChunks('👍🏽', 3)).toEqual(['👍', '🏽']);
});

test('maxLength must fit a surrogate pair', () => {
  expect(() => splitTextIntoChunks('😀😀', 1)).toThrow('maxLength');
});

const GRAPHEMES = ['a', '细', 'ع', '𠮷', 'e\u0301', '👩‍🔬', '👍🏽', '🇧🇷', 'कि'];
const SEPARATORS = [' ', '\n', '\n\n', '. ', '。'];

/** Repetition gives stretches longer than a chunk with each kind of separator, or none. */
function createTextArbitrary(maxRepeatCount: number) {
  const unit = fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...GRAPHEMES) },
    { weight: 1, arbitrary: fc.constantFrom(...SEPARATORS) },
  );
  const repeatedText = fc
    .tuple(fc.string({ unit }), fc.nat(maxRepeatCount))
    .map(([text, repeatCount]) => text.repeat(repeatCount));
  return fc.array(repeatedText).map(texts => texts.join(''));
}

describe.each([8, 101, MAX_REQUEST_LENGTH])('with maxLength %i', maxLength => {
  function assertForAnyText(
    assertChunks: (chunks: string[], text: string) => void,
  ) {
    fc.assert(
      fc.property(createTextArbitrary(Math.ceil(maxLength / 4)), text =>
        assertChunks(splitTextIntoChunks(text, maxLength), text),
      ),
      { seed: 6 },
    );
  }

  test('the chunks rejoin to the text', () => {
    assertForAnyText((chunks, text) => expect(chunks.join('')).toBe(text));
  });

  test('no chunk is empty or longer than maxLength', () => {
    assertForAnyText(chunks =>
      expect(
        chunks.filter(({ length }) => length === 0 || length > maxLength),
      ).toEqual([]),
    );
  });

  test('every chunk starts with a whole character', () => {
    const characters = [...GRAPHEMES, ...SEPARATORS.join('')];
    const isWhole = (chunk: string) =>
      characters.some(character => chunk.startsWith(character));
    assertForAnyText(chunks => expect(chunks.every(isWhole)).toBe(true));
  });
});
