import { parseLanguageTag } from '../utils/languageTag';
// Hermes has no Intl.DisplayNames. These names are from the Unicode CLDR.
import displayNames from './displayNames.json';

export interface LanguageName {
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

/** A language or region without a bundled name is shown as its code. */
export function getLanguageName(tag: string): LanguageName {
  const { language, script, region } = parseLanguageTag(tag);
  const name = findName([language, script]) ??
    findName([language]) ?? { english: language, native: language };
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

/** Returns the English name without script or region, for example "Spanish". */
export function getBaseLanguageName(tag: string): string {
  const { language } = parseLanguageTag(tag);
  return findName([language])?.english ?? language;
}
