import { screen } from '@testing-library/react-native';
import { getBodyInput, saveNote, typeBody } from '../../test/editorSteps';
import {
  createFolder,
  createNote,
  readNotes,
  seedLibrary,
} from '../../test/library';
import { startSpeaking } from '../../test/recordingSteps';
import {
  advanceTime,
  openDeepLink,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../test/renderApp';
import { createTestServices } from '../../test/testServices';

const note = createNote({
  id: 'lecture',
  body: 'Saved text.',
  folderId: 'biology',
  createdAt: '2026-09-01T10:00:00.000Z',
});

async function openNoteInEditor() {
  const services = createTestServices();
  await seedLibrary(services, {
    folders: [createFolder({ id: 'biology' })],
    notes: [note],
  });
  await renderApp({
    services,
    entitlement: 'active',
    settings: { translationTarget: 'es' },
  });
  await openDeepLink('sayleaf://note/lecture');
  await pressButton('Edit');
  return services;
}

async function keepUnsavedText(text: string) {
  await typeBody(text);
  await pressButton('Back');
  await pressButton('Keep as draft');
}

test('a save changes only the edited fields and the update time', async () => {
  const services = await openNoteInEditor();
  await typeBody('Edited text.');
  await saveNote();
  expect(await readNotes(services)).toEqual([
    {
      ...note,
      body: 'Edited text.',
      updatedAt: expect.not.stringContaining(note.updatedAt) as string,
    },
  ]);
});

test('Note Detail shows the saved edit', async () => {
  await openNoteInEditor();
  await typeBody('Edited text.');
  await saveNote();
  expect(await screen.findByText('Edited text.')).toBeOnTheScreen();
});

test('an unchanged note closes without a question', async () => {
  await openNoteInEditor();
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('leaving directly after the first keystroke asks', async () => {
  await openNoteInEditor();
  await typeBody('Saved text!');
  await pressButton('Back');
  expect(
    screen.getByRole('heading', { name: 'Leave without saving?' }),
  ).toBeOnTheScreen();
});

test("Edit reopens the note's existing draft", async () => {
  await openNoteInEditor();
  await keepUnsavedText('Unsaved text.');
  await pressButton('Edit');
  expect(getBodyInput()).toHaveDisplayValue('Unsaved text.');
});

test('a translation of the saved text does not replace unsaved text', async () => {
  await openNoteInEditor();
  await keepUnsavedText('Unsaved text.');
  await pressButton('Translate');
  await pressButton('Translate');
  await pressButton('Replace');
  expect(getBodyInput()).toHaveDisplayValue(/^Unsaved text\..*Saved text\.$/s);
});

test('a recording killed during Add is recovered below the text of the note', async () => {
  const services = await openNoteInEditor();
  await pressButton('Add');
  await pressButton(/^Record more/);
  await startSpeaking(services, 'Added words');
  await advanceTime(1000);
  await relaunchApp(services);
  await pressButton(/^Unsaved changes/);
  expect(getBodyInput()).toHaveDisplayValue('Saved text.\n\nAdded words');
});
