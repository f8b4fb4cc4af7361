import { parseLanguageTag } from '../../utils/languageTag';

/** Returns LibreTranslate's code for `tag`. The endpoint rejects any other region or script subtag. */
export function getLanguageCode(tag: string): string {
  const { language, script, region } = parseLanguageTag(tag);
  // An endpoint that lists plain "zh" may not know "zh-Hans".
  if (language === 'zh' && tag !== 'zh') {
    return `zh-${script}`;
  }
  if (language === 'pt' && region === 'BR') {
    return 'pt-BR';
  }
  return language === 'fil' ? 'tl' : language;
}
