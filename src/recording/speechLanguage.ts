import { getLanguageName } from '../i18n/languageNames';
import type { SpeechLanguage } from '../services/speech/types';
import { findMatchingLanguage, parseLanguageTag } from '../utils/languageTag';

/** Languages whose main region differs from the language code, unlike de-DE or fr-FR. */
const MAIN_LOCALES = [
  'ar-SA',
  'bn-BD',
  'en-US',
  'ms-MY',
  'sv-SE',
  'ta-IN',
  'ur-PK',
  'zh-CN',
  'zh-TW',
];

function isMainRegion(tag: string): boolean {
  const { language, region = '' } = parseLanguageTag(tag);
  return (
    region === language.toUpperCase() ||
    MAIN_LOCALES.includes(`${language}-${region}`)
  );
}

/** Matches the region of `tag` if possible, otherwise the language's main region. */
function findSpeechLanguage(
  tag: string,
  languages: SpeechLanguage[],
): SpeechLanguage | undefined {
  const tags = languages.map(language => language.tag);
  const matchingTag = tags.includes(tag)
    ? tag
    : findMatchingLanguage([tag], [...tags.filter(isMainRegion), ...tags]);
  return languages.find(language => language.tag === matchingTag);
}

/** Matches the first supported device language. An installed region precedes one that needs a download. */
export function findDeviceLanguage(
  deviceTags: string[],
  languages: SpeechLanguage[],
): SpeechLanguage | undefined {
  const installedLanguages = languages.filter(
    language => language.availability === 'installed',
  );
  return deviceTags
    .map(
      tag =>
        findSpeechLanguage(tag, installedLanguages) ??
        findSpeechLanguage(tag, languages),
    )
    .find(Boolean);
}

/** Each tag is in one group. Recent tags keep their order; the others sort by native name after `deviceTag`. */
export function groupLanguageTags(
  languages: SpeechLanguage[],
  recentTags: string[],
  deviceTag: string | undefined,
): Record<'recent' | SpeechLanguage['availability'], string[]> {
  const getSortKey = (tag: string): string =>
    tag === deviceTag ? '' : getLanguageName(tag).native;
  const listTags = (availability: SpeechLanguage['availability']): string[] =>
    languages
      .filter(language => language.availability === availability)
      .map(language => language.tag)
      .sort((left, right) => getSortKey(left).localeCompare(getSortKey(right)));
  const installedTags = listTags('installed');
  return {
    recent: recentTags.filter(tag => installedTags.includes(tag)),
    installed: installedTags.filter(tag => !recentTags.includes(tag)),
    downloadable: listTags('downloadable'),
  };
}

export interface LanguageChoice {
  tag: string;
  availability: SpeechLanguage['availability'] | 'unsupported';
}

/** An unsupported `chosenTag` is not replaced, so nothing is transcribed in an unexpected language. */
export function resolveLanguageChoice(
  chosenTag: string | null,
  deviceTags: string[],
  languages: SpeechLanguage[],
): LanguageChoice {
  const match = chosenTag
    ? findSpeechLanguage(chosenTag, languages)
    : findDeviceLanguage(deviceTags, languages);
  return (
    match ?? {
      tag: chosenTag ?? deviceTags[0] ?? 'und',
      availability: 'unsupported',
    }
  );
}
