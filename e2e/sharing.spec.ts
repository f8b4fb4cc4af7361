import { readFileSync } from 'node:fs';
import { expect, openPreview, pressButton, test } from './preview';

const NOTE_URL = '/note/respiration?library=sample&entitlement=active';

test('an exported TXT file is the title and the text that Copy copies', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openPreview(page, NOTE_URL);
  await pressButton(page, 'Copy');
  await page.getByText('Copied to clipboard').waitFor();
  const body = await page.evaluate(() => navigator.clipboard.readText());

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export');
  await pressButton(page, 'Plain text (TXT)');

  expect(readFileSync(await (await download).path(), 'utf8')).toBe(
    `Cellular respiration\n\n${body}`,
  );
});

test('a translation into a searched language is added below the note', async ({
  page,
}) => {
  await openPreview(page, NOTE_URL);
  await pressButton(page, 'Translate');
  await pressButton(page, /^Translate to/);
  await page.getByLabel('Search languages').fill('francais');
  await page.getByRole('radio').click();
  await pressButton(page, 'Translate');
  await pressButton(page, 'Add below');

  await expect(page.getByLabel('Note text')).toHaveValue(
    /^(.+)\n\n—+\n\n\[fr\] \1$/s,
  );
});

test('dismissing the language picker returns to the Translate sheet', async ({
  page,
}) => {
  await openPreview(page, NOTE_URL);
  await pressButton(page, 'Translate');
  await pressButton(page, /^Translate to/);
  await page.getByLabel('Search languages').hover();
  await page.keyboard.press('Escape');

  await expect(page.getByText('Ready to translate')).toBeInViewport();
});
