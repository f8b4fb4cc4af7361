import type { SqlConnection } from '../services/sqlite/types';

/** Resolves to the only value that `sql` selects, or to 0 if it is NULL. */
export async function queryNumber(
  connection: SqlConnection,
  sql: string,
): Promise<number> {
  const [row = {}] =
    await connection.queryRows<Record<string, number | null>>(sql);
  return Object.values(row)[0] ?? 0;
}
