import type { Page } from '@playwright/test';
import {
  getNoteRow,
  openLibrary,
  SAMPLE_OPTIONS,
  searchNotes,
} from './librarySteps';
import { expect, openPreview, pressButton, test } from './preview';

async function openLongNoteFromSearch(page: Page, searchText: string) {
  await searchNotes(page, searchText);
  const row = getNoteRow(page, 'Semester review');
  await row.getByTestId('match').first().waitFor();
  await row.click();
}

async function expectActiveMatchInView(page: Page, position: string) {
  await expect(page.getByText(position, { exact: true })).toBeVisible();
  await expect(page.getByTestId('active-match')).toBeInViewport({ ratio: 1 });
}

test('a search opens a long note scrolled to its match', async ({ page }) => {
  await openLibrary(page);
  await openLongNoteFromSearch(page, 'part 217.');
  await expectActiveMatchInView(page, '1 of 1');
  await expect(page.getByTestId('active-match')).toHaveText('Part 217.');
});

test('a match in the last line is in view', async ({ page }) => {
  await openLibrary(page);
  await openLongNoteFromSearch(page, 'good luck');
  await expectActiveMatchInView(page, '1 of 1');
});

for (const orientation of ['portrait', 'landscape']) {
  test(`next and previous keep the match in view in ${orientation}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 900, height: 900 });
    await openLibrary(page, `${SAMPLE_OPTIONS}&orientation=${orientation}`);
    // Matches "Part 77.", "Part 177." and "Part 277.", far from each other.
    await openLongNoteFromSearch(page, '77.');
    await expectActiveMatchInView(page, '1 of 3');
    for (const position of ['2 of 3', '3 of 3', '1 of 3']) {
      await pressButton(page, 'Next match');
      await expectActiveMatchInView(page, position);
    }
    for (const position of ['3 of 3', '2 of 3']) {
      await pressButton(page, 'Previous match');
      await expectActiveMatchInView(page, position);
    }
  });
}

test('next returns to the only match after scrolling away', async ({
  page,
}) => {
  await openLibrary(page);
  await openLongNoteFromSearch(page, 'part 217.');
  await expectActiveMatchInView(page, '1 of 1');
  await page.getByTestId('active-match').hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByTestId('active-match')).not.toBeInViewport();
  await pressButton(page, 'Next match');
  await expectActiveMatchInView(page, '1 of 1');
});

test('a match on the first screen leaves the title in view', async ({
  page,
}) => {
  await openLibrary(page);
  await openLongNoteFromSearch(page, 'mitoch');
  await expect(page.getByTestId('active-match')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('heading')).toBeInViewport({ ratio: 1 });
});

test('each match in a paragraph of many screens comes into view', async ({
  page,
}) => {
  const matchCount = 8;
  await openPreview(page, `/note/respiration?${SAMPLE_OPTIONS}`);
  await pressButton(page, 'Edit');
  await page
    .getByRole('textbox', { name: 'Note text' })
    .fill(`${'ATP\n'.repeat(70)}NADH\n`.repeat(matchCount));
  await pressButton(page, 'Save');
  await pressButton(page, 'Save to Biology');
  await pressButton(page, 'Find in note');
  await page.getByRole('searchbox', { name: 'Find in note' }).fill('nadh');
  for (let position = 1; position <= matchCount; position += 1) {
    await expectActiveMatchInView(page, `${position} of ${matchCount}`);
    await pressButton(page, 'Next match');
  }
});

test('Find focuses a bar that a search opened', async ({ page }) => {
  await openLibrary(page);
  await openLongNoteFromSearch(page, 'mitoch');
  await pressButton(page, 'Find in note');
  await expect(
    page.getByRole('searchbox', { name: 'Find in note' }),
  ).toBeFocused();
});
