export type SqlValue = string | number | null;

/** Part of a statement, with the values of its `?` placeholders. */
export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Sqlite {
  /** Opens the notes database, creating an empty file if there is none. */
  openConnection(): Promise<SqlConnection>;
}
