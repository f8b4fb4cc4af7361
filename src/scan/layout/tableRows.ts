import { getAdjacentPairs, getMedian, splitIntoGroups } from './arrays';
import { startsWithLowercase } from './textPatterns';
import type { Box, Row } from './types';

// Lines within a cell are closer than this fraction of the pitch between rows.
const MAX_CELL_PITCH_RATIO = 0.85;

/**
 * Each key belongs to a new table row, which starts at the widest pitch since
 * the previous key. Other lines are wrapped cell text.
 */
function findRowStartIndexes(grid: Row[], keys: Set<Box>): Set<number> {
  const pitches = getAdjacentPairs(grid).map(
    ([[upper], [lower]]) => lower.centerY - upper.centerY,
  );
  const anchors = grid.flatMap((row, index) => {
    const anchor = row.find(box => index === 0 || keys.has(box));
    return anchor ? [{ index, text: anchor.text }] : [];
  });
  const starts = getAdjacentPairs(anchors).map(([previous, anchor]) => {
    const candidates = pitches.slice(previous.index, anchor.index);
    const pitch = Math.max(...candidates);
    const offset = candidates.findLastIndex(
      candidate => candidate >= MAX_CELL_PITCH_RATIO * pitch,
    );
    return { index: previous.index + offset + 1, pitch, text: anchor.text };
  });
  const maxCellPitch =
    MAX_CELL_PITCH_RATIO * getMedian(starts.map(start => start.pitch));
  return new Set(
    starts
      // A key can wrap too.
      .filter(
        ({ pitch, text }) =>
          pitch >= maxCellPitch || !startsWithLowercase(text),
      )
      .map(start => start.index),
  );
}

/** Returns the boxes of each table row. `keys` are the boxes that can start a row. */
export function splitIntoTableRows(grid: Row[], keys: Box[]): Box[][] {
  const startIndexes = findRowStartIndexes(grid, new Set(keys));
  return splitIntoGroups(grid, (_row, _group, index) =>
    startIndexes.has(index),
  ).map(rows => rows.flat());
}
