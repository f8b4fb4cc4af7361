import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createNote } from '../../test/library';
import {
  enterSearchText,
  openNote,
  renderLibrary,
  renderNote,
} from '../../test/librarySteps';
import { pressButton } from '../../test/renderApp';

const note = createNote({
  title: 'Krebs lecture',
  body: 'The KREBS cycle is one cycle.\n\nEach Cycle turns the acid.',
});

async function findInNote(searchText: string) {
  await renderNote(note);
  await pressButton('Find in note');
  await enterSearchText(searchText);
}

async function openNoteFromSearch(searchText: string) {
  await renderLibrary({ notes: [note] });
  await enterSearchText(searchText);
  await openNote(note.title);
}

function expectActiveMatch(text: string, position: string) {
  expect(screen.getByTestId('active-match')).toHaveTextContent(text);
  expect(screen.getByText(position)).toBeOnTheScreen();
}

test('a note opened from a search starts at the first match in its body', async () => {
  await openNoteFromSearch('krebs');
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('krebs');
  expectActiveMatch('KREBS', '2 of 2');
});

test('a match that is only in the title is counted', async () => {
  await openNoteFromSearch('lecture');
  expectActiveMatch('lecture', '1 of 1');
});

test('next moves to the following match', async () => {
  await findInNote('cycle');
  await pressButton('Next match');
  expectActiveMatch('cycle', '2 of 3');
});

test('previous wraps from the first match to the last', async () => {
  await findInNote('cycle');
  await pressButton('Previous match');
  expectActiveMatch('Cycle', '3 of 3');
});

test('a changed search starts at its first match', async () => {
  await findInNote('cycle');
  await pressButton('Next match');
  await enterSearchText('the');
  expectActiveMatch('The', '1 of 2');
});

test('words that occur as a phrase are one match', async () => {
  await findInNote('the krebs cycle');
  expectActiveMatch('The KREBS cycle', '1 of 1');
});

test('words that do not occur as a phrase match separately', async () => {
  await findInNote('acid each');
  expectActiveMatch('Each', '1 of 2');
});

test('a phrase that spans two paragraphs is highlighted in both', async () => {
  await findInNote('cycle. each');
  const [firstPart, secondPart] = screen.getAllByTestId('active-match');
  expect(firstPart).toHaveTextContent('cycle.');
  expect(secondPart).toHaveTextContent('Each');
});

test('an absent word shows "No matches"', async () => {
  await findInNote('absent');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('closing the bar removes the highlights', async () => {
  await findInNote('cycle');
  await pressButton('Close find');
  expect(screen.queryAllByTestId(/match/)).toEqual([]);
});

// An iOS input ignores a change of style in text that has a fallback font.
test('a step remounts the input of the paragraph with the match', async () => {
  await renderNote({ body: '光合作用需要光' });
  await pressButton('Find in note');
  await enterSearchText('光');
  const paragraph = screen.getByText('光合作用需要光');
  await pressButton('Next match');
  expect(paragraph).not.toBeOnTheScreen();
});

describe('while the keyboard is open', () => {
  beforeEach(() => jest.mocked(useKeyboardState).mockReturnValue(true));
  afterEach(() => jest.mocked(useKeyboardState).mockReturnValue(false));

  test('the focused find bar replaces the toolbar', async () => {
    await findInNote('cycle');
    fireEvent(screen.getByRole('searchbox'), 'focus');
    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
  });

  test('the toolbar returns when the find bar closes', async () => {
    await findInNote('cycle');
    fireEvent(screen.getByRole('searchbox'), 'focus');
    await pressButton('Close find');
    expect(screen.getByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });
});
