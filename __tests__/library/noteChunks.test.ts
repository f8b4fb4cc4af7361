import fc from 'fast-check';
import {
  MAX_CHUNK_LENGTH,
  PREFERRED_CHUNK_LENGTH,
  splitBodyIntoChunks,
  type NoteChunk,
} from '../../src/library/noteChunks';

const bodyArbitrary = fc.string({
  unit: fc.constantFrom(
    ...['word ', 'End. ', '\n', '\n\n', '\r\n', '  ', '光', '🧬'],
    'x'.repeat(500),
    'y'.repeat(2000),
  ),
  maxLength: 60,
  size: 'max',
});

function assertChunkProperty(
  checkChunks: (chunks: NoteChunk[], body: string) => void,
) {
  fc.assert(
    fc.property(bodyArbitrary, body =>
      checkChunks(splitBodyIntoChunks(body), body),
    ),
    { seed: 5, numRuns: 300 },
  );
}

test('the chunks hold every character except whitespace, in order', () => {
  assertChunkProperty((chunks, body) => {
    const text = chunks.map(chunk => chunk.text).join('');
    expect(text.replace(/\s/g, '')).toBe(body.replace(/\s/g, ''));
  });
});

test('the offsets of a chunk locate its text in the body', () => {
  assertChunkProperty((chunks, body) => {
    for (const { text, start, end } of chunks) {
      expect(body.slice(start, end)).toBe(text);
    }
  });
});

test('no chunk exceeds the maximum length', () => {
  assertChunkProperty(chunks => {
    for (const { text } of chunks) {
      expect(text.length).toBeLessThanOrEqual(MAX_CHUNK_LENGTH);
    }
  });
});

test('a blank line ends a chunk and a single line break does not', () => {
  const chunks = splitBodyIntoChunks('One\nTwo\r\n \r\n  Three');
  expect(chunks.map(chunk => chunk.text)).toEqual(['One\nTwo', '  Three']);
});

test('only the first chunk of a long paragraph starts it', () => {
  const chunks = splitBodyIntoChunks('x'.repeat(MAX_CHUNK_LENGTH + 1));
  expect(chunks.map(chunk => chunk.isParagraphStart)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('a line of a whole book page stays in one chunk', () => {
  const line = 'A sentence. '.repeat(200).trim();
  const chunks = splitBodyIntoChunks(`Heading\n${line}\nFooter`);
  expect(chunks.map(chunk => chunk.text)).toEqual(['Heading', line, 'Footer']);
});

test('a long list is divided between its lines', () => {
  const item = 'x '.repeat(PREFERRED_CHUNK_LENGTH / 4).trim();
  const chunks = splitBodyIntoChunks(`${item}\n${item}\n${item}`);
  expect(chunks.map(chunk => chunk.text)).toEqual([`${item}\n${item}`, item]);
});

test.each([
  ['1. שלום DNA', true],
  ['DNA دورة', false],
])('the first letter of "%s" sets isRightToLeft to %s', (body, expected) => {
  expect(splitBodyIntoChunks(body)[0]?.isRightToLeft).toBe(expected);
});
