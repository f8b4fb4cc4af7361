export interface LanguageTagParts {
  language: string;
  script: string | undefined;
  region: string | undefined;
}

// Android's recognizer uses cmn for Mandarin and the withdrawn codes iw and in.
const LANGUAGE_ALIASES = new Map([
  ['cmn', 'zh'],
  ['in', 'id'],
  ['iw', 'he'],
  ['no', 'nb'],
  ['tl', 'fil'],
]);
const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

/** Resolves language aliases. Chinese always gets a script. */
export function parseLanguageTag(tag: string): LanguageTagParts {
  const [code = '', ...subtags] = tag.split(/[-_]/);
  const language = LANGUAGE_ALIASES.get(code) ?? code;
  const region = subtags.find(subtag => /^([A-Z]{2}|\d{3})$/.test(subtag));
  let script = subtags.find(subtag => /^[A-Z][a-z]{3}$/.test(subtag));
  if (language === 'zh') {
    script ??= TRADITIONAL_CHINESE_REGIONS.includes(region ?? '')
      ? 'Hant'
      : 'Hans';
  }
  return { language, script, region };
}

/**
 * Returns the supported tag for the first preferred tag whose language and
 * script are supported, in the same region if possible.
 */
export function findMatchingLanguage(
  preferredTags: string[],
  supportedTags: string[],
): string | undefined {
  const supported = supportedTags.map(tag => ({
    tag,
    ...parseLanguageTag(tag),
  }));
  for (const { language, script, region } of preferredTags.map(
    parseLanguageTag,
  )) {
    const candidates = supported.filter(
      candidate =>
        candidate.language === language &&
        (!script || !candidate.script || candidate.script === script),
    );
    const match =
      candidates.find(candidate => candidate.region === region) ??
      candidates[0];
    if (match) {
      return match.tag;
    }
  }
  return undefined;
}
