import { fireEvent, screen, within } from '@testing-library/react-native';
import { createFolder, createNote } from '../../test/library';
import {
  enterSearchText,
  getNoteRow,
  interceptQueries,
  listNoteTitles,
  renderLibrary,
  SEARCH_DEBOUNCE_MS,
  selectOption,
} from '../../test/librarySteps';
import { advanceTime, pressButton } from '../../test/renderApp';
import { createTestServices } from '../../test/testServices';

const history = createFolder({ name: 'History' });
const content = {
  folders: [history],
  notes: [
    createNote({
      title: 'Cells',
      body: `${'Some words come first. '.repeat(50)}Then the mitochondria.`,
    }),
    createNote({ title: 'Résumé', body: "It's 100% C++ AND snake_case 🧬" }),
    createNote({ title: 'İstanbul', body: 'が', folderId: history.id }),
    createNote({ title: '光合作用', body: '植物利用阳光。' }),
  ],
};

async function renderInterceptedLibrary() {
  const services = createTestServices();
  const beforeQuery = interceptQueries(services);
  await renderLibrary(content, { entitlement: 'active' }, services);
  return beforeQuery.mockClear();
}

test.each([
  ['OCHOND', ['Cells']],
  ['resume', ['Résumé']],
  ['istanbul', ['İstanbul']],
  ['it’s % c++ and _ 🧬', ['Résumé']],
  ['阳', ['光合作用']],
  ['か', []],
])('searching for %s lists %j', async (searchText, expectedTitles) => {
  await renderLibrary(content);
  await enterSearchText(searchText);
  expect(listNoteTitles()).toEqual(expectedTitles);
});

test('a result highlights the match in a snippet around it', async () => {
  await renderLibrary(content);
  await enterSearchText('MITOCH');
  const row = within(getNoteRow('Cells'));
  expect(row.getByText(/^….*Then the mitochondria\.$/)).toBeOnTheScreen();
  expect(row.getByTestId('match')).toHaveTextContent('mitoch');
});

test('a result highlights a match in its title', async () => {
  await renderLibrary(content);
  await enterSearchText('resu');
  expect(screen.getByTestId('match')).toHaveTextContent('Résu');
});

test('no query runs until typing pauses for 200 ms', async () => {
  const beforeQuery = await renderInterceptedLibrary();
  for (const text of ['c', 'ce', 'cel']) {
    fireEvent.changeText(screen.getByRole('searchbox'), text);
    await advanceTime(SEARCH_DEBOUNCE_MS - 1);
  }
  expect(beforeQuery).not.toHaveBeenCalled();
  await advanceTime(1);
  await advanceTime(0);
  expect(beforeQuery).toHaveBeenCalled();
});

test('a slow earlier query does not replace a later one', async () => {
  const beforeQuery = await renderInterceptedLibrary();
  await enterSearchText('cells');
  beforeQuery.mockReturnValueOnce(
    new Promise(resolve => setTimeout(resolve, 5000)),
  );
  await enterSearchText('istanbul');
  // This result is cached, so it arrives before the slow one.
  await enterSearchText('cells');
  await advanceTime(5000);
  expect(listNoteTitles()).toEqual(['Cells']);
});

test('a search applies within the selected folder', async () => {
  await renderLibrary(content);
  await selectOption('History');
  await enterSearchText('cells');
  expect(
    screen.getByText('No note in History contains “cells”.'),
  ).toBeOnTheScreen();
});

test('"Search all notes" repeats the search in every folder', async () => {
  await renderLibrary(content);
  await selectOption('History');
  await enterSearchText('cells');
  await pressButton('Search all notes');
  expect(listNoteTitles()).toEqual(['Cells']);
});

test('clearing the search lists every note', async () => {
  await renderLibrary(content);
  await enterSearchText('absent');
  await pressButton('Clear search');
  expect(listNoteTitles()).toHaveLength(content.notes.length);
});
