import { saveNote } from '../../test/editorSteps';
import {
  advanceTime,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../test/renderApp';
import {
  capturePages,
  createPageTexts,
  importPages,
  listFileContents,
  renderScan,
} from '../../test/scanSteps';
import { createTestServices } from '../../test/testServices';

async function launchWithFile(path: string, services = createTestServices()) {
  services.fileSystem.files.set(path, 'Image');
  return renderApp({ services });
}

test('a capture leaves one copy of each accepted image', async () => {
  const services = await renderScan();
  services.fileSystem.files.set(
    '/cache/rn_image_picker_lib_temp_unreported.jpg',
    'Text 1',
  );
  await capturePages(services, createPageTexts(12));
  expect(listFileContents(services)).toEqual(createPageTexts(10));
});

test('saving the note deletes its images and records', async () => {
  const services = await renderScan();
  await importPages(services, ['A', 'B']);
  await saveNote();
  expect(listFileContents(services)).toEqual([]);
  expect(services.draftStorage.getAllKeys()).toEqual([]);
});

test.each([
  ['the pages', capturePages],
  ['the draft', importPages],
])(
  'discarding %s deletes the images and records',
  async (_description, addPages) => {
    const services = await renderScan();
    await addPages(services, ['A', 'B']);
    await pressButton('Back');
    await pressButton('Discard');
    expect(listFileContents(services)).toEqual([]);
    expect(services.draftStorage.getAllKeys()).toEqual([]);
  },
);

test('an original that the picker returns is neither moved nor deleted', async () => {
  const originalPath = '/storage/DCIM/IMG_0001.jpg';
  const services = await renderScan();
  services.fileSystem.files.set(originalPath, 'Handout');
  services.scanner.importPhotos = async () => ({
    status: 'captured',
    imagePaths: [originalPath],
  });
  await pressButton('Import photos');
  await pressButton('Extract text');
  await saveNote();
  expect([...services.fileSystem.files.keys()]).toEqual([originalPath]);
});

test.each([
  '/documents/scans/removed-scan/page.jpg',
  '/cache/DOCUMENT_SCAN_0_20270108_101500.jpg',
  '/cache/mlkit_docscan_ui_client/4815162342.jpg',
  '/cache/rn_image_picker_lib_temp_1b9d6bcd.heic',
  '/temporary/1B9D6BCD-BBFD-4B2D-9B5D-AB8DFBBD4BED.png',
])('launch deletes the unreferenced %s', async path => {
  const services = await launchWithFile(path);
  expect(listFileContents(services)).toEqual([]);
});

test.each(['/documents/photo.jpg', '/cache/photo.jpg', '/temporary/photo.jpg'])(
  'launch keeps %s',
  async path => {
    const services = await launchWithFile(path);
    expect(listFileContents(services)).toEqual(['Image']);
  },
);

test('launch deletes the image of a deleted page only', async () => {
  const services = await renderScan();
  await capturePages(services, ['A', 'B']);
  await pressButton('Delete page 1');
  expect(listFileContents(await relaunchApp(services))).toEqual(['B']);
});

test.each(['scan/damaged', 'unreadable/scan/damaged/1'])(
  'launch keeps the images of the unreadable record %s',
  async key => {
    const services = createTestServices();
    services.draftStorage.setString(key, '{"version":');
    await launchWithFile('/documents/scans/damaged/page.jpg', services);
    expect(listFileContents(services)).toEqual(['Image']);
  },
);

test('a slow launch cleanup keeps the images of a capture in progress', async () => {
  const services = createTestServices();
  const { listDirectory } = services.fileSystem;
  services.fileSystem.listDirectory = async path => {
    await new Promise(resolve => setTimeout(resolve, 2000));
    return listDirectory(path);
  };
  services.scanner.delayMs = 10_000;

  await renderScan({ services });
  await capturePages(services, ['Handout']);
  await advanceTime(20_000);

  expect(listFileContents(services)).toEqual(['Handout']);
});
