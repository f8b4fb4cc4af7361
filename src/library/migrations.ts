const SCHEMA_VERSION_1 = `
  CREATE TABLE folders (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    sortIndex INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE notes (
    noteKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    titleSortKey TEXT NOT NULL,
    snippet TEXT NOT NULL,
    source TEXT NOT NULL,
    language TEXT NOT NULL,
    folderId TEXT REFERENCES folders ON DELETE SET NULL,
    pageCount INTEGER NOT NULL,
    durationSec REAL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  ) STRICT;
  CREATE INDEX notesByDate ON notes (createdAt, id, deletedAt, folderId);
  CREATE INDEX notesByTitle ON notes (titleSortKey, id, deletedAt, folderId);
  CREATE INDEX deletedNotes ON notes (deletedAt) WHERE deletedAt IS NOT NULL;

  CREATE TABLE noteBodies (
    noteKey INTEGER PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
    body TEXT NOT NULL
  ) STRICT;

  CREATE TABLE searchTexts (
    noteKey INTEGER PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
    maxOffsetShift INTEGER NOT NULL,
    normalizedText TEXT NOT NULL
  ) STRICT;

  CREATE VIRTUAL TABLE searchIndex USING fts5(
    tokens,
    content = '', contentless_delete = 1, detail = none,
    tokenize = "ascii tokenchars '!""#$%&''()*+,-./:;<=>?@[\\]^_\`{|}~'"
  );
  CREATE TRIGGER removeFromSearchIndex AFTER DELETE ON notes BEGIN
    DELETE FROM searchIndex WHERE rowid = old.noteKey;
  END;
`;

/** The script at index N upgrades `user_version` N to N + 1. Never edit a released script. */
export const MIGRATIONS = [SCHEMA_VERSION_1];
