import type { SqlConnection, SqlFragment } from '../services/sqlite/types';
import { listDistinctWords, normalizeWithOffsets } from '../utils/searchText';
import type { Note } from './types';

// The index holds every suffix of every word, cut to a maximum length, so a
// substring search is an FTS5 prefix query. A short prefix would merge the rows
// of thousands of tokens, so short prefixes are indexed as tokens of their own.
// FTS5's `prefix` option would do that too, but stores each Chinese token twice.

const MAX_TOKEN_LENGTH = 6;
const MAX_INDEXED_PREFIX_LENGTH = 3;
const FIRST_THAI_CODE = 0x0e00;
const FIRST_HAN_CODE = 0x3400;

/** In a script without spaces, a sentence is one word and long tokens would nearly all be distinct. */
function getMaxTokenLength(firstCharacterCode: number): number {
  if (firstCharacterCode < FIRST_THAI_CODE) {
    return MAX_TOKEN_LENGTH;
  }
  return firstCharacterCode < FIRST_HAN_CODE ? 3 : 2;
}

function isInsideSurrogatePair(text: string, index: number): boolean {
  return (text.codePointAt(index - 1) ?? 0) > 0xffff;
}

function sliceCodePoints(text: string, start: number, end: number): string {
  return text.slice(start, isInsideSurrogatePair(text, end) ? end - 1 : end);
}

function getTokenAt(word: string, start: number): string {
  const maxLength = getMaxTokenLength(word.charCodeAt(start));
  return sliceCodePoints(word, start, start + maxLength);
}

function listSuffixTokens(normalizedText: string): string[] {
  const tokens: string[] = [];
  for (const word of listDistinctWords(normalizedText)) {
    for (let start = 0; start < word.length; start += 1) {
      if (!isInsideSurrogatePair(word, start)) {
        tokens.push(getTokenAt(word, start));
      }
    }
  }
  return tokens;
}

/** Returns the distinct prefixes of `tokens` of each length up to `maxLength`. */
function listPrefixes(tokens: string[], maxLength: number): string[] {
  if (maxLength === 0) {
    return [];
  }
  const prefixes = [
    ...new Set(tokens.map(token => sliceCodePoints(token, 0, maxLength))),
  ];
  return prefixes.concat(listPrefixes(prefixes, maxLength - 1));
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
  const tokens = listSuffixTokens(text);
  const prefixes = listPrefixes(tokens, MAX_INDEXED_PREFIX_LENGTH);
  await connection.runStatement(
    `REPLACE INTO searchIndex (rowid, tokens)
     SELECT noteKey, ? FROM notes WHERE id = ?`,
    [tokens.concat(prefixes).join(' '), id],
  );
}

function buildTokenQuery(token: string): string {
  const isUnindexedPrefix =
    token.length > MAX_INDEXED_PREFIX_LENGTH && token.length < MAX_TOKEN_LENGTH;
  return `"${token.replaceAll('"', '""')}"${isUnindexedPrefix ? '*' : ''}`;
}

function buildMatchExpression(term: string): string {
  const tokens = listSuffixTokens(term);
  // The tokens after the first one that reaches the end of `term` are redundant.
  const lastIndex = tokens.findIndex(token => term.endsWith(token));
  return tokens
    .slice(0, lastIndex + 1)
    .map(buildTokenQuery)
    .join(' ');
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
