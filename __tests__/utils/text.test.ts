import { countCodePoints, countWords, joinWords } from '../../src/utils/text';

test.each([
  ['Cell', 'wall', 'Cell wall'],
  ['细胞', '呼吸', '细胞呼吸'],
  ['です。', '次に', 'です。次に'],
  ['세포', '호흡', '세포 호흡'],
  ['', 'Cell', 'Cell'],
])('joinWords(%j, %j) is %j', (leftText, rightText, expectedText) => {
  expect(joinWords(leftText, rightText)).toBe(expectedText);
});

test.each([
  ['', 0],
  [" it's  two\n", 2],
  ['细胞DNA。', 3],
])('countWords(%j) is %d', (text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('a😀')).toBe(2);
});
