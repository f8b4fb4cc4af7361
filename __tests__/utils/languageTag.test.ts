import { findMatchingLanguage } from '../../src/utils/languageTag';

const SUPPORTED_TAGS = ['en-US', 'en-GB', 'cmn-Hans-CN', 'cmn-Hant-TW'];

test.each([
  ['the same region', ['en-GB'], 'en-GB'],
  ['another region of the language', ['en-TW'], 'en-US'],
  ['the same Chinese script', ['zh-HK'], 'cmn-Hant-TW'],
  ['the next preferred language', ['is-IS', 'en-GB'], 'en-GB'],
  ['nothing for an unsupported language', ['is-IS'], undefined],
])('findMatchingLanguage selects %s', (_name, preferredTags, expectedTag) => {
  expect(findMatchingLanguage(preferredTags, SUPPORTED_TAGS)).toBe(expectedTag);
});
