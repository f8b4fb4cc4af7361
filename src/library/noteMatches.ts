import {
  findMatchRanges,
  findPhraseRanges,
  type TextRange,
} from '../utils/searchText';
import type { Note } from './types';

export interface NoteMatch extends TextRange {
  field: 'title' | 'body';
}

/**
 * Returns the matches in reading order. If `searchText` occurs as a phrase, its
 * occurrences are the matches; otherwise those of each word are, as in Library.
 */
export function findNoteMatches(
  note: Pick<Note, 'title' | 'body'>,
  searchText: string,
): NoteMatch[] {
  function collectMatches(findRanges: typeof findMatchRanges): NoteMatch[] {
    return (['title', 'body'] as const).flatMap(field =>
      findRanges(note[field], searchText).map(range => ({ ...range, field })),
    );
  }
  const phraseMatches = collectMatches(findPhraseRanges);
  return phraseMatches.length > 0
    ? phraseMatches
    : collectMatches(findMatchRanges);
}

export function isMatchInChunk(match: NoteMatch, chunk: TextRange): boolean {
  return (
    match.field === 'body' && match.start < chunk.end && match.end > chunk.start
  );
}
