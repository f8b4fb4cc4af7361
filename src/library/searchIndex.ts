import type { SqlConnection, SqlFragment } from '../services/sqlite/types';
import { listDistinctWords, normalizeWithOffsets } from '../utils/searchText';
import type { Note } from './types';

// The index holds every suffix of every word, cut to a maximum length, so a
// substring search is an FTS5 prefix query.

const FIRST_THAI_CODE = 0x0e00;
const FIRST_HAN_CODE = 0x3400;

/** In a script without spaces, a sentence is one word and long tokens would nearly all be distinct. */
function getMaxTokenLength(firstCharacterCode: number): number {
  if (firstCharacterCode < FIRST_THAI_CODE) {
    return 7;
  }
  return firstCharacterCode < FIRST_HAN_CODE ? 3 : 2;
}

function isLowSurrogate(text: string, index: number): boolean {
  const code = text.charCodeAt(index);
  return code >= 0xdc00 && code <= 0xdfff;
}

function getTokenAt(word: string, start: number): string {
  const end = start + getMaxTokenLength(word.charCodeAt(start));
  return word.slice(start, isLowSurrogate(word, end) ? end + 1 : end);
}

function listTokens(normalizedText: string): string[] {
  const tokens: string[] = [];
  for (const word of listDistinctWords(normalizedText)) {
    for (let start = 0; start < word.length; start += 1) {
      if (!isLowSurrogate(word, start)) {
        tokens.push(getTokenAt(word, start));
      }
    }
  }
  return tokens;
}

export async function indexNote(
  connection: SqlConnection,
  { id, title, body }: Pick<Note, 'id' | 'title' | 'body'>,
): Promise<void> {
  // The body comes first, so that a match offset also locates the snippet.
  const { text, resizedCharacters } = normalizeWithOffsets(`${body}\n${title}`);
  const maxOffsetShift = resizedCharacters.reduce(
    (maximum, { original, normalized }) =>
      Math.max(maximum, Math.abs(original.end - normalized.end)),
    0,
  );
  await connection.runStatement(
    'REPLACE INTO searchTexts SELECT noteKey, ?, ? FROM notes WHERE id = ?',
    [maxOffsetShift, text, id],
  );
  await connection.runStatement(
    `REPLACE INTO searchIndex (rowid, tokens)
     SELECT noteKey, ? FROM notes WHERE id = ?`,
    [listTokens(text).join(' '), id],
  );
}

function buildMatchExpression(term: string): string {
  const tokens = listTokens(term);
  // The tokens after the first one that reaches the end of `term` are redundant.
  const lastIndex = tokens.findIndex(token => term.endsWith(token));
  const quotedTokens = tokens
    .slice(0, lastIndex + 1)
    .map(token => `"${token.replaceAll('"', '""')}"`);
  return `${quotedTokens.join(' ')}*`;
}

/** Returns the conditions under which a row of `notes` contains all of `terms`. */
export function buildSearchConditions(terms: string[]): SqlFragment[] {
  const conditions: SqlFragment[] = [];
  if (terms.length > 0) {
    // The unary plus makes SQLite scan the sort index and stop at a full page.
    conditions.push({
      sql: '+noteKey IN (SELECT rowid FROM searchIndex WHERE searchIndex MATCH ?)',
      parameters: [terms.map(buildMatchExpression).join(' ')],
    });
  }
  // The tokens of a long term can come from different words of a note.
  const longTerms = terms.filter(term => getTokenAt(term, 0) !== term);
  if (longTerms.length > 0) {
    conditions.push({
      sql: `NOT EXISTS (
        SELECT 1 FROM searchTexts, json_each(?) AS term
        WHERE searchTexts.noteKey = notes.noteKey
          AND instr(normalizedText, term.value) = 0)`,
      parameters: [JSON.stringify(longTerms)],
    });
  }
  return conditions;
}
