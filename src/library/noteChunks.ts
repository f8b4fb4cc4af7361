import type { TextRange } from '../utils/searchText';
import { splitTextIntoChunks } from '../utils/textChunks';
import { isRightToLeftParagraph } from '../utils/textDirection';

// iOS draws nothing for a text element of about 500 lines. A chunk has no blank
// lines, so this length allows at most 400.
export const MAX_CHUNK_LENGTH = 800;

const PARAGRAPH_BREAK = /(\n\s*\n)/;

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
    const isRightToLeft = isRightToLeftParagraph(paragraph);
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
