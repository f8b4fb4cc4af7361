import { screen } from '@testing-library/react-native';
import { createFolder, createNote } from '../../test/library';
import {
  openNote,
  renderLibrary,
  renderNote,
  waitForRowRemoval,
} from '../../test/librarySteps';
import { openDeepLink, pressButton } from '../../test/renderApp';

test('a note shows its title, date, badges and text', async () => {
  const folder = createFolder({ name: 'Biology' });
  const note = createNote({
    title: 'Enzymes',
    body: 'First paragraph.\n\nSecond paragraph.',
    folderId: folder.id,
    durationSec: 2892,
    pageCount: 2,
    createdAt: '2025-03-03T18:15:00.000Z',
  });
  await renderLibrary({ folders: [folder], notes: [note] });
  await openNote('Enzymes');
  for (const text of [
    'Enzymes',
    'Monday, March 3, 2025 · 10:15 AM',
    '48:12',
    '2 pages',
    'English (US)',
    'Biology',
    'First paragraph.',
    'Second paragraph.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a note of 200,000 characters renders only its first chunks', async () => {
  await renderNote({ body: 'word '.repeat(40_000) });
  expect(screen.getByTestId('note-body')).not.toHaveTextContent(/.{20000}/);
  expect(screen.getAllByText(/^word/).length).toBeGreaterThan(1);
});

test('a right-to-left paragraph is aligned to the right', async () => {
  await renderNote({ body: 'Water cycle\n\nدورة الماء' });
  expect(screen.getByText('دورة الماء')).toHaveStyle({ textAlign: 'right' });
  expect(screen.getByText('Water cycle')).not.toHaveStyle({
    textAlign: 'right',
  });
});

test('Copy takes the whole body, including chunks that are not rendered', async () => {
  const body = `${'A sentence. '.repeat(4000)}The end.`;
  const services = await renderNote({ body });
  await pressButton('Copy');
  expect(services.clipboard.text).toBe(body);
});

test('Edit opens the note in the editor', async () => {
  await renderNote({ body: 'A catalyst.' });
  await pressButton('Edit');
  expect(screen.getByLabelText('Note text')).toHaveDisplayValue('A catalyst.');
});

test('applying a translation opens the editor on the changed text', async () => {
  await renderNote({ body: 'A catalyst.' });
  await pressButton('Translate');
  await pressButton('Translate');
  await pressButton('Replace');
  expect(screen.getByLabelText('Note text')).toHaveDisplayValue(
    '[es] A catalyst.',
  );
});

test('a link to a missing note offers Library', async () => {
  await renderLibrary();
  await openDeepLink('sayleaf://note/unknown');
  expect(screen.getByText('Note not found')).toBeOnTheScreen();
  await pressButton('Open Library');
  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});

test('a link to a deleted note shows it after it is restored', async () => {
  const note = createNote({ title: 'Enzymes' });
  await renderLibrary({ deletedNotes: [note] });
  await openDeepLink(`sayleaf://note/${note.id}`);
  await pressButton('Recently deleted');
  await pressButton('Restore Enzymes');
  await waitForRowRemoval();
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Enzymes' })).toBeOnTheScreen();
});
