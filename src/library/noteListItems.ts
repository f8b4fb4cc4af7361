import { i18n } from '../i18n';
import {
  countDaysSince,
  createDateFormatter,
  formatDay,
  formatClockTime,
  isInCurrentYear,
} from '../i18n/format';
import type { NoteQuery, NoteSummary } from './types';

const WEEK_DAY_COUNT = 7;

const formatMonth = createDateFormatter({ month: 'long' });
const formatMonthWithYear = createDateFormatter({
  month: 'long',
  year: 'numeric',
});

export interface NoteListItem {
  note: NoteSummary;
  /** Set on the first note of a date section. */
  heading?: string;
  isSectionEnd: boolean;
  /** The time if the section heading names the day, otherwise the day. */
  dateLabel: string;
}

function getDateLabels(isoDate: string): {
  heading: string;
  dateLabel: string;
} {
  const ageInDays = countDaysSince(isoDate);
  const day = formatDay(isoDate);
  if (ageInDays === 0 || ageInDays === 1) {
    return { heading: day, dateLabel: formatClockTime(isoDate) };
  }
  if (ageInDays > 1 && ageInDays <= WEEK_DAY_COUNT) {
    return { heading: i18n.t('library.previousWeek'), dateLabel: day };
  }
  const month = isInCurrentYear(isoDate)
    ? formatMonth(isoDate)
    : formatMonthWithYear(isoDate);
  return { heading: month, dateLabel: day };
}

/** Search results and the title order have no date sections. */
export function createNoteListItems(
  notes: NoteSummary[],
  { searchText, sortOrder }: NoteQuery,
): NoteListItem[] {
  if (searchText !== '' || sortOrder === 'title') {
    return notes.map(note => ({
      note,
      isSectionEnd: false,
      dateLabel: formatDay(note.createdAt),
    }));
  }
  const items = notes.map(note => ({ note, ...getDateLabels(note.createdAt) }));
  return items.map((item, index) => ({
    ...item,
    heading:
      item.heading === items[index - 1]?.heading ? undefined : item.heading,
    isSectionEnd: item.heading !== items[index + 1]?.heading,
  }));
}
