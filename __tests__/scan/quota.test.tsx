import { screen } from '@testing-library/react-native';
import { createRecordStore } from '../../src/store/recordStore';
import { quotaSchema } from '../../src/subscription/quotaSlice';
import { getBodyInput } from '../../test/editorSteps';
import { queryPaywall, subscribeOnPaywall } from '../../test/paywallSteps';
import {
  openDeepLink,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../test/renderApp';
import {
  capturePages,
  createPageTexts,
  importPages,
  queryHeading,
  renderScan,
} from '../../test/scanSteps';
import type { TestServices } from '../../test/testServices';

const renderFreeScan = (scansUsed = 0) =>
  renderScan({ entitlement: 'none', quota: { scansUsed } });

function readScansUsed({ settingsStorage }: TestServices) {
  return createRecordStore(settingsStorage).readRecord('quota', quotaSchema)
    ?.scansUsed;
}

async function keepScanForLater() {
  await pressButton('Back');
  await pressButton('Keep for later');
}

test('the options show the remaining scans', async () => {
  await renderFreeScan(2);
  expect(screen.getByText('1 scan left')).toBeOnTheScreen();
});

test('a purchase resumes the camera option', async () => {
  const services = await renderFreeScan();
  await capturePages(services, ['Whiteboard'], 'Take a photo');
  await subscribeOnPaywall();
  expect(queryHeading('1 page')).toBeOnTheScreen();
});

test.each([
  ['several pages', ['A', 'B'], 1],
  ['an empty page', [''], 1],
  ['only failed pages', [null], 0],
])(
  'a scan with %s (%j) counts %d',
  async (_description, pageTexts, expectedCount) => {
    const services = await renderFreeScan();
    await capturePages(services, pageTexts);
    await pressButton('Extract text');
    expect(readScansUsed(services)).toBe(expectedCount);
  },
);

test('Retry does not count again', async () => {
  const services = await renderFreeScan();
  services.ocr.failingTexts.add('B');
  await importPages(services, ['A', 'B']);
  services.ocr.failingTexts.clear();
  await pressButton('Retry');
  expect(readScansUsed(services)).toBe(1);
});

test('the scan of a subscriber does not count', async () => {
  const services = await renderScan({
    entitlement: 'active',
    quota: { scansUsed: 0 },
  });
  await importPages(services, ['A']);
  expect(readScansUsed(services)).toBe(0);
});

test('importing through a deep link obeys the quota', async () => {
  const services = await renderApp({ quota: { scansUsed: 3 } });
  await openDeepLink('sayleaf://scan');
  await capturePages(services, ['A']);
  expect(queryPaywall()).toBeOnTheScreen();
  expect(services.scanner.launchCount).toBe(0);
});

test('a counted scan can be continued with no scans left', async () => {
  const services = await renderFreeScan(2);
  services.ocr.failingTexts.add('B');
  await importPages(services, ['A', 'B']);

  await relaunchApp(services);
  await pressButton(/^Unfinished scan/);
  await pressButton('Extract text');

  expect(getBodyInput()).toHaveDisplayValue('A\n\nB');
});

test('an uncounted scan cannot exceed the quota', async () => {
  const services = await renderFreeScan(2);
  await capturePages(services, ['Kept']);
  await keepScanForLater();
  await pressButton('Scan');
  await importPages(services, ['Third scan']);

  const nextServices = await relaunchApp(services);
  await pressButton(/^Unfinished scan/);
  await pressButton('Extract text');

  expect(queryPaywall()).toBeOnTheScreen();
  expect(nextServices.ocr.requests).toEqual([]);
});

test('a second free selection fills the scan to ten pages', async () => {
  const services = await renderFreeScan();
  await capturePages(services, createPageTexts(8));
  await pressButton('Add pages');
  await capturePages(services, createPageTexts(3));
  expect(services.scanner.lastMaxImageCount).toBe(2);
  expect(queryHeading('10 pages')).toBeOnTheScreen();
});

test('an eleventh page needs Pro', async () => {
  const services = await renderFreeScan();
  await capturePages(services, createPageTexts(10));
  await pressButton('Add pages');
  await capturePages(services, ['Text 11']);
  await subscribeOnPaywall();
  expect(queryHeading('11 pages')).toBeOnTheScreen();
});

test('a free scan cannot extract eleven pages captured with Pro', async () => {
  const services = await renderScan();
  await capturePages(services, createPageTexts(11), 'Scan document');
  services.billing.setEntitlement('expired');

  await relaunchApp(services);
  await pressButton(/^Unfinished scan/);
  await pressButton('Extract text');

  expect(queryPaywall()).toBeOnTheScreen();
});
