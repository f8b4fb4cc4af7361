import { screen } from '@testing-library/react-native';
import { renderEditor, typeBody } from '../../test/editorSteps';
import { pressButton } from '../../test/renderApp';
import { readSharedFiles } from '../../test/sharingSteps';
import type { TestServices } from '../../test/testServices';

const LONG_BODY = 'a'.repeat(50_001);

function simulateFullDisk(services: TestServices) {
  services.draftStorage.isFull = true;
  jest
    .spyOn(services.fileSystem, 'writeTextFile')
    .mockRejectedValue(new Error('ENOSPC'));
}

test('Copy includes text typed since the last autosave', async () => {
  const services = await renderEditor();
  await typeBody('Just typed');
  await pressButton('Copy');
  expect(services.clipboard.text).toBe('Just typed');
});

test('a copy that the system rejects is reported', async () => {
  const services = await renderEditor();
  jest.spyOn(services.clipboard, 'setText').mockRejectedValue(new Error());
  await pressButton('Copy');
  expect(screen.getByText(/could not be copied/)).toBeOnTheScreen();
});

test('a blank note leaves the clipboard unchanged and says why', async () => {
  const services = await renderEditor();
  await typeBody(' \n');
  await pressButton('Copy');
  expect(services.clipboard.text).toBeNull();
  expect(screen.getByText('This note has no text yet.')).toBeOnTheScreen();
});

test('Share sends the title and the body as text', async () => {
  const services = await renderEditor({ title: 'Biology', body: 'Cells' });
  await pressButton('Share');
  expect(services.shareSheet.sharedTexts).toEqual(['Biology\n\nCells']);
});

test('Share does not repeat a default title', async () => {
  const body = 'Glycolysis\ncomes first, and the Krebs cycle comes second.';
  const services = await renderEditor({ title: null, body });
  await pressButton('Share');
  expect(services.shareSheet.sharedTexts).toEqual([body]);
});

test('Share keeps a typed title with which the body begins', async () => {
  const services = await renderEditor({ title: 'Cell', body: 'Cells divide' });
  await pressButton('Share');
  expect(services.shareSheet.sharedTexts).toEqual(['Cell\n\nCells divide']);
});

test('Share sends a text too long for an intent as a TXT file', async () => {
  const services = await renderEditor({ title: 'Biology', body: LONG_BODY });
  await pressButton('Share');
  expect(readSharedFiles(services)).toMatchObject([
    { mimeType: 'text/plain', content: `Biology\n\n${LONG_BODY}` },
  ]);
});

test('a double tap on Share opens one share sheet', async () => {
  const services = await renderEditor();
  const shareText = jest
    .spyOn(services.shareSheet, 'shareText')
    .mockReturnValue(new Promise(() => {}));
  await pressButton('Share');
  await pressButton('Share');
  expect(shareText).toHaveBeenCalledTimes(1);
});

test('a share sheet that fails is reported', async () => {
  const services = await renderEditor();
  jest.spyOn(services.shareSheet, 'shareText').mockRejectedValue(new Error());
  await pressButton('Share');
  expect(screen.getByText(/Sharing did not work/)).toBeOnTheScreen();
});

describe('with a full disk', () => {
  test('Copy takes the text that could not be autosaved', async () => {
    const services = await renderEditor();
    simulateFullDisk(services);
    await typeBody('Only in memory');
    await pressButton('Copy');
    expect(services.clipboard.text).toBe('Only in memory');
  });

  test('Share takes the text that could not be autosaved', async () => {
    const services = await renderEditor();
    simulateFullDisk(services);
    await typeBody('Only in memory');
    await pressButton('Share');
    expect(services.shareSheet.sharedTexts).toEqual(['Only in memory']);
  });

  test('Share sends a long text without a file', async () => {
    const services = await renderEditor({ body: LONG_BODY });
    simulateFullDisk(services);
    await pressButton('Share');
    expect(services.shareSheet.sharedTexts).toEqual([LONG_BODY]);
  });

  test('Share suggests Copy if the system rejects a long text', async () => {
    const services = await renderEditor({ body: LONG_BODY });
    simulateFullDisk(services);
    jest.spyOn(services.shareSheet, 'shareText').mockRejectedValue(new Error());
    await pressButton('Share');
    expect(screen.getByText(/or use Copy/)).toBeOnTheScreen();
  });
});
