import { getLanguageCode } from '../../src/services/translator/languageCodes';

test.each([
  ['en-US', 'en'],
  ['es-419', 'es'],
  ['pt-BR', 'pt-BR'],
  ['pt-PT', 'pt'],
  ['zh', 'zh'],
  ['zh-CN', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['cmn-Hans-CN', 'zh-Hans'],
  ['fil-PH', 'tl'],
  ['tl', 'tl'],
  ['no', 'nb'],
  ['iw-IL', 'he'],
  ['auto', 'auto'],
])('%s has the endpoint code %s', (tag, expectedCode) => {
  expect(getLanguageCode(tag)).toBe(expectedCode);
});
