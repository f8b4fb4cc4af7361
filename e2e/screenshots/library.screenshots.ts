import {
  getNoteRow,
  openLibrary,
  SAMPLE_OPTIONS,
  searchNotes,
  swipeRowLeft,
} from '../librarySteps';
import { captureScreen, openPreview, pressButton, test } from '../preview';

const TITLE = 'Cellular respiration';

test('library', async ({ page }) => {
  await openLibrary(page);
  await captureScreen(page, 'library');
  await swipeRowLeft(getNoteRow(page, TITLE));
  await captureScreen(page, 'library-swipe');
  await pressButton(page, 'Move');
  await captureScreen(page, 'library-move');
  await pressButton(page, 'Move to Biology');
  await pressButton(page, 'Sort notes');
  await captureScreen(page, 'library-sort');
  await page.getByRole('radio', { name: 'Newest' }).click();
  await swipeRowLeft(getNoteRow(page, TITLE));
  await pressButton(page, 'Delete');
  await page.getByText('Note deleted').waitFor();
  await captureScreen(page, 'library-undo');
});

test('library search', async ({ page }) => {
  await openLibrary(page);
  await page.getByRole('radio', { name: 'Economics' }).click();
  await searchNotes(page, 'mitoch');
  await page.getByText('No matching notes').waitFor();
  await captureScreen(page, 'library-no-results');
  await pressButton(page, 'Search all notes');
  await captureScreen(page, 'library-search');
  await getNoteRow(page, TITLE).click();
  await captureScreen(page, 'note-find');
  await pressButton(page, 'Close find');
  await captureScreen(page, 'note');
});

test('library without notes', async ({ page }) => {
  await openPreview(page, '/library?entitlement=none');
  await page.getByText('Keep every note').waitFor();
  await captureScreen(page, 'library-locked');
  await pressButton(page, 'See plans');
  await pressButton(page, /^Subscribe for /);
  await page.getByText('Your library starts here').waitFor();
  await captureScreen(page, 'library-empty');
  await pressButton(page, 'Manage folders');
  await captureScreen(page, 'folders-empty');
});

test('library of a lapsed subscriber', async ({ page }) => {
  await openLibrary(page, 'entitlement=expired&library=sample');
  await captureScreen(page, 'library-lapsed');
  await getNoteRow(page, TITLE).click();
  await captureScreen(page, 'note-lapsed');
});

test('folders', async ({ page }) => {
  await openLibrary(page);
  await pressButton(page, 'Manage folders');
  await captureScreen(page, 'folders');
  await pressButton(page, 'Delete Biology');
  await captureScreen(page, 'folders-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'New folder');
  await page.getByRole('textbox').fill('biology');
  await pressButton(page, 'Create');
  await captureScreen(page, 'folders-name-error');
  await page.getByRole('textbox').fill('History');
  await pressButton(page, 'Create');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'History' }).click();
  await captureScreen(page, 'library-empty-folder');
});

test('recently deleted', async ({ page }) => {
  await openLibrary(page);
  await pressButton(page, 'Manage folders');
  await pressButton(page, /^Recently deleted/);
  await captureScreen(page, 'recently-deleted');
  await pressButton(page, 'Delete all');
  await captureScreen(page, 'recently-deleted-purge');
  await pressButton(page, 'Delete forever');
  await captureScreen(page, 'recently-deleted-empty');
});

for (const noteId of ['chinese', 'arabic', 'missing']) {
  test(`${noteId} note`, async ({ page }) => {
    await openPreview(page, `/note/${noteId}?${SAMPLE_OPTIONS}`);
    await page.getByRole('heading').waitFor();
    await captureScreen(page, `note-${noteId}`);
  });
}

test('library in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 422 });
  await openLibrary(page, `${SAMPLE_OPTIONS}&orientation=landscape`);
  await captureScreen(page, 'library-landscape');
  await searchNotes(page, 'mitoch');
  await getNoteRow(page, TITLE).getByTestId('match').click();
  await captureScreen(page, 'note-landscape');
});

test('library that cannot be read', async ({ page }) => {
  await openPreview(page, `/library?${SAMPLE_OPTIONS}&database=readError`);
  await page.getByText('Your notes could not be read').waitFor();
  await captureScreen(page, 'library-error');
});

test('library while it loads', async ({ page }) => {
  await openPreview(page, `/library?${SAMPLE_OPTIONS}&database=slow`);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'library-loading');
});
