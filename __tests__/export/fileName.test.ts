import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import fc from 'fast-check';
import { createFileName } from '../../src/export/fileName';

// 7 p.m. on January 5 in the time zone of the tests.
const createdAt = '2026-01-06T03:00:00.000Z';
const getFileName = (title: string) =>
  createFileName({ title, createdAt }, 'pdf');

test('the name is the title and the local date', () => {
  expect(getFileName('Biology L3')).toBe('Biology L3 2026-01-05.pdf');
});

test.each([
  ['reserved punctuation', 'Bio: "ATP" <1> | a/b\\c*?', 'Bio ATP 1 abc'],
  ['a relative path', '../../notes', 'notes'],
  ['line breaks and tabs', ' One\n\ttwo ', 'One two'],
  ['a bidirectional override', 'notes\u202efdp.exe', 'notesfdp.exe'],
  ['an unpaired surrogate', 'a\ud83db', 'ab'],
  ['non-Latin letters', '细胞 التنفس Café', '细胞 التنفس Café'],
  ['only unsafe characters', '???', 'Note'],
  ['120 Chinese characters', '细'.repeat(120), '细'.repeat(66)],
  ['only emoji', '👩‍🔬'.repeat(40), '👩‍🔬'.repeat(18)],
])('a title with %s', (_name, title, expectedName) => {
  expect(getFileName(title)).toBe(`${expectedName} 2026-01-05.pdf`);
});

describe('for any title', () => {
  const titleArbitrary = fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.string({ unit: 'binary-ascii', maxLength: 1 }),
      fc.constantFrom('.', ' ', '/', '\ud83d', '\udc00', '한', '👩‍🔬', '\u0301'),
    ),
    maxLength: 240,
    size: 'max',
  });

  function assertForAnyTitle(assertFileName: (fileName: string) => void) {
    fc.assert(
      fc.property(titleArbitrary, title => assertFileName(getFileName(title))),
      { seed: 6, numRuns: 500 },
    );
  }

  test('the name has at most 255 bytes, also when decomposed', () => {
    assertForAnyTitle(fileName => {
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(
        255,
      );
    });
  });

  test('the name has no reserved character and no leading dot or space', () => {
    assertForAnyTitle(fileName =>
      expect(fileName).not.toMatch(/^[. ]|[/\\:*?"<>|\p{Cc}]/u),
    );
  });

  test('a real file system stores the name unchanged', () => {
    assertForAnyTitle(fileName => {
      const outputDirectory = mkdtempSync(`${tmpdir()}/sayleaf-`);
      writeFileSync(`${outputDirectory}/${fileName}`, '');
      const storedNames = readdirSync(outputDirectory);
      rmSync(outputDirectory, { recursive: true });
      expect(storedNames).toEqual([fileName]);
    });
  });
});
