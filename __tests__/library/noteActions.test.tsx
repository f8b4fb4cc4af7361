import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFolder, createNote, readNotes } from '../../test/library';
import {
  getNoteRow,
  listNoteTitles,
  openNote,
  renderLibrary,
  runRowAction,
  selectOption,
  submitFolderName,
} from '../../test/librarySteps';
import { advanceTime, pressButton } from '../../test/renderApp';

const biology = createFolder({ name: 'Biology' });
const enzymes = createNote({ title: 'Enzymes' });
const content = { folders: [biology], notes: [enzymes] };

test('Delete removes the note from the list', async () => {
  await renderLibrary({ notes: [enzymes, createNote({ title: 'Cells' })] });
  await runRowAction('Enzymes', 'delete');
  expect(listNoteTitles()).toEqual(['Cells']);
});

test('Undo restores the deleted note unchanged', async () => {
  const services = await renderLibrary(content);
  await runRowAction('Enzymes', 'delete');
  await pressButton('Undo');
  expect(listNoteTitles()).toEqual(['Enzymes']);
  expect(await readNotes(services)).toEqual([enzymes]);
});

test('a double tap on Delete in Note Detail returns to Library with Undo', async () => {
  await renderLibrary(content);
  await openNote('Enzymes');
  const button = screen.getByRole('button', { name: 'Delete' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('Move puts the note in the chosen folder', async () => {
  await renderLibrary(content);
  await runRowAction('Enzymes', 'move');
  await selectOption('Biology');
  await pressButton('Move to Biology');
  expect(getNoteRow('Enzymes')).toHaveTextContent(/Biology$/);
});

test('Move in Note Detail takes the note out of its folder', async () => {
  const services = await renderLibrary({
    folders: [biology],
    notes: [{ ...enzymes, folderId: biology.id }],
  });
  await openNote('Enzymes');
  await pressButton('Move');
  await selectOption('Unfiled');
  await pressButton('Move to Unfiled');
  expect(await readNotes(services)).toMatchObject([{ folderId: null }]);
});

test('a folder created in the picker is selected', async () => {
  await renderLibrary(content);
  await runRowAction('Enzymes', 'move');
  await pressButton('New folder');
  await submitFolderName('Chemistry');
  expect(screen.getByRole('radio', { name: 'Chemistry' })).toBeChecked();
});

describe('on a full disk', () => {
  test('a failed delete names the remedy and keeps the note', async () => {
    const services = await renderLibrary(content);
    services.sqlite.isFull = true;
    await runRowAction('Enzymes', 'delete');
    expect(
      screen.getByText(
        'The note could not be deleted. Free up space on your phone and try again.',
      ),
    ).toBeOnTheScreen();
    expect(listNoteTitles()).toEqual(['Enzymes']);
  });

  test('a failed delete expands the collapsed row', async () => {
    const services = await renderLibrary(content);
    services.sqlite.isFull = true;
    await runRowAction('Enzymes', 'delete');
    await openNote('Enzymes');
    expect(screen.getByRole('heading', { name: 'Enzymes' })).toBeOnTheScreen();
  });

  test('a failed move is reported', async () => {
    const services = await renderLibrary(content);
    services.sqlite.isFull = true;
    await runRowAction('Enzymes', 'move');
    await selectOption('Biology');
    await pressButton('Move to Biology');
    expect(screen.getByText(/^The note could not be moved/)).toBeOnTheScreen();
  });

  test('a failed Undo says where the note is', async () => {
    const services = await renderLibrary(content);
    await runRowAction('Enzymes', 'delete');
    services.sqlite.isFull = true;
    await pressButton('Undo');
    expect(screen.getByText(/still in Recently deleted/)).toBeOnTheScreen();
  });
});
