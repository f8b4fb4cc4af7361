import type { SqlConnection } from '../services/sqlite/types';
import { normalizeSearchText } from '../utils/searchText';
import { indexNote } from './searchIndex';
import { createLeadingSnippet } from './snippets';
import type { Note } from './types';

/** Prefixes each number with its digit count, so "Lecture 2" sorts before "Lecture 10". */
function createTitleSortKey(title: string): string {
  return normalizeSearchText(title).replace(
    /0*(\d+)/g,
    (_number, digits: string) =>
      String(digits.length).padStart(3, '0') + digits,
  );
}

/** expo-sqlite passes text as C strings, so it would drop everything after U+0000. */
function replaceNullCharacters(text: string): string {
  return text.replaceAll('\0', ' ');
}

/** Writes `note` and its search index entry. Call it inside a transaction. */
export async function writeNote(
  connection: SqlConnection,
  note: Note,
  deletedAt: string | null = null,
): Promise<void> {
  const title = replaceNullCharacters(note.title);
  const body = replaceNullCharacters(note.body);
  await connection.runStatement(
    `INSERT INTO notes (id, title, titleSortKey, snippet, source, language,
       folderId, pageCount, durationSec, createdAt, updatedAt, deletedAt)
     VALUES (?, ?, ?, ?, ?, ?, (SELECT id FROM folders WHERE id = ?), ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       title = excluded.title, titleSortKey = excluded.titleSortKey,
       snippet = excluded.snippet, source = excluded.source,
       language = excluded.language, folderId = excluded.folderId,
       pageCount = excluded.pageCount, durationSec = excluded.durationSec,
       createdAt = excluded.createdAt, updatedAt = excluded.updatedAt,
       deletedAt = excluded.deletedAt`,
    [
      note.id,
      title,
      createTitleSortKey(title),
      createLeadingSnippet(body),
      note.source,
      note.language,
      note.folderId,
      note.pageCount,
      note.durationSec,
      note.createdAt,
      note.updatedAt,
      deletedAt,
    ],
  );
  await connection.runStatement(
    'REPLACE INTO noteBodies SELECT noteKey, ? FROM notes WHERE id = ?',
    [body, note.id],
  );
  await indexNote(connection, { id: note.id, title, body });
}
