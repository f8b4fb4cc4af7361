import { getShortLanguageName } from '../../src/i18n/languageNames';

test.each([
  ['de-DE', 'Deutsch (DE)'],
  ['de', 'Deutsch'],
  ['xx-YY', 'xx (YY)'],
])('the short name of %s is "%s"', (tag, expectedName) => {
  expect(getShortLanguageName(tag)).toBe(expectedName);
});
