import type { SqlConnection } from '../services/sqlite/types';
import { findMatchRanges, parseSearchTerms } from '../utils/searchText';
import { collapseWhitespace, isUnspacedCharacter } from '../utils/text';
import type { NoteSummary } from './types';

const SNIPPET_LENGTH = 200;
// Short enough that the match is within two lines on a small phone.
const CONTEXT_LENGTH = 30;
const UNSPACED_CONTEXT_LENGTH = 12;
const LEADING_LOW_SURROGATE = /^[\udc00-\udfff]/;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

// An offset in `normalizedText` is within `maxOffsetShift` of the same offset
// in `body`, so the excerpt contains the first match.
const SELECT_EXCERPTS = `
  WITH matches AS MATERIALIZED (
    SELECT notes.id, noteKey, maxOffsetShift + ${SNIPPET_LENGTH} AS margin,
      (SELECT min(nullif(instr(normalizedText, term.value), 0))
       FROM json_each(?) AS term) AS matchOffset
    FROM notes JOIN searchTexts USING (noteKey)
    WHERE notes.id IN (SELECT value FROM json_each(?))
  )
  SELECT id, substr(body, max(1, matchOffset - margin), 2 * margin) AS excerpt
  FROM matches JOIN noteBodies USING (noteKey)`;

export function createLeadingSnippet(text: string): string {
  const snippet = text.trimStart().slice(0, SNIPPET_LENGTH);
  return collapseWhitespace(snippet.replace(TRAILING_HIGH_SURROGATE, ''));
}

/** Returns the last words of `precedingText`, after an ellipsis if any are omitted. */
function getMatchContext(precedingText: string): string {
  const maxLength = isUnspacedCharacter(precedingText.slice(-CONTEXT_LENGTH))
    ? UNSPACED_CONTEXT_LENGTH
    : CONTEXT_LENGTH;
  if (precedingText.length <= maxLength) {
    return precedingText;
  }
  const context = precedingText
    .slice(-maxLength)
    .replace(LEADING_LOW_SURROGATE, '');
  return `…${context.slice(context.indexOf(' ') + 1)}`;
}

function createMatchSnippet(
  excerpt: string,
  searchText: string,
): string | undefined {
  const text = collapseWhitespace(excerpt);
  const [match] = findMatchRanges(text, searchText);
  return (
    match &&
    createLeadingSnippet(
      getMatchContext(text.slice(0, match.start)) + text.slice(match.start),
    )
  );
}

/** A note that matches only in its title keeps its leading snippet. */
export async function addMatchSnippets(
  connection: SqlConnection,
  notes: NoteSummary[],
  searchText: string,
): Promise<NoteSummary[]> {
  const terms = parseSearchTerms(searchText);
  if (terms.length === 0) {
    return notes;
  }
  const rows = await connection.queryRows<{ id: string; excerpt: string }>(
    SELECT_EXCERPTS,
    [JSON.stringify(terms), JSON.stringify(notes.map(note => note.id))],
  );
  const excerptsById = new Map(rows.map(row => [row.id, row.excerpt]));
  return notes.map(note => ({
    ...note,
    snippet:
      createMatchSnippet(excerptsById.get(note.id) ?? '', searchText) ??
      note.snippet,
  }));
}
