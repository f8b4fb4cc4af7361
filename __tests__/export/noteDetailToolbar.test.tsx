import { screen } from '@testing-library/react-native';
import { getBodyInput } from '../../test/editorSteps';
import { createNote, readNotes, seedLibrary } from '../../test/library';
import { subscribeOnPaywall } from '../../test/paywallSteps';
import { openDeepLink, pressButton, renderApp } from '../../test/renderApp';
import {
  exportTxt,
  readSharedFiles,
  startTranslation,
} from '../../test/sharingSteps';
import { createTestServices } from '../../test/testServices';

async function renderNoteDetail(entitlement: 'active' | 'expired') {
  const services = createTestServices();
  const note = createNote({ title: 'Biology', body: 'Cells' });
  await seedLibrary(services, { notes: [note] });
  await renderApp({ services, entitlement });
  await openDeepLink(`sayleaf://note/${note.id}`);
  return services;
}

test('Replace opens the editor on the translation and keeps the saved note', async () => {
  const services = await renderNoteDetail('active');
  await startTranslation();
  await pressButton('Replace');
  expect(getBodyInput()).toHaveDisplayValue('[es] Cells');
  expect(await readNotes(services)).toMatchObject([{ body: 'Cells' }]);
});

describe('a lapsed user', () => {
  test('can copy', async () => {
    const services = await renderNoteDetail('expired');
    await pressButton('Copy');
    expect(services.clipboard.text).toBe('Cells');
  });

  test('can share', async () => {
    const services = await renderNoteDetail('expired');
    await pressButton('Share');
    expect(services.shareSheet.sharedTexts).toEqual(['Biology\n\nCells']);
  });

  test('can export', async () => {
    const services = await renderNoteDetail('expired');
    await exportTxt();
    expect(readSharedFiles(services)).toMatchObject([
      { content: 'Biology\n\nCells' },
    ]);
  });

  test('keeps the preview after closing the Paywall', async () => {
    await renderNoteDetail('expired');
    await startTranslation();
    await pressButton('Replace');
    await pressButton('Close');
    expect(screen.getByText('[es] Cells')).toBeOnTheScreen();
  });

  test('gets the translation applied after subscribing', async () => {
    await renderNoteDetail('expired');
    await startTranslation();
    await pressButton('Replace');
    await subscribeOnPaywall();
    expect(getBodyInput()).toHaveDisplayValue('[es] Cells');
  });
});
