import type { TextRange } from '../utils/searchText';
import { splitTextIntoChunks } from '../utils/textChunks';
import { isRightToLeftParagraph } from '../utils/textDirection';

/** Exceeds the longest paragraphs of a book, since a chunk boundary shows as a line break. */
export const MAX_CHUNK_LENGTH = 3000;
/** The limit for a chunk of several lines and for the parts of an overlong line. */
export const PREFERRED_CHUNK_LENGTH = 800;

const PARAGRAPH_BREAK = /(\n\s*\n)/;
// As many whole lines as fit the preferred length, or else one longer line.
const LINE_GROUP = new RegExp(
  `[^]{1,${PREFERRED_CHUNK_LENGTH}}(?:\\n|$)|\\n?[^\\n]+\\n?`,
  'g',
);

/** A paragraph or a part of one. `start` and `end` are offsets in the body. */
export interface NoteChunk extends TextRange {
  text: string;
  isParagraphStart: boolean;
  isRightToLeft: boolean;
}

/** The concatenation of the parts is `paragraph`. */
function splitParagraph(paragraph: string): string[] {
  return (paragraph.match(LINE_GROUP) ?? []).flatMap(lines =>
    lines.length > MAX_CHUNK_LENGTH
      ? splitTextIntoChunks(lines, PREFERRED_CHUNK_LENGTH)
      : [lines],
  );
}

/** The chunks omit only the whitespace between them. */
export function splitBodyIntoChunks(body: string): NoteChunk[] {
  const chunks: NoteChunk[] = [];
  let start = 0;
  for (const paragraph of body.split(PARAGRAPH_BREAK)) {
    const isRightToLeft = isRightToLeftParagraph(paragraph);
    const firstChunkIndex = chunks.length;
    for (const part of splitParagraph(paragraph)) {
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
