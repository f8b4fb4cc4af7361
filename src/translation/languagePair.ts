import { AUTO_DETECT, type SourceLanguage } from '../services/translator/types';
import { findMatchingLanguage } from '../utils/languageTag';

/** Two, so that one differs from any source. */
const DEFAULT_TARGETS = ['en', 'es'] as const;

export interface LanguagePair {
  /** A BCP-47 tag or `AUTO_DETECT`. */
  source: string;
  target: string;
}

export function listTargetTags(
  languages: SourceLanguage[],
  source: string,
): string[] {
  const tags = languages
    .filter(({ tag }) => source === AUTO_DETECT || tag === source)
    .flatMap(language => language.targetTags);
  return [...new Set(tags)];
}

/** Sorting puts "pt" before "pt-BR", so "pt-PT" matches the former. */
function findSupportedTag(
  preferredTags: string[],
  supportedTags: string[],
): string | undefined {
  return findMatchingLanguage(preferredTags, [...supportedTags].sort());
}

/**
 * Returns the supported pair that is closest to the preferences. `languages`
 * is undefined until the endpoint's list is known.
 */
export function resolveLanguagePair(
  languages: SourceLanguage[] | undefined,
  preferredSource: string,
  preferredTargets: string[],
): LanguagePair {
  const candidateTargets = [...preferredTargets, ...DEFAULT_TARGETS];
  if (!languages) {
    const target = candidateTargets.find(
      tag => !findMatchingLanguage([tag], [preferredSource]),
    );
    return { source: preferredSource, target: target ?? DEFAULT_TARGETS[0] };
  }
  const sourceTags = languages.map(({ tag }) => tag);
  const source = findSupportedTag([preferredSource], sourceTags) ?? AUTO_DETECT;
  const targetTags = listTargetTags(languages, source);
  const target =
    findSupportedTag(candidateTargets, targetTags) ?? targetTags[0];
  return { source, target: target ?? DEFAULT_TARGETS[0] };
}
