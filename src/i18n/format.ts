import { i18n } from '.';

const MILLISECONDS_PER_DAY = 86_400_000;

/** The formatter is constructed on first use, because that is slow on Hermes. */
export function createDateFormatter(
  options: Intl.DateTimeFormatOptions,
): (isoDate: string) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return isoDate => {
    formatter ??= new Intl.DateTimeFormat(undefined, options);
    return formatter.format(new Date(isoDate));
  };
}

export const formatClockTime = createDateFormatter({
  hour: 'numeric',
  minute: '2-digit',
});
const formatMonthAndDay = createDateFormatter({
  month: 'short',
  day: 'numeric',
});
const formatDateWithYear = createDateFormatter({
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

/** Counts local calendar days: 0 for today, 1 for yesterday. */
export function countDaysSince(isoDate: string): number {
  const elapsedMs =
    new Date().setHours(0, 0, 0, 0) - new Date(isoDate).setHours(0, 0, 0, 0);
  return Math.round(elapsedMs / MILLISECONDS_PER_DAY);
}

export function isInCurrentYear(isoDate: string): boolean {
  return new Date(isoDate).getFullYear() === new Date().getFullYear();
}

/** Returns "Today", "Yesterday", "Jan 5" or "Dec 12, 2025". */
export function formatDay(isoDate: string): string {
  switch (countDaysSince(isoDate)) {
    case 0:
      return i18n.t('common.today');
    case 1:
      return i18n.t('common.yesterday');
    default:
      return isInCurrentYear(isoDate)
        ? formatMonthAndDay(isoDate)
        : formatDateWithYear(isoDate);
  }
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "0:07", "48:12" or "1:30:00". */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = padTwoDigits(Math.floor(durationSec) % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}
