import type { SqlConnection, SqlFragment } from '../services/sqlite/types';
import { parseSearchTerms } from '../utils/searchText';
import { buildSearchConditions } from './searchIndex';
import { addMatchSnippets } from './snippets';
import type { NoteQuery, NoteScope, NoteSummary, SortOrder } from './types';

export const NOTE_PAGE_SIZE = 30;

const ORDER_CLAUSES: Record<SortOrder, string> = {
  newest: 'createdAt DESC, id DESC',
  oldest: 'createdAt, id',
  title: 'titleSortKey, id',
};
const DELETED_ORDER_CLAUSE = `deletedAt DESC, ${ORDER_CLAUSES.newest}`;

function buildScopeCondition(scope: NoteScope): SqlFragment {
  switch (scope.kind) {
    case 'all':
      return { sql: 'deletedAt IS NULL', parameters: [] };
    case 'deleted':
      return { sql: 'deletedAt IS NOT NULL', parameters: [] };
    case 'unfiled':
      return { sql: 'deletedAt IS NULL AND folderId IS NULL', parameters: [] };
    case 'folder':
      return {
        sql: 'deletedAt IS NULL AND folderId = ?',
        parameters: [scope.folderId],
      };
  }
}

export async function selectNotePage(
  connection: SqlConnection,
  { scope, searchText, sortOrder }: NoteQuery,
  pageIndex: number,
): Promise<NoteSummary[]> {
  const conditions = [
    buildScopeCondition(scope),
    ...buildSearchConditions(parseSearchTerms(searchText)),
  ];
  const orderClause =
    scope.kind === 'deleted' ? DELETED_ORDER_CLAUSE : ORDER_CLAUSES[sortOrder];
  const notes = await connection.queryRows<NoteSummary>(
    `SELECT id, title, snippet, source, language, folderId, pageCount,
       durationSec, createdAt, updatedAt, deletedAt
     FROM notes
     WHERE ${conditions.map(condition => condition.sql).join(' AND ')}
     ORDER BY ${orderClause}
     LIMIT ${NOTE_PAGE_SIZE} OFFSET ?`,
    [
      ...conditions.flatMap(condition => condition.parameters),
      pageIndex * NOTE_PAGE_SIZE,
    ],
  );
  return addMatchSnippets(connection, notes, searchText);
}
