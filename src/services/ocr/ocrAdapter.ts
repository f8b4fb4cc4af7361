import { TextRecognition } from '../../../modules/text-recognition';
import { composePageText } from '../../scan/layout/pageText';
import {
  findMatchingLanguage,
  parseLanguageTag,
} from '../../utils/languageTag';
import type { Ocr } from './types';

// Vision also lists Najdi Arabic, Nynorsk and Cantonese, which are written in
// the characters of Arabic, Norwegian and Chinese.
const REDUNDANT_LANGUAGES = ['ars', 'nn', 'yue'];

export function createOcrAdapter(): Ocr {
  return {
    async getLanguages() {
      const engineTags = await TextRecognition.getSupportedLanguages();
      // Regions are dropped: Vision has one for each language, and "vi-VT" is invalid.
      const tags = engineTags
        .map(parseLanguageTag)
        .filter(({ language }) => !REDUNDANT_LANGUAGES.includes(language))
        .map(({ language, script }) =>
          script ? `${language}-${script}` : language,
        );
      return [...new Set(tags)];
    },
    async recognize(imageUri, language) {
      const engineTag = findMatchingLanguage(
        [language],
        await TextRecognition.getSupportedLanguages(),
      );
      if (!engineTag) {
        throw new Error(
          `Text recognition does not support language ${language}.`,
        );
      }
      return composePageText(
        await TextRecognition.recognizeLines(imageUri, engineTag),
      );
    },
  };
}
