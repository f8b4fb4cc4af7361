import { screen } from '@testing-library/react-native';
import { getBodyInput } from '../../test/editorSteps';
import {
  advanceTime,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../test/renderApp';
import {
  capturePages,
  importPages,
  listFileContents,
  renderScan,
} from '../../test/scanSteps';
import { createTestServices } from '../../test/testServices';

const DELAY_MS = 10_000;

const queryUnfinishedScan = () =>
  screen.queryByRole('button', { name: /^Unfinished scan/ });

async function finishScanFromHome() {
  await pressButton(/^Unfinished scan/);
  await pressButton('Extract text');
}

async function killDuringSecondPage() {
  const services = await renderScan();
  services.ocr.delayMs = DELAY_MS;
  await importPages(services, ['First', 'Second']);
  await advanceTime(DELAY_MS);
  return relaunchApp(services);
}

test('a kill during the extraction keeps the finished results', async () => {
  const services = await killDuringSecondPage();
  await finishScanFromHome();
  expect(services.ocr.requests).toMatchObject([{ text: 'Second' }]);
});

test('a recovered scan can be exported', async () => {
  const services = await killDuringSecondPage();
  await finishScanFromHome();
  await pressButton('Export');
  await pressButton(/^Plain text/);
  const exportPath = services.shareSheet.sharedFiles[0]!.path;
  expect(services.fileSystem.files.get(exportPath)).toContain(
    'First\n\nSecond',
  );
});

test('images are found after the document directory has moved', async () => {
  const services = await renderScan();
  await capturePages(services, ['Handout']);
  await screen.unmountAsync();
  const nextServices = {
    ...createTestServices(),
    draftStorage: services.draftStorage,
  };
  nextServices.fileSystem.documentDirectory = '/updated/documents';
  services.fileSystem.files.forEach((content, path) =>
    nextServices.fileSystem.files.set(`/updated${path}`, content),
  );

  await renderApp({ services: nextServices });
  await finishScanFromHome();

  expect(getBodyInput()).toHaveDisplayValue('Handout');
});

test('a photo taken while the process was killed is appended', async () => {
  const services = await renderScan();
  await capturePages(services, ['Handout']);
  services.scanner.delayMs = DELAY_MS;
  await pressButton('Add pages');
  await capturePages(services, ['Whiteboard'], 'Take a photo');

  await relaunchApp(services);
  await finishScanFromHome();

  expect(getBodyInput()).toHaveDisplayValue('Handout\n\nWhiteboard');
});

test('a kill directly after an image has moved keeps its page', async () => {
  const services = await renderScan();
  const { moveFile } = services.fileSystem;
  services.fileSystem.moveFile = async (sourcePath, destinationPath) => {
    await moveFile(sourcePath, destinationPath);
    await new Promise(resolve => setTimeout(resolve, DELAY_MS));
  };
  await capturePages(services, ['First', 'Second'], 'Scan document');

  await relaunchApp(services);
  await finishScanFromHome();

  expect(getBodyInput()).toHaveDisplayValue('First\n\nSecond');
});

test('a kill before the camera wrote its file leaves nothing', async () => {
  const services = await renderScan();
  services.scanner.delayMs = DELAY_MS;
  await capturePages(services, [''], 'Take a photo');

  const nextServices = await relaunchApp(services);

  expect(nextServices.draftStorage.getAllKeys()).toEqual([]);
  expect(listFileContents(nextServices)).toEqual([]);
});

test('images that arrive after the user left are listed on Home', async () => {
  const services = await renderScan();
  services.scanner.delayMs = DELAY_MS;
  await capturePages(services, ['Handout']);
  await pressButton('Back');
  await advanceTime(DELAY_MS);
  expect(queryUnfinishedScan()).toBeOnTheScreen();
});

test('a scanner that never responds does not block the earlier pages', async () => {
  const services = await renderScan();
  await capturePages(services, ['Handout']);
  services.scanner.scanDocument = () => new Promise(() => {});
  await pressButton('Add pages');
  await pressButton('Scan document');

  await pressButton('Back');
  await pressButton('Keep for later');
  await finishScanFromHome();

  expect(getBodyInput()).toHaveDisplayValue('Handout');
});

test('a finished scan is not offered again', async () => {
  const services = await renderScan();
  await importPages(services, ['Handout']);
  await relaunchApp(services);
  expect(queryUnfinishedScan()).toBeNull();
});

test('a scan whose draft was not stored is offered again', async () => {
  const services = await renderScan();
  await capturePages(services, ['Handout']);
  services.draftStorage.isFull = true;
  await pressButton('Extract text');

  await relaunchApp(services);
  await finishScanFromHome();

  expect(getBodyInput()).toHaveDisplayValue('Handout');
});

test('a scan whose text is in a draft is not offered again, even if its own last write failed', async () => {
  const services = await renderScan();
  await capturePages(services, ['Handout']);
  const { setString } = services.draftStorage;
  services.draftStorage.setString = (key, value) => {
    if (key.startsWith('scan/')) {
      throw new Error(`Injected write failure for key ${key}`);
    }
    setString(key, value);
  };
  await pressButton('Extract text');
  await relaunchApp(services);
  expect(queryUnfinishedScan()).toBeNull();
});
