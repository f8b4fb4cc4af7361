import { i18n } from '../i18n';
import {
  countDaysSince,
  createDateFormatter,
  formatClockTime,
  isInCurrentYear,
} from '../i18n/format';
import { DELETED_NOTE_RETENTION_DAYS, type Note } from './types';

const FULL_DATE = { weekday: 'long', month: 'long', day: 'numeric' } as const;
const formatFullDate = createDateFormatter(FULL_DATE);
const formatFullDateWithYear = createDateFormatter({
  ...FULL_DATE,
  year: 'numeric',
});

/** Omits empty labels. */
export function joinLabels(labels: (string | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}

/** Returns "40 sec", "48 min", "1 hr" or "1 hr 30 min". */
function formatRoundedDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  if (seconds < 60) {
    return i18n.t('library.duration.seconds', { seconds });
  }
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) {
    return i18n.t('library.duration.minutes', { minutes });
  }
  return i18n.t(
    `library.duration.${minutes % 60 === 0 ? 'hours' : 'hoursAndMinutes'}`,
    {
      hours: Math.floor(minutes / 60),
      minutes: minutes % 60,
    },
  );
}

/** Returns "48 min", "3 pages", or both for a note that combines captures. */
export function formatNoteLength({
  durationSec,
  pageCount,
}: Pick<Note, 'durationSec' | 'pageCount'>): string {
  return joinLabels([
    durationSec === null ? '' : formatRoundedDuration(durationSec),
    pageCount === 0 ? '' : i18n.t('common.pageCount', { count: pageCount }),
  ]);
}

/** Returns, for example, "Friday, January 8 · 10:15 AM". */
export function formatNoteTimestamp(isoDate: string): string {
  return joinLabels([
    isInCurrentYear(isoDate)
      ? formatFullDate(isoDate)
      : formatFullDateWithYear(isoDate),
    formatClockTime(isoDate),
  ]);
}

/** A note that is due for the next purge has "1 day left". */
export function formatRemainingRetention(deletedAt: string): string {
  return i18n.t('library.recentlyDeleted.daysLeft', {
    count: Math.max(1, DELETED_NOTE_RETENTION_DAYS - countDaysSince(deletedAt)),
  });
}
