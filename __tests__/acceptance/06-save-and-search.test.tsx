import { fireEvent, screen } from '@testing-library/react-native';
import { createNote } from '../../test/library';
import {
  enterSearchText,
  listNoteTitles,
  renderLibrary,
  selectOption,
  submitFolderName,
} from '../../test/librarySteps';
import { recordText } from '../../test/recordingSteps';
import { pressButton, pressTab } from '../../test/renderApp';

test('acceptance check 6: Save and search', async () => {
  const services = await renderLibrary({
    notes: [createNote({ title: 'Unfiled biology reading' })],
  });
  await pressTab('Home');
  await pressButton('Record');
  await recordText(services, 'Cells turn glucose into energy');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Biology L3');
  await pressButton('Save');
  await pressButton('New folder');
  await submitFolderName('Bio');
  await pressButton('Save to Bio');

  await enterSearchText('biology');
  await selectOption('Bio');

  expect(listNoteTitles()).toEqual(['Biology L3']);
  expect(screen.getByTestId('match')).toHaveTextContent('Biology');
});
