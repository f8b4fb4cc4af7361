import { screen } from '@testing-library/react-native';
import { renderEditor } from '../../test/editorSteps';
import {
  advanceTime,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../test/renderApp';
import { exportPdf, exportTxt, readSharedFiles } from '../../test/sharingSteps';
import { createTestServices } from '../../test/testServices';

test('a free user can export', async () => {
  const services = await renderEditor({}, { entitlement: 'none' });
  await exportPdf();
  expect(readSharedFiles(services)).toHaveLength(1);
});

test('the sheet closes after the file is shared', async () => {
  await renderEditor();
  await exportTxt();
  expect(screen.queryByRole('heading', { name: 'Export' })).toBeNull();
});

test.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['GB', 'a4'],
  [null, 'a4'],
])('region %s prints on %s', async (regionCode, expectedSize) => {
  const services = await renderEditor({ language: 'en-US' });
  services.device.regionCode = regionCode;
  await exportPdf();
  expect(services.pdfRenderer.requests[0]?.paperSize).toBe(expectedSize);
});

test('the analytics event holds only the format', async () => {
  const services = await renderEditor();
  await exportTxt();
  expect(services.analytics.events.at(-1)).toEqual({
    name: 'note_exported',
    props: { format: 'txt' },
  });
});

describe('while a PDF is rendered', () => {
  async function startSlowExport() {
    const services = await renderEditor();
    services.pdfRenderer.delayMs = 5000;
    await exportPdf();
    return services;
  }

  test('its button is busy', async () => {
    await startSlowExport();
    expect(screen.getByRole('button', { name: 'PDF' })).toBeBusy();
  });

  test('a second tap starts no second export', async () => {
    const services = await startSlowExport();
    await pressButton('PDF');
    expect(services.pdfRenderer.requests).toHaveLength(1);
  });

  test('dismissing the sheet keeps the share sheet from opening', async () => {
    const services = await startSlowExport();
    await pressButton('Dismiss');
    await advanceTime(5000);
    expect(readSharedFiles(services)).toEqual([]);
  });
});

test('a full disk is reported in the sheet', async () => {
  const services = await renderEditor();
  jest
    .spyOn(services.fileSystem, 'writeTextFile')
    .mockRejectedValue(new Error('ENOSPC'));
  await exportTxt();
  expect(screen.getByText(/file could not be created/)).toBeOnTheScreen();
});

test('a failed export can be repeated from the open sheet', async () => {
  const services = await renderEditor();
  services.pdfRenderer.isFailing = true;
  await exportPdf();
  services.pdfRenderer.isFailing = false;
  await pressButton('PDF');
  expect(readSharedFiles(services)).toHaveLength(1);
});

test('exported files are removed at the next launch', async () => {
  const services = await renderEditor();
  await exportTxt();
  expect(services.fileSystem.files.size).toBe(1);
  const { fileSystem } = await relaunchApp(services);
  expect(fileSystem.files.size).toBe(0);
});

test('the PDF of an interrupted export is removed at launch', async () => {
  const services = createTestServices();
  services.fileSystem.files.set('/temporary/PDF_1234.pdf', 'Glycolysis');
  await renderApp({ services });
  expect(services.fileSystem.files.size).toBe(0);
});
