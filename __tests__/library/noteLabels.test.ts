import {
  formatNoteLength,
  formatRemainingRetention,
} from '../../src/library/noteLabels';
import { createNoteListItems } from '../../src/library/noteListItems';
import type { NoteQuery } from '../../src/library/types';
import { createNote } from '../../test/library';

const NEWEST_QUERY: NoteQuery = {
  scope: { kind: 'all' },
  searchText: '',
  sortOrder: 'newest',
};

function listHeadings(localDates: string[], query = NEWEST_QUERY) {
  const notes = localDates.map(date => ({
    ...createNote({ createdAt: new Date(date).toISOString() }),
    snippet: '',
    deletedAt: null,
  }));
  return createNoteListItems(notes, query).map(item => item.heading);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-10T00:30') });
});

test.each([
  [40, 0, '40 sec'],
  [2892, 0, '48 min'],
  [3600, 0, '1 hr'],
  [5400, 0, '1 hr 30 min'],
  [null, 1, '1 page'],
  [120, 3, '2 min · 3 pages'],
])('%s seconds and %i pages read "%s"', (durationSec, pageCount, expected) => {
  expect(formatNoteLength({ durationSec, pageCount })).toBe(expected);
});

test('a note on its last day in Recently deleted has "1 day left"', () => {
  expect(formatRemainingRetention('2026-02-08T12:00')).toBe('1 day left');
});

test.each([
  ['2026-03-10T00:10', 'Today'],
  ['2026-03-09T23:50', 'Yesterday'],
  ['2026-03-03T09:00', 'Previous 7 days'],
  ['2026-03-02T09:00', 'March'],
  ['2025-03-02T09:00', 'March 2025'],
])('a note from %s is listed under "%s"', (localDate, expectedHeading) => {
  expect(listHeadings([localDate])).toEqual([expectedHeading]);
});

test('only the first note of a section has the heading', () => {
  expect(listHeadings(['2026-01-20T09:00', '2026-01-05T09:00'])).toEqual([
    'January',
    undefined,
  ]);
});

test.each<Partial<NoteQuery>>([{ searchText: 'cell' }, { sortOrder: 'title' }])(
  'a query with %j has no headings',
  fields => {
    const query = { ...NEWEST_QUERY, ...fields };
    expect(listHeadings(['2026-03-10T00:10'], query)).toEqual([undefined]);
  },
);
