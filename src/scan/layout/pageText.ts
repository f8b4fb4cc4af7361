import { PARAGRAPH_SEPARATOR } from '../../utils/text';
import { getLastItem, splitIntoGroups } from './arrays';
import { splitIntoBlocks } from './blocks';
import { findCompounds, joinWrappedLines } from './hyphenation';
import { classifyLineBreaks, type TextLine } from './lineBreaks';
import { splitIntoParagraphs } from './paragraphs';
import {
  startsWithListMarker,
  startsWithLowercase,
  startsWithUppercaseOrDigit,
} from './textPatterns';
import type { RecognizedLine, TableRow } from './types';

// A tab can be as narrow as a space, and would not show an empty cell.
const CELL_SEPARATOR = ' | ';

function formatTableRow(cells: TableRow, compounds: Set<string>): string {
  const texts = cells.map(cell =>
    joinWrappedLines(
      cell.map(box => box.text),
      compounds,
    ),
  );
  const [firstText = ''] = texts;
  const isListItem =
    texts.length === 2 &&
    !firstText.includes(' ') &&
    startsWithListMarker(firstText);
  return texts.join(isListItem ? ' ' : CELL_SEPARATOR).trim();
}

function formatTable(rows: TableRow[], compounds: Set<string>): TextLine[] {
  return rows.map((cells, index) => ({
    text: formatTableRow(cells, compounds),
    breakAfter: index === rows.length - 1 ? 'paragraph' : 'line',
  }));
}

/** In a script without case, only a wrapped line can be told from a heading. */
function canResumeSentence({ text, breakAfter }: TextLine): boolean {
  if (startsWithListMarker(text) || text.includes(CELL_SEPARATOR)) {
    return false;
  }
  return breakAfter === 'wrap'
    ? !startsWithUppercaseOrDigit(text)
    : startsWithLowercase(text);
}

function isContinuation(line: TextLine, previous: TextLine): boolean {
  return (
    previous.breakAfter === 'wrap' ||
    (previous.breakAfter === 'interruption' && canResumeSentence(line))
  );
}

/** Returns the text of a page in reading order. */
export function composePageText(lines: RecognizedLine[]): string {
  const compounds = new Set(findCompounds(lines.map(line => line.text)));
  const textLines = splitIntoBlocks(
    lines.filter(line => line.text.trim() !== ''),
  ).flatMap(block =>
    block.kind === 'table'
      ? formatTable(block.rows, compounds)
      : classifyLineBreaks(splitIntoParagraphs(block.rows)),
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
