import fc from 'fast-check';
import { createDefaultTitle, getDraftTitle } from '../../src/drafts/draftTitle';

test.each([
  ['takes the first 40 characters', 'x'.repeat(50), 'x'.repeat(40)],
  ['collapses whitespace', '\n Cell \t\r\n\r\n biology\u00a0 ', 'Cell biology'],
  [
    'skips page markers',
    '[No text found on page 1]\n\n[Could not read page 2]\n\nOsmosis',
    'Osmosis',
  ],
  ['is "Untitled note" for a blank body', ' \n', 'Untitled note'],
  [
    'is "Untitled note" for markers only',
    '[No text found on page 1]',
    'Untitled note',
  ],
  [
    'keeps a surrogate pair whole',
    `${'x'.repeat(39)}😀y`,
    `${'x'.repeat(39)}😀`,
  ],
  ['does not split a joined emoji', `${'x'.repeat(39)}👩‍🔬`, 'x'.repeat(39)],
  ['does not split a flag', `${'x'.repeat(39)}🇫🇷`, 'x'.repeat(39)],
  [
    'does not separate an accent from its letter',
    `${'x'.repeat(39)}e\u0301`,
    'x'.repeat(39),
  ],
])('the default title %s', (_name, body, expectedTitle) => {
  expect(createDefaultTitle(body)).toBe(expectedTitle);
});

test('any body gives a one-line default title of 1 to 40 characters', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
      body => {
        expect(createDefaultTitle(body)).toMatch(/^.{1,40}$/u);
      },
    ),
    { seed: 1 },
  );
});

test('a blank edited title becomes "Untitled note"', () => {
  expect(getDraftTitle({ title: '  ', body: 'Osmosis' })).toBe('Untitled note');
});

test('a pasted title with line breaks becomes one line', () => {
  expect(getDraftTitle({ title: ' Biology\r\nL3 ', body: '' })).toBe(
    'Biology L3',
  );
});
