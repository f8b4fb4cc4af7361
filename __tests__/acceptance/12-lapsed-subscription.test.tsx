import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createNote } from '../../test/library';
import { openNote, renderLibrary } from '../../test/librarySteps';
import { queryPaywall } from '../../test/paywallSteps';
import { pressButton } from '../../test/renderApp';

test('acceptance check 12: Lapsed subscription', async () => {
  const note = createNote({ title: 'Biology L3' });
  await renderLibrary({ notes: [note] }, { entitlement: 'expired' });

  await openNote('Biology L3');
  const inputs = screen.getByTestId('note-body').findAllByType(TextInput);
  expect(screen.getByText(note.body)).toBeOnTheScreen();
  expect(inputs.filter(input => !input.props.readOnly)).toEqual([]);

  await pressButton('Edit');
  expect(queryPaywall()).toBeOnTheScreen();
});
