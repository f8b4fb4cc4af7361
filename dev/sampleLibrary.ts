import type { Note } from '../src/library/types';
import { createFolder, createNote, type LibraryContent } from '../test/library';
import sampleNotes from './sampleNotes.json';

const FOLDER_NAMES = ['Biology', 'Economics', 'Spanish'];
const LONG_NOTE_SECTION_COUNT = 300;

type SampleNote = (typeof sampleNotes)[number];

function createSampleNote({
  ageDays,
  time,
  paragraphs,
  fields,
}: SampleNote): Note {
  const date = new Date();
  date.setDate(date.getDate() - ageDays);
  const timestamp = Date.parse(`${date.toDateString()} ${time}`);
  return createNote({
    ...(fields as Partial<Note>),
    body: paragraphs.join('\n\n'),
    createdAt: new Date(Math.min(timestamp, Date.now())).toISOString(),
  });
}

/** Repeats `section` up to nearly the maximum body length. */
function createLongNote(section: string): Note {
  const sections = Array.from(
    { length: LONG_NOTE_SECTION_COUNT },
    (_, index) => `Part ${index + 1}. ${section}`,
  );
  return createNote({
    id: 'long',
    title: 'Semester review',
    body: [...sections, 'That is all. Good luck on Thursday.'].join('\n\n'),
    folderId: 'biology',
    durationSec: 5400,
    createdAt: '2025-12-05T09:00:00.000Z',
  });
}

/** Model-written notes, dated relative to today. */
export function createSampleLibrary(): LibraryContent {
  const notes = sampleNotes
    .filter(note => !note.isDeleted)
    .map(createSampleNote);
  return {
    folders: FOLDER_NAMES.map(name =>
      createFolder({ id: name.toLowerCase(), name }),
    ),
    notes: [...notes, createLongNote(notes[0]!.body)],
    deletedNotes: sampleNotes
      .filter(note => note.isDeleted)
      .map(createSampleNote),
  };
}
