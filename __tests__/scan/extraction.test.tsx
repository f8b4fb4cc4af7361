import { screen } from '@testing-library/react-native';
import { readDrafts } from '../../test/drafts';
import { advanceTime, pressButton } from '../../test/renderApp';
import {
  capturePages,
  importPages,
  queryHeading,
  renderScan,
} from '../../test/scanSteps';

const PAGE_DURATION_MS = 10_000;

async function startSlowExtraction() {
  const services = await renderScan();
  services.ocr.delayMs = PAGE_DURATION_MS;
  await importPages(services, ['A', 'B', 'C']);
  return services;
}

async function extractWithFailingPage() {
  const services = await renderScan();
  services.ocr.failingTexts.add('B');
  await importPages(services, ['A', 'B', 'C']);
  return services;
}

test('the progress ring follows the current page', async () => {
  await startSlowExtraction();
  await advanceTime(PAGE_DURATION_MS);
  expect(
    screen.getByRole('progressbar', { name: 'Extracting text' }),
  ).toHaveAccessibilityValue({ text: '2 / 3' });
});

test('pages are recognized one at a time', async () => {
  const services = await startSlowExtraction();
  expect(services.ocr.requests).toHaveLength(1);
});

test('Cancel stops the extraction and keeps the finished pages', async () => {
  const services = await startSlowExtraction();
  await advanceTime(PAGE_DURATION_MS);
  await pressButton('Cancel');
  await advanceTime(3 * PAGE_DURATION_MS);
  expect(services.ocr.requests).toHaveLength(2);
  expect(
    screen.getByRole('button', { name: 'Page 1, text extracted' }),
  ).toBeOnTheScreen();
});

test('the second tap of a double tap does not cancel', async () => {
  await startSlowExtraction();
  await pressButton('Cancel');
  expect(queryHeading('Reading page 1')).toBeOnTheScreen();
});

test('extracting again while a cancelled page is in progress gives each page once', async () => {
  const services = await startSlowExtraction();
  await advanceTime(PAGE_DURATION_MS);
  await pressButton('Cancel');
  await pressButton('Extract text');
  await advanceTime(3 * PAGE_DURATION_MS);
  expect(readDrafts(services)).toMatchObject([{ body: 'A\n\nB\n\nC' }]);
});

test('discarding during the extraction creates no draft', async () => {
  const services = await startSlowExtraction();
  await pressButton('Back');
  await pressButton('Discard');
  await advanceTime(3 * PAGE_DURATION_MS);
  expect(services.draftStorage.getAllKeys()).toEqual([]);
});

test('a marker has the page number after a deletion', async () => {
  const services = await renderScan();
  await capturePages(services, ['A', 'B', ' \n']);
  await pressButton('Delete page 1');
  await pressButton('Extract text');
  expect(readDrafts(services)[0]?.body).toBe('B\n\n[No text found on page 2]');
});

test('a failed page is named', async () => {
  await extractWithFailingPage();
  expect(queryHeading('Page 2 couldn’t be read')).toBeOnTheScreen();
});

test('Retry recognizes only the failed page', async () => {
  const services = await extractWithFailingPage();
  services.ocr.failingTexts.clear();
  services.ocr.requests = [];
  await pressButton('Retry');
  expect(services.ocr.requests).toMatchObject([{ text: 'B' }]);
  expect(readDrafts(services)[0]?.body).toBe('A\n\nB\n\nC');
});

test('the second tap of a double tap on Retry does not cancel', async () => {
  const services = await extractWithFailingPage();
  services.ocr.delayMs = PAGE_DURATION_MS;
  await advanceTime(PAGE_DURATION_MS);
  await pressButton('Retry');
  await pressButton('Cancel');
  expect(queryHeading('Reading page 2')).toBeOnTheScreen();
});

test('Continue marks the failed page', async () => {
  const services = await extractWithFailingPage();
  await pressButton('Continue');
  expect(readDrafts(services)[0]?.body).toBe(
    'A\n\n[Could not read page 2]\n\nC',
  );
});

test('Edit pages returns to the review with the failed page selected', async () => {
  await extractWithFailingPage();
  await pressButton('Edit pages');
  expect(
    screen.getByRole('button', { name: 'Page 2, could not be read' }),
  ).toBeSelected();
});

test.each([
  ['Import photos', 'import'],
  ['Take a photo', 'scan'],
] as const)(
  'an import followed by "%s" has the source %s',
  async (option, source) => {
    const services = await renderScan();
    await capturePages(services, ['A']);
    await pressButton('Add pages');
    await capturePages(services, ['B'], option);
    await pressButton('Extract text');
    expect(readDrafts(services)).toMatchObject([{ source }]);
  },
);

test('a finished scan reports only its page count', async () => {
  const services = await renderScan();
  await importPages(services, ['A', 'B']);
  expect(services.analytics.events).toContainEqual({
    name: 'scan_finished',
    props: { pageCount: 2 },
  });
});
