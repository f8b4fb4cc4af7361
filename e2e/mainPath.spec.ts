import type { Page } from '@playwright/test';
import { expect, openPreview, pressButton, pressTab, test } from './preview';

async function purchaseAndSave(page: Page, title: string) {
  await page.getByLabel('Title').fill(title, { timeout: 120_000 });
  await pressButton(page, 'Save');
  await pressButton(page, /^Subscribe for /);
  await pressButton(page, 'Save to Unfiled');
  await page.getByText('Note saved').waitFor();
}

async function searchAfterReload(
  page: Page,
  searchText: string,
  title: string,
) {
  await page.reload();
  await pressTab(page, 'Library');
  await page.getByRole('searchbox').fill(searchText);
  await page
    .getByRole('button', { name: title })
    .filter({ hasText: searchText })
    .click();
  await page.getByRole('heading', { name: title }).waitFor();
}

test('an imported photo becomes a note that a search finds after a reload', async ({
  page,
}) => {
  await openPreview(page);
  await pressButton(page, 'Scan');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Import photos/);
  await (await fileChooser).setFiles('test/fixtures/handout.png');
  await pressButton(page, 'Extract text');
  await purchaseAndSave(page, 'Biology handout');

  await searchAfterReload(page, 'mitochondria', 'Biology handout');

  await expect(
    page.getByText('Handout 3: Respiration').filter({ visible: true }),
  ).toBeVisible();
});

test('a recording becomes a note that a search finds after a reload', async ({
  page,
}) => {
  await openPreview(page);
  await pressButton(page, 'Record');
  await pressButton(page, 'Start');
  await page.getByText(/glucose into/).waitFor();
  await pressButton(page, 'Stop');
  await purchaseAndSave(page, 'Biology lecture');

  await searchAfterReload(page, 'glucose', 'Biology lecture');

  await expect(
    page.getByText(/^Today we are looking/).filter({ visible: true }),
  ).toBeVisible();
});
