import { PARAGRAPH_SEPARATOR } from '../utils/text';
import type { Draft } from './draft';

const DIVIDER = '————————';

export interface AppliedTranslation {
  mode: 'replace' | 'addBelow';
  text: string;
  /** The BCP-47 tag of `text`. */
  language: string;
}

export function applyTranslation(
  draft: Draft,
  { mode, text, language }: AppliedTranslation,
): Draft {
  if (mode === 'addBelow') {
    const parts = [draft.body.trimEnd(), DIVIDER, text];
    return {
      ...draft,
      body: parts.join(PARAGRAPH_SEPARATOR),
      replacedBody: null,
    };
  }
  // After consecutive replacements, Undo restores the untranslated text.
  const original = undoTranslation(draft);
  return {
    ...draft,
    body: text,
    language,
    replacedBody: original.body,
    replacedLanguage: original.language,
  };
}

export function undoTranslation(draft: Draft): Draft {
  if (draft.replacedBody === null) {
    return draft;
  }
  return {
    ...draft,
    body: draft.replacedBody,
    language: draft.replacedLanguage ?? draft.language,
    replacedBody: null,
  };
}
