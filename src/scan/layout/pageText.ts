import { PARAGRAPH_SEPARATOR } from '../../utils/text';
import { getLastItem, splitIntoGroups } from './arrays';
import { splitIntoBlocks } from './blocks';
import { endsWithHyphen, findCompounds, joinWrappedLines } from './hyphenation';
import { classifyLineBreaks, type TextLine } from './paragraphs';
import {
  endsSentence,
  startsWithListMarker,
  startsWithLowercase,
} from './textPatterns';
import type { RecognizedLine, TableRow } from './types';

function formatTable(rows: TableRow[], compounds: Set<string>): TextLine[] {
  return rows.map((cells, index) => ({
    text: cells
      .map(cell =>
        joinWrappedLines(
          cell.map(box => box.text),
          compounds,
        ),
      )
      .join('\t')
      .trimEnd(),
    isFull: false,
    breakAfter: index === rows.length - 1 ? 'paragraph' : 'line',
  }));
}

/** A sentence also continues in the next column or below a figure. */
function isContinuation(line: TextLine, previous: TextLine): boolean {
  if (previous.breakAfter !== 'paragraph') {
    return previous.breakAfter === 'wrap';
  }
  return (
    (previous.isFull || endsWithHyphen(previous.text)) &&
    !endsSentence(previous.text) &&
    startsWithLowercase(line.text) &&
    !startsWithListMarker(line.text) &&
    !line.text.includes('\t')
  );
}

/** Returns the text of a page in reading order, with tabs between table cells. */
export function composePageText(lines: RecognizedLine[]): string {
  const compounds = new Set(findCompounds(lines.map(line => line.text)));
  const textLines = splitIntoBlocks(
    lines.filter(line => line.text.trim() !== ''),
  ).flatMap(block =>
    block.kind === 'table'
      ? formatTable(block.rows, compounds)
      : classifyLineBreaks(block.rows),
  );
  return splitIntoGroups(
    textLines,
    (line, group) => !isContinuation(line, getLastItem(group)),
  )
    .flatMap(group => [
      joinWrappedLines(
        group.map(line => line.text),
        compounds,
      ),
      getLastItem(group).breakAfter === 'line' ? '\n' : PARAGRAPH_SEPARATOR,
    ])
    .join('')
    .trimEnd();
}
