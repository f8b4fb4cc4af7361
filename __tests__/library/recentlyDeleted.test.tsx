import { screen } from '@testing-library/react-native';
import { createNote, readNotes, seedLibrary } from '../../test/library';
import { renderLibrary, waitForRowRemoval } from '../../test/librarySteps';
import { pressButton, renderApp, setForeground } from '../../test/renderApp';
import { createTestServices, type TestServices } from '../../test/testServices';

const DAY_MS = 86_400_000;
const enzymes = createNote({ title: 'Enzymes' });
const deletedNotes = [enzymes, createNote({ title: 'Cells' })];

async function renderRecentlyDeleted() {
  const services = await renderLibrary({ deletedNotes });
  await pressButton('Manage folders');
  await pressButton(/^Recently deleted/);
  return services;
}

async function countDeletedNotes(services: TestServices) {
  const library = await seedLibrary(services);
  return (await library.countNotes()).deletedCount;
}

test('each note shows how long it is kept', async () => {
  await renderRecentlyDeleted();
  expect(screen.getAllByText(/^30 days left/)).toHaveLength(2);
});

test('Restore returns the note to the library', async () => {
  const services = await renderRecentlyDeleted();
  await pressButton('Restore Enzymes');
  await waitForRowRemoval();
  expect(screen.queryByText('Enzymes')).toBeNull();
  expect(await readNotes(services)).toEqual([enzymes]);
});

test('a confirmed permanent deletion removes only that note', async () => {
  const services = await renderRecentlyDeleted();
  await pressButton('Delete forever: Enzymes');
  await pressButton('Delete forever');
  await waitForRowRemoval();
  expect(screen.queryByText('Enzymes')).toBeNull();
  expect(await countDeletedNotes(services)).toBe(1);
});

test('a cancelled permanent deletion removes nothing', async () => {
  const services = await renderRecentlyDeleted();
  await pressButton('Delete forever: Enzymes');
  await pressButton('Cancel');
  expect(await countDeletedNotes(services)).toBe(2);
});

test('"Delete all" empties the list', async () => {
  await renderRecentlyDeleted();
  await pressButton('Delete all');
  await pressButton('Delete forever');
  expect(screen.getByText('No deleted notes')).toBeOnTheScreen();
});

test.each([
  ['Delete all', /^Nothing was deleted/],
  ['Delete forever: Enzymes', /^The note could not be deleted/],
])('a failure of "%s" is reported', async (buttonName, message) => {
  const services = await renderRecentlyDeleted();
  services.sqlite.isFull = true;
  await pressButton(buttonName);
  await pressButton('Delete forever');
  await waitForRowRemoval();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each([
  [29, 2],
  [30, 0],
])('a launch after %i days leaves %i notes', async (days, expectedCount) => {
  const services = createTestServices();
  await seedLibrary(services, { deletedNotes });
  jest.setSystemTime(Date.now() + days * DAY_MS);
  await renderApp({ services });
  expect(await countDeletedNotes(services)).toBe(expectedCount);
});

test('returning to the foreground purges expired notes', async () => {
  const services = await renderRecentlyDeleted();
  await setForeground(services, false);
  jest.setSystemTime(Date.now() + 30 * DAY_MS);
  await setForeground(services, true);
  expect(screen.getByText('No deleted notes')).toBeOnTheScreen();
});
