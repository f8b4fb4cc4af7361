import { formatDay, formatDuration } from '../../src/i18n/format';
import { getLanguageName } from '../../src/i18n/languageNames';

test.each([
  [7, '0:07'],
  [2892, '48:12'],
  [5400, '1:30:00'],
])('formatDuration(%d) is %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

// Daylight saving time starts on 2027-03-14 in the tests' time zone.
test.each([
  ['2027-03-15T23:59', 'Today'],
  ['2027-03-14T00:01', 'Yesterday'],
  ['2027-01-05T12:00', 'Jan 5'],
  ['2026-12-31T23:00', 'Dec 31, 2026'],
])(
  'on 2027-03-15, formatDay of local time %s is %s',
  (localTime, expectedText) => {
    jest.useFakeTimers({ now: new Date('2027-03-15T00:30') });
    expect(formatDay(new Date(localTime).toISOString())).toBe(expectedText);
  },
);

test.each([
  ['es-ES', 'Spanish (Spain)'],
  ['cmn-Hant-TW', 'Chinese (Taiwan)'],
  ['zh-Hans', 'Chinese (Simplified)'],
  ['en_TW', 'English (TW)'],
  ['xx', 'xx'],
])('the English name of %s is %s', (tag, expectedName) => {
  expect(getLanguageName(tag).english).toBe(expectedName);
});
