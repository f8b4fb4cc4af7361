import * as v from 'valibot';
import { NOTE_SOURCES, type Note, type NoteSource } from '../library/types';
import { PARAGRAPH_SEPARATOR } from '../utils/text';

export const AUTOSAVE_INTERVAL_MS = 1000;

export const draftSchema = v.object({
  id: v.string(),
  /** The saved note that this draft edits. */
  noteId: v.nullable(v.string()),
  /** Null until the user edits it; the title then follows the body. */
  title: v.nullable(v.string()),
  body: v.string(),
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
    captureIds: [id],
  };
}

/** The draft takes the note's id, so a note has at most one draft. */
export function createDraftFromNote(note: Note): Draft {
  const {
    id,
    title,
    body,
    source,
    language,
    pageCount,
    durationSec,
    createdAt,
  } = note;
  return {
    id,
    noteId: id,
    title,
    body,
    source,
    language,
    pageCount,
    durationSec,
    createdAt,
    captureIds: [],
  };
}

export function appendCapture(draft: Draft, capture: Capture): Draft {
  if (draft.captureIds.includes(capture.id)) {
    return draft;
  }
  return {
    ...draft,
    body: [draft.body.trimEnd(), capture.text]
      .filter(Boolean)
      .join(PARAGRAPH_SEPARATOR),
    pageCount: draft.pageCount + capture.pageCount,
    durationSec:
      capture.durationSec === null
        ? draft.durationSec
        : (draft.durationSec ?? 0) + capture.durationSec,
    captureIds: [...draft.captureIds, capture.id],
  };
}
