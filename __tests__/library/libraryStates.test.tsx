import { screen } from '@testing-library/react-native';
import { createFolder, createNote } from '../../test/library';
import {
  interceptQueries,
  listNoteTitles,
  openNote,
  renderLibrary,
  selectOption,
} from '../../test/librarySteps';
import { subscribeOnPaywall } from '../../test/paywallSteps';
import { pressButton } from '../../test/renderApp';
import { createTestServices } from '../../test/testServices';

const EMPTY_MESSAGE = 'No notes yet — record or scan to start.';

test('a subscriber without notes sees the empty state', async () => {
  await renderLibrary();
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test.each(['Record', 'Scan'])('the empty state opens %s', async name => {
  await renderLibrary();
  await pressButton(name);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('a free user without notes sees the locked state', async () => {
  await renderLibrary({}, { entitlement: 'none' });
  expect(screen.getByText('Keep every note')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Manage folders')).toBeNull();
});

test('a purchase from the locked state unlocks the library', async () => {
  await renderLibrary({}, { entitlement: 'none' });
  await pressButton('See plans');
  await subscribeOnPaywall();
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('an empty folder offers to show all notes', async () => {
  await renderLibrary({
    folders: [createFolder({ name: 'History' })],
    notes: [createNote({ title: 'Enzymes' })],
  });
  await selectOption('History');
  expect(screen.getByText('This folder is empty')).toBeOnTheScreen();
  await pressButton('Show all notes');
  expect(listNoteTitles()).toEqual(['Enzymes']);
});

describe('a failed read', () => {
  async function renderLibraryAndFailNextRead() {
    const services = createTestServices();
    const beforeQuery = interceptQueries(services);
    const notes = [createNote({ title: 'Enzymes' })];
    await renderLibrary({ notes }, { entitlement: 'active' }, services);
    beforeQuery.mockRejectedValueOnce(new Error('disk I/O error'));
  }

  test('of the list can be retried', async () => {
    await renderLibraryAndFailNextRead();
    await selectOption('Unfiled');
    expect(screen.getByText('Your notes could not be read')).toBeOnTheScreen();
    await pressButton('Try again');
    expect(listNoteTitles()).toEqual(['Enzymes']);
  });

  test('of a note can be retried', async () => {
    await renderLibraryAndFailNextRead();
    await openNote('Enzymes');
    await pressButton('Try again');
    expect(screen.getByRole('heading', { name: 'Enzymes' })).toBeOnTheScreen();
  });
});
