import { parseLanguageTag } from '../utils/languageTag';
// Hermes has no Intl.DisplayNames. These names are from the Unicode CLDR.
import displayNames from './displayNames.json';

interface LanguageName {
  /** For example "Spanish (Spain)". */
  english: string;
  /** For example "Español (España)". */
  native: string;
}

const NAMES_BY_TAG = new Map<string, string[]>(Object.entries(displayNames));

function findName(subtags: (string | undefined)[]): LanguageName | undefined {
  const [english, native] =
    NAMES_BY_TAG.get(subtags.filter(Boolean).join('-')) ?? [];
  return english && native ? { english, native } : undefined;
}

function getNameWithoutRegion(
  language: string,
  script: string | undefined,
): LanguageName {
  return (
    findName([language, script]) ??
    findName([language]) ?? { english: language, native: language }
  );
}

/** A language or region without a bundled name is shown as its code. */
export function getLanguageName(tag: string): LanguageName {
  const { language, script, region } = parseLanguageTag(tag);
  const name = getNameWithoutRegion(language, script);
  if (!region) {
    return name;
  }
  return (
    findName([language, region]) ?? {
      english: `${name.english} (${region})`,
      native: `${name.native} (${region})`,
    }
  );
}

/** Returns the native name with the region's code, for example "Deutsch (DE)". */
export function getShortLanguageName(tag: string): string {
  const { language, script, region } = parseLanguageTag(tag);
  const { native } = getNameWithoutRegion(language, script);
  return region ? `${native} (${region})` : native;
}

/** Returns the English name without script or region, for example "Spanish". */
export function getBaseLanguageName(tag: string): string {
  const { language } = parseLanguageTag(tag);
  return findName([language])?.english ?? language;
}
