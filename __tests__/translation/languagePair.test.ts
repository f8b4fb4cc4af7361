import { resolveLanguagePair } from '../../src/translation/languagePair';
import { createFakeTranslator } from '../../test/translator.fake';

const { languages } = createFakeTranslator().capabilities;

test.each([
  ['en-GB', 'en'],
  ['pt-BR', 'pt-BR'],
  ['pt-PT', 'pt'],
  ['zh-TW', 'zh-Hant'],
  ['cy-GB', 'auto'],
])('a note in %s has the source %s', (noteLanguage, expectedSource) => {
  expect(resolveLanguagePair(languages, noteLanguage, []).source).toBe(
    expectedSource,
  );
});

test.each([
  ['the first preference', 'de-DE', ['ja', 'fr-FR'], 'ja'],
  ['never the source', 'ja-JP', ['ja', 'fr-FR'], 'fr'],
  ['never an unsupported language', 'de-DE', ['cy', 'fr-FR'], 'fr'],
  ['English without a usable preference', 'de-DE', ['de-DE'], 'en'],
  ['Spanish for an English note without one', 'en-US', ['en-US'], 'es'],
])('the target is %s', (_name, source, preferredTargets, expectedTarget) => {
  expect(resolveLanguagePair(languages, source, preferredTargets).target).toBe(
    expectedTarget,
  );
});

test('the target is one that the endpoint offers for the source', () => {
  const englishToKorean = [{ tag: 'en', targetTags: ['ko'] }];
  expect(resolveLanguagePair(englishToKorean, 'en', ['fr']).target).toBe('ko');
});

test('without the language list, the target still differs from the source', () => {
  expect(resolveLanguagePair(undefined, 'en-US', ['en-GB']).target).toBe('es');
});
