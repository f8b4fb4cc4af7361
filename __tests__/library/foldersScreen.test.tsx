import { fireEvent, screen } from '@testing-library/react-native';
import { createFolder, createNote } from '../../test/library';
import {
  renderLibrary,
  selectOption,
  submitFolderName,
} from '../../test/librarySteps';
import { pressButton } from '../../test/renderApp';

const biology = createFolder({ name: 'Biology' });
const content = {
  folders: [biology, createFolder({ name: 'History' })],
  notes: ['Cells', 'Enzymes'].map(title =>
    createNote({ title, folderId: biology.id }),
  ),
};

async function renderFolders() {
  const services = await renderLibrary(content);
  await pressButton('Manage folders');
  return services;
}

test('a new folder gets a chip in Library', async () => {
  await renderFolders();
  await pressButton('New folder');
  await submitFolderName('  Chemistry ');
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: 'Chemistry' })).toBeOnTheScreen();
});

test.each([
  ['  ', 'Enter a name.'],
  ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ['unfiled', '“All” and “Unfiled” are built in. Choose another name.'],
  ['BIOLOGY', 'You already have a folder with this name.'],
])('the name "%s" is rejected beside the field', async (name, message) => {
  await renderFolders();
  await pressButton('New folder');
  await submitFolderName(name);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('typing clears the name error', async () => {
  await renderFolders();
  await pressButton('New folder');
  await submitFolderName('');
  fireEvent.changeText(screen.getByLabelText('Folder name'), 'C');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed save keeps the typed name', async () => {
  const services = await renderFolders();
  services.sqlite.isFull = true;
  await pressButton('New folder');
  await submitFolderName('Chemistry');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('Chemistry');
});

test('a rename may change only the case', async () => {
  await renderFolders();
  await pressButton('Rename Biology');
  await submitFolderName('BIOLOGY', 'Rename');
  expect(screen.getByText('BIOLOGY')).toBeOnTheScreen();
});

test('deleting a folder with its notes puts them in Recently deleted', async () => {
  await renderFolders();
  await pressButton('Delete Biology');
  await pressButton('Delete 2 notes');
  expect(screen.queryByText('Biology')).toBeNull();
  expect(screen.getByLabelText('Recently deleted, 2 notes')).toBeOnTheScreen();
});

test('deleting an empty folder asks nothing about notes', async () => {
  await renderFolders();
  await pressButton('Delete History');
  expect(screen.getByText('This folder has no notes.')).toBeOnTheScreen();
  await pressButton('Delete folder');
  expect(screen.queryByText('History')).toBeNull();
});

test('Cancel keeps the folder', async () => {
  await renderFolders();
  await pressButton('Delete Biology');
  await pressButton('Cancel');
  expect(screen.getByText('Biology')).toBeOnTheScreen();
});

test('a failed deletion is reported', async () => {
  const services = await renderFolders();
  services.sqlite.isFull = true;
  await pressButton('Delete Biology');
  await pressButton('Move to Unfiled');
  expect(screen.getByText(/folder could not be deleted/)).toBeOnTheScreen();
});

test('Library selects All after its selected folder is deleted', async () => {
  await renderLibrary(content);
  await selectOption('Biology');
  await pressButton('Manage folders');
  await pressButton('Delete Biology');
  await pressButton('Move to Unfiled');
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});
