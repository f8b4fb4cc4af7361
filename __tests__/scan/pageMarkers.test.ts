import {
  formatEmptyPageMarker,
  formatFailedPageMarker,
  removePageMarkers,
} from '../../src/scan/pageMarkers';

test('removes every marker of both kinds', () => {
  const text = `${formatEmptyPageMarker(1)}Krebs${formatFailedPageMarker(12)}`;
  expect(removePageMarkers(text)).toBe('Krebs');
});

test('keeps other bracketed text', () => {
  expect(removePageMarkers('[See page 3]')).toBe('[See page 3]');
});
