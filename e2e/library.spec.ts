import type { Page } from '@playwright/test';
import {
  getNoteRow,
  openLibrary,
  searchNotes,
  swipeRowLeft,
} from './librarySteps';
import { expect, pressButton, pressTab, test } from './preview';

const TITLE = 'Cellular respiration';

async function scrollPastFirstRow(page: Page) {
  await getNoteRow(page, TITLE).hover();
  await page.mouse.wheel(0, 600);
  await expect(getNoteRow(page, TITLE)).not.toBeInViewport();
}

test.beforeEach(({ page }) => openLibrary(page));

test('a swipe reveals Delete, which removes the note', async ({ page }) => {
  await swipeRowLeft(getNoteRow(page, TITLE));
  await pressButton(page, 'Delete');
  await expect(page.getByText('Note deleted')).toBeVisible();
  await expect(getNoteRow(page, TITLE)).toBeHidden();
});

test('the next section moves up to replace a deleted one', async ({ page }) => {
  const getHeadingBox = (name: string) =>
    page.getByRole('heading', { name }).boundingBox();
  const expectedBox = await getHeadingBox('Today');
  await swipeRowLeft(getNoteRow(page, TITLE));
  await pressButton(page, 'Delete');
  await expect(getNoteRow(page, TITLE)).toBeHidden();
  await expect.poll(() => getHeadingBox('Yesterday')).toEqual(expectedBox);
});

test('Undo returns the first note into view, closed', async ({ page }) => {
  await swipeRowLeft(getNoteRow(page, TITLE));
  await pressButton(page, 'Delete');
  await pressButton(page, 'Undo');
  await expect(page.getByText('Note restored')).toBeVisible();
  await expect(getNoteRow(page, TITLE)).toBeInViewport({ ratio: 1 });
});

test('a swipe reveals Move, which changes the folder', async ({ page }) => {
  await swipeRowLeft(getNoteRow(page, TITLE));
  await pressButton(page, 'Move');
  await page.getByRole('radio', { name: 'Economics' }).click();
  await pressButton(page, 'Move to Economics');
  await expect(getNoteRow(page, TITLE)).toContainText('Economics');
});

test('swiping a second row closes the first', async ({ page }) => {
  await swipeRowLeft(getNoteRow(page, TITLE));
  await expect(getNoteRow(page, TITLE)).not.toBeInViewport({ ratio: 1 });
  await swipeRowLeft(getNoteRow(page, 'Supply and demand handout'));
  await expect(getNoteRow(page, TITLE)).toBeInViewport({ ratio: 1 });
});

test('a long press reveals the swipe actions', async ({ page }) => {
  await getNoteRow(page, TITLE).click({ delay: 1000 });
  await expect(page.getByRole('button', { name: 'Delete' })).toBeInViewport({
    ratio: 1,
  });
});

test('a new search starts at the top of the list', async ({ page }) => {
  await scrollPastFirstRow(page);
  await searchNotes(page, 'e');
  await expect(getNoteRow(page, TITLE)).toBeInViewport({ ratio: 1 });
});

test('pressing the Library tab again scrolls to the top', async ({ page }) => {
  await scrollPastFirstRow(page);
  await pressTab(page, 'Library');
  await expect(getNoteRow(page, TITLE)).toBeInViewport({ ratio: 1 });
});

test('the picker reopens with a folder created from it', async ({ page }) => {
  await swipeRowLeft(getNoteRow(page, TITLE));
  await pressButton(page, 'Move');
  await pressButton(page, 'New folder');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('Chemistry\n');
  await expect(
    page.getByRole('button', { name: 'Move to Chemistry' }),
  ).toBeInViewport({ ratio: 1 });
});
