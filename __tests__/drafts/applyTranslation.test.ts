import {
  applyTranslation,
  undoTranslation,
} from '../../src/drafts/applyTranslation';
import { createDraft } from '../../test/drafts';

const draft = createDraft({ body: 'Cell', language: 'en-US' });
const spanish = { mode: 'replace', text: 'Célula', language: 'es' } as const;
const german = { mode: 'replace', text: 'Zelle', language: 'de' } as const;

test('"Replace" sets the target language', () => {
  expect(applyTranslation(draft, spanish).language).toBe('es');
});

test('"Add below" keeps the source language', () => {
  expect(
    applyTranslation(draft, { ...spanish, mode: 'addBelow' }).language,
  ).toBe('en-US');
});

test('Undo after two replacements restores the original', () => {
  const translatedDraft = applyTranslation(
    applyTranslation(draft, spanish),
    german,
  );
  expect(undoTranslation(translatedDraft)).toMatchObject(draft);
});
