import type { TextRange } from '../utils/searchText';
import { splitTextIntoChunks } from '../utils/textChunks';

// iOS draws nothing for a text element of about 500 lines. A chunk has no blank
// lines, so this length allows at most 400.
export const MAX_CHUNK_LENGTH = 800;

const PARAGRAPH_BREAK = /(\n\s*\n)/;
const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A paragraph or a part of one. `start` and `end` are offsets in the body. */
export interface NoteChunk extends TextRange {
  text: string;
  isParagraphStart: boolean;
  isRightToLeft: boolean;
}

/** The chunks omit only the whitespace between them. */
export function splitBodyIntoChunks(body: string): NoteChunk[] {
  const chunks: NoteChunk[] = [];
  let start = 0;
  for (const paragraph of body.split(PARAGRAPH_BREAK)) {
    const firstLetter = LETTER.exec(paragraph)?.[0] ?? '';
    const isRightToLeft = RIGHT_TO_LEFT_LETTER.test(firstLetter);
    const firstChunkIndex = chunks.length;
    for (const part of splitTextIntoChunks(paragraph, MAX_CHUNK_LENGTH)) {
      const text = part.trimEnd();
      if (text !== '') {
        chunks.push({
          text,
          start,
          end: start + text.length,
          isParagraphStart: chunks.length === firstChunkIndex,
          isRightToLeft,
        });
      }
      start += part.length;
    }
  }
  return chunks;
}
