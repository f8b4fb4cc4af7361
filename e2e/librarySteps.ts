import type { Locator, Page } from '@playwright/test';
import { openPreview } from './preview';

const SWIPE_DISTANCE = 200;
const SWIPE_STEP_COUNT = 10;

export const SAMPLE_OPTIONS = 'entitlement=active&library=sample';

export function getNoteRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

export async function openLibrary(page: Page, options = SAMPLE_OPTIONS) {
  await openPreview(page, `/library?${options}`);
  await getNoteRow(page, 'Cellular respiration').waitFor();
}

export async function searchNotes(page: Page, searchText: string) {
  await page.getByRole('searchbox', { name: 'Search notes' }).fill(searchText);
}

/** Drags a finger across `row` from right to left. */
export async function swipeRowLeft(row: Locator) {
  const page = row.page();
  // Waits until no closing sheet covers the row.
  await row.hover({ trial: true });
  const box = (await row.boundingBox())!;
  const x = box.x + box.width - 20;
  const y = box.y + box.height / 2;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x, y }],
  });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x - (SWIPE_DISTANCE * step) / SWIPE_STEP_COUNT, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
