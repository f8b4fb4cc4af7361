import type { Page } from '@playwright/test';
import { BANNER_HEIGHT } from '../../dev/browser/frameSize';
import { captureScreen, openPreview, pressButton, test } from '../preview';

async function startRecording(page: Page, options: string) {
  await openPreview(page, `/record?${options}`);
  await pressButton(page, 'Start');
}

async function captureWhenShown(page: Page, text: string, name: string) {
  await page.getByText(text).first().waitFor({ timeout: 90_000 });
  await captureScreen(page, name);
}

test('ready and the language sheet', async ({ page }) => {
  await openPreview(page, '/record?network=offline');
  await captureWhenShown(page, 'Ready when you are', 'record-ready');
  await pressButton(page, /^Language:/);
  await captureWhenShown(page, 'Spoken language', 'record-languages');
  await page.getByRole('radio', { name: /Deutsch/ }).click();
  await captureWhenShown(page, 'Download failed', 'record-download-failed');
});

test('a lecture with a call', async ({ page }) => {
  await startRecording(page, 'entitlement=active&speech=call');
  await captureWhenShown(page, 'Paused for a call', 'record-interrupted');
  await captureWhenShown(page, 'was interrupted for', 'record-gap');
  await pressButton(page, 'Dismiss');
  await captureWhenShown(page, 'Those electrons', 'record-listening');
  await page.getByText('Today we are').scrollIntoViewIfNeeded();
  await captureWhenShown(page, 'Jump to latest', 'record-scrolled');
  await pressButton(page, 'Back');
  await captureWhenShown(page, 'Stop recording?', 'record-leave');
});

test('a failing recognizer on a full disk', async ({ page }) => {
  await startRecording(page, 'speech=failing&disk=full');
  await captureWhenShown(page, 'three stages', 'record-autosave-failed');
  await captureWhenShown(page, 'stopped working', 'record-failed');
});

test('silence', async ({ page }) => {
  await startRecording(page, 'speech=silent');
  await captureWhenShown(page, 'Listening', 'record-silent');
  await pressButton(page, 'Stop');
  await captureWhenShown(page, 'No words heard', 'record-no-words');
});

test('landscape', async ({ page }) => {
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({
    width: height - BANNER_HEIGHT,
    height: width + BANNER_HEIGHT,
  });
  await openPreview(page, '/record?orientation=landscape&speech=call');
  await captureWhenShown(page, 'Ready when you are', 'record-landscape-ready');
  await pressButton(page, 'Start');
  await captureWhenShown(page, 'three stages', 'record-landscape');
  await captureWhenShown(page, 'Paused for a call', 'record-landscape-paused');
});

test('denied microphone', async ({ page }) => {
  await openPreview(page, '/record?denied=microphone');
  await captureWhenShown(page, 'Microphone is off', 'record-denied');
});

test('no recognizer', async ({ page }) => {
  await openPreview(page, '/record?speech=unavailable');
  await captureWhenShown(page, 'isn’t set up', 'record-no-recognizer');
});

for (const [locale, name] of Object.entries({
  'sv-SE': 'record-unsupported',
  'de-DE': 'record-download',
})) {
  test.describe(locale, () => {
    test.use({ locale });
    test('a device language that is not installed', async ({ page }) => {
      await openPreview(page, '/record');
      await captureWhenShown(page, 'Choose language', name);
    });
  });
}
