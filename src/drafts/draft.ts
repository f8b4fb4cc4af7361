import { weakMapMemoize } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { NOTE_SOURCES, type Note, type NoteSource } from '../library/types';
import { countWords, PARAGRAPH_SEPARATOR } from '../utils/text';

export const AUTOSAVE_INTERVAL_MS = 1000;

export const draftSchema = v.object({
  id: v.string(),
  /** The saved note that this draft edits. */
  noteId: v.nullable(v.string()),
  /** Null until the user edits it; the title then follows the body. */
  title: v.nullable(v.string()),
  body: v.string(),
  /** The text that a translation replaced, kept for Undo until the body changes again. */
  replacedBody: v.nullable(v.string()),
  /** The language of `replacedBody`. */
  replacedLanguage: v.optional(v.string()),
  source: v.picklist(NOTE_SOURCES),
  language: v.string(),
  pageCount: v.number(),
  durationSec: v.nullable(v.number()),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  /** The captures already in `body`, so that crash recovery appends none twice. */
  captureIds: v.array(v.string()),
});

export type Draft = v.InferOutput<typeof draftSchema>;

/** The text of one finished recording or scan. */
export interface Capture {
  id: string;
  /** An existing draft to append to, or the id of the draft to create. */
  draftId: string;
  text: string;
  source: NoteSource;
  language: string;
  pageCount: number;
  durationSec: number | null;
  createdAt: string;
}

export function createDraftFromCapture({
  id,
  draftId,
  text,
  ...metadata
}: Capture): Draft {
  return {
    ...metadata,
    id: draftId,
    noteId: null,
    title: null,
    body: text,
    replacedBody: null,
    captureIds: [id],
  };
}

export function createDraftFromNote(draftId: string, note: Note): Draft {
  return {
    id: draftId,
    noteId: note.id,
    title: note.title,
    body: note.body,
    replacedBody: null,
    source: note.source,
    language: note.language,
    pageCount: note.pageCount,
    durationSec: note.durationSec,
    createdAt: note.createdAt,
    captureIds: [],
  };
}

/** A new note takes its draft's id, so saving a draft twice cannot create two notes. */
export function getNoteId(draft: Draft): string {
  return draft.noteId ?? draft.id;
}

/** Memoized, because the Editor and Home both show the count after each autosave. */
export const countDraftWords = weakMapMemoize((draft: Draft): number =>
  countWords(draft.body),
);

export function appendCapture(draft: Draft, capture: Capture): Draft {
  if (draft.captureIds.includes(capture.id)) {
    return draft;
  }
  return {
    ...draft,
    body: [draft.body.trimEnd(), capture.text]
      .filter(Boolean)
      .join(PARAGRAPH_SEPARATOR),
    replacedBody: null,
    pageCount: draft.pageCount + capture.pageCount,
    durationSec:
      capture.durationSec === null
        ? draft.durationSec
        : (draft.durationSec ?? 0) + capture.durationSec,
    captureIds: [...draft.captureIds, capture.id],
  };
}
