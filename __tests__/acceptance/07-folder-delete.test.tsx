import { screen } from '@testing-library/react-native';
import { createFolder, createNote } from '../../test/library';
import {
  listNoteTitles,
  renderLibrary,
  selectOption,
} from '../../test/librarySteps';
import { pressButton } from '../../test/renderApp';

test('acceptance check 7: Folder delete', async () => {
  const folder = createFolder({ name: 'Bio' });
  await renderLibrary({
    folders: [folder],
    notes: [createNote({ title: 'Biology L3', folderId: folder.id })],
  });

  await pressButton('Manage folders');
  await pressButton('Delete Bio');
  await pressButton('Move to Unfiled');
  await pressButton('Back');
  await selectOption('Unfiled');

  expect(screen.queryByRole('radio', { name: 'Bio' })).toBeNull();
  expect(listNoteTitles()).toEqual(['Biology L3']);
});
