import * as v from 'valibot';
import type { Capture } from '../drafts/draft';
import type { RecordStore } from '../store/recordStore';
import { getElapsedMs, type Recording } from './recording';
import {
  getLastParagraph,
  getTranscriptText,
  joinParagraphs,
} from './transcript';

// A recording has one `recording/<id>/paragraph/<index>` record for each
// finished paragraph, and one `recording/<id>/tail` record for the rest.
const KEY_PREFIX = 'recording/';
const getTailKey = (id: string): string => `${KEY_PREFIX}${id}/tail`;
const getParagraphPrefix = (id: string): string =>
  `${KEY_PREFIX}${id}/paragraph/`;

const tailSchema = v.object({
  metadata: v.object({
    draftId: v.string(),
    language: v.string(),
    createdAt: v.pipe(v.string(), v.isoTimestamp()),
    durationSec: v.nullable(v.number()),
  }),
  /** The number of paragraphs before `text`. */
  paragraphCount: v.number(),
  text: v.string(),
});

type Tail = v.InferOutput<typeof tailSchema>;

function getMetadata({
  draftId,
  language,
  createdAt,
  clock,
}: Recording): Tail['metadata'] {
  const durationSec = Math.round(getElapsedMs(clock, performance.now()) / 1000);
  return { draftId, language, createdAt, durationSec };
}

function createVoiceCapture(
  id: string,
  metadata: Tail['metadata'],
  text: string,
): Capture {
  return { ...metadata, id, text, source: 'voice', pageCount: 0 };
}

export function convertToCapture(recording: Recording): Capture {
  return createVoiceCapture(
    recording.id,
    getMetadata(recording),
    getTranscriptText(recording.transcript),
  );
}

/**
 * Returns a function that writes the new paragraphs and the tail of one
 * recording, and returns whether every write succeeded.
 */
export function createRecordingWriter(
  records: RecordStore,
): (recording: Recording) => boolean {
  let paragraphCount = 0;
  return recording => {
    const { id, transcript } = recording;
    for (const paragraph of transcript.finishedParagraphs.slice(
      paragraphCount,
    )) {
      if (
        !records.writeRecord(getParagraphPrefix(id) + paragraphCount, paragraph)
      ) {
        return false;
      }
      paragraphCount += 1;
    }
    const tail: Tail = {
      metadata: getMetadata(recording),
      paragraphCount,
      text: getLastParagraph(transcript),
    };
    return records.writeRecord(getTailKey(id), tail);
  };
}

export function listStoredRecordingIds(records: RecordStore): string[] {
  return [
    ...new Set(
      records.listKeys(KEY_PREFIX).map(key => key.split('/')[1] ?? ''),
    ),
  ];
}

/** Returns the text of every readable record. `fallbackLanguage` applies if the tail is unreadable. */
export function readStoredRecording(
  records: RecordStore,
  id: string,
  fallbackLanguage: string,
): Capture {
  const { metadata, paragraphCount, text } = records.readRecord(
    getTailKey(id),
    tailSchema,
  ) ?? {
    metadata: {
      draftId: id,
      language: fallbackLanguage,
      createdAt: new Date().toISOString(),
      durationSec: null,
    },
    paragraphCount: 0,
    text: '',
  };
  const prefix = getParagraphPrefix(id);
  const paragraphs: (string | undefined)[] = [];
  for (const key of records.listKeys(prefix)) {
    paragraphs[Number(key.slice(prefix.length))] = records.readRecord(
      key,
      v.string(),
    );
  }
  // Paragraphs written after the last tail start with the same words as that tail.
  const laterText = joinParagraphs(paragraphs.slice(paragraphCount));
  const ending = laterText.length > text.length ? laterText : text;
  return createVoiceCapture(
    id,
    metadata,
    joinParagraphs([...paragraphs.slice(0, paragraphCount), ending]),
  );
}

/** Keeps unreadable records. The tail goes last, because it names the draft that holds the text. */
export function removeStoredRecording(records: RecordStore, id: string): void {
  const unreadableKeys = records.listUnreadableKeys();
  records.removeRecords(
    [...records.listKeys(getParagraphPrefix(id)), getTailKey(id)].filter(
      key => !unreadableKeys.includes(key),
    ),
  );
}
