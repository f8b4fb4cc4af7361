export const NOTE_SOURCES = ['voice', 'scan', 'import'] as const;
export type NoteSource = (typeof NOTE_SOURCES)[number];

export const SORT_ORDERS = ['newest', 'oldest', 'title'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

// Lengths are in Unicode code points.
export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 200_000;
export const MAX_FOLDER_NAME_LENGTH = 40;

export const DELETED_NOTE_RETENTION_DAYS = 30;

export interface Note {
  id: string;
  title: string;
  body: string;
  source: NoteSource;
  /** BCP-47 tag. */
  language: string;
  folderId: string | null;
  pageCount: number;
  durationSec: number | null;
  createdAt: string;
  updatedAt: string;
}

/** The part of a note or draft that is copied, exported, shared or translated. */
export type NoteContent = Pick<
  Note,
  'title' | 'body' | 'language' | 'createdAt'
>;

export interface NoteSummary extends Omit<Note, 'body'> {
  /** One line of the body: around the first match in a search, otherwise its start. */
  snippet: string;
  deletedAt: string | null;
}

export interface Folder {
  id: string;
  name: string;
  sortIndex: number;
  createdAt: string;
}

export interface FolderSummary extends Folder {
  /** Excludes deleted notes. */
  noteCount: number;
}

export type NoteScope =
  | { kind: 'all' | 'unfiled' | 'deleted' }
  | { kind: 'folder'; folderId: string };

export interface NoteQuery {
  scope: NoteScope;
  searchText: string;
  sortOrder: SortOrder;
}

export interface NoteCounts {
  activeCount: number;
  deletedCount: number;
}
