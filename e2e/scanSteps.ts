import type { FileChooser, Page } from '@playwright/test';
import { pressButton } from './preview';

const LONG_PRESS_DURATION_MS = 1000;

export async function importFiles(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import photos');
  await (await fileChooser).setFiles(files);
}

async function getThumbnailCenter(page: Page, pageNumber: number) {
  const thumbnail = page.getByRole('button', {
    name: `Page ${pageNumber}`,
    exact: true,
  });
  await thumbnail.hover();
  const { x, y, width, height } = (await thumbnail.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Leaves the mouse button down; `page.mouse.up()` drops the thumbnail. */
export async function dragThumbnail(
  page: Page,
  fromPageNumber: number,
  toPageNumber: number,
) {
  const target = await getThumbnailCenter(page, toPageNumber);
  const source = await getThumbnailCenter(page, fromPageNumber);
  await page.mouse.move(source.x, source.y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(target.x, target.y, { steps: 20 });
}
