import { act, fireEvent, screen } from '@testing-library/react-native';
import { readDrafts } from '../../test/drafts';
import {
  renderEditor,
  saveNote,
  typeBody,
  typeTitle,
} from '../../test/editorSteps';
import { createFolder, readNotes, seedLibrary } from '../../test/library';
import { subscribeOnPaywall } from '../../test/paywallSteps';
import { advanceTime, pressButton } from '../../test/renderApp';
import { createTestServices } from '../../test/testServices';

test('the note has the latest keystrokes', async () => {
  const services = await renderEditor();
  await typeTitle('Biology L3');
  await typeBody('Osmosis');
  await saveNote();
  expect(await readNotes(services)).toMatchObject([
    { title: 'Biology L3', body: 'Osmosis' },
  ]);
});

test('a save removes the draft', async () => {
  const services = await renderEditor();
  await saveNote();
  expect(readDrafts(services)).toEqual([]);
});

test('a saved new note is shown in the Library', async () => {
  await renderEditor({ title: 'Biology L3' });
  await saveNote();
  expect(
    await screen.findByRole('button', { name: /^Biology L3/ }),
  ).toBeOnTheScreen();
});

test('a free user reaches the folder picker through the Paywall', async () => {
  await renderEditor({}, { entitlement: 'none' });
  await pressButton('Save');
  await subscribeOnPaywall();
  expect(
    screen.getByRole('heading', { name: 'Save to folder' }),
  ).toBeOnTheScreen();
});

test('the folder picker opens on the last-used folder', async () => {
  const services = createTestServices();
  await seedLibrary(services, {
    folders: [createFolder({ id: 'biology', name: 'Biology' })],
  });
  await renderEditor(
    {},
    { entitlement: 'active', settings: { lastFolderId: 'biology' } },
    services,
  );
  await pressButton('Save');
  expect(
    screen.getByRole('button', { name: 'Save to Biology' }),
  ).toBeOnTheScreen();
});

test('two quick taps save one note', async () => {
  const services = await renderEditor();
  await pressButton('Save');
  const button = screen.getByRole('button', { name: 'Save to Unfiled' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
  expect(await readNotes(services)).toHaveLength(1);
});

describe('body limit', () => {
  test('counts an emoji as one character', async () => {
    const services = await renderEditor({ body: '😀 '.repeat(100_000) });
    await saveNote();
    expect(await readNotes(services)).toHaveLength(1);
  });

  test('names the number of characters to remove', async () => {
    await renderEditor({ body: 'x'.repeat(201_234) });
    await pressButton('Save');
    expect(screen.getByText(/Remove 1,234 characters/)).toBeOnTheScreen();
  });

  test('keeps an over-long draft whole', async () => {
    const services = await renderEditor();
    await typeBody('x'.repeat(200_001));
    await pressButton('Save');
    expect(readDrafts(services)[0]?.body).toHaveLength(200_001);
  });
});

describe('a save on a full disk', () => {
  async function saveOnFullDisk() {
    const services = await renderEditor({ body: 'Osmosis' });
    services.sqlite.isFull = true;
    await saveNote();
    return services;
  }

  test('names the cause', async () => {
    await saveOnFullDisk();
    expect(
      screen.getByRole('heading', { name: 'Your phone is out of space' }),
    ).toBeOnTheScreen();
  });

  test('keeps the draft', async () => {
    expect(readDrafts(await saveOnFullDisk())).toMatchObject([
      { body: 'Osmosis' },
    ]);
  });

  test('offers Copy', async () => {
    const services = await saveOnFullDisk();
    await pressButton('Copy');
    expect(services.clipboard.text).toBe('Osmosis');
  });

  test('offers Share', async () => {
    const services = await saveOnFullDisk();
    await pressButton('Share');
    expect(services.shareSheet.sharedTexts).toEqual([
      expect.stringContaining('Osmosis'),
    ]);
  });

  test('succeeds once there is space', async () => {
    const services = await saveOnFullDisk();
    await pressButton('Keep editing');
    services.sqlite.isFull = false;
    await saveNote();
    expect(await readNotes(services)).toMatchObject([{ body: 'Osmosis' }]);
  });
});
