import { screen } from '@testing-library/react-native';
import { createFolder, createNote } from '../../test/library';
import {
  enterSearchText,
  listNoteTitles,
  renderLibrary,
  renderNote,
  runRowAction,
  waitForRowRemoval,
} from '../../test/librarySteps';
import { queryPaywall, subscribeOnPaywall } from '../../test/paywallSteps';
import { pressButton } from '../../test/renderApp';

const LAPSED = { entitlement: 'expired' } as const;
const enzymes = createNote({ title: 'Enzymes', body: 'A catalyst.' });
const content = {
  folders: [createFolder({ name: 'Biology' })],
  notes: [enzymes, createNote({ title: 'Cells' })],
};

test('Library says that the subscription has ended', async () => {
  await renderLibrary(content, LAPSED);
  expect(screen.getByText(/^Your subscription has ended/)).toBeOnTheScreen();
});

test('search stays available', async () => {
  await renderLibrary(content, LAPSED);
  await enterSearchText('catalyst');
  expect(listNoteTitles()).toEqual(['Enzymes']);
});

test('deleting the last note leaves it restorable', async () => {
  await renderLibrary({ notes: [enzymes] }, LAPSED);
  await runRowAction('Enzymes', 'delete');
  await pressButton('Recently deleted');
  await pressButton('Restore Enzymes');
  await waitForRowRemoval();
  await pressButton('Back');
  expect(listNoteTitles()).toEqual(['Enzymes']);
});

test('export stays available', async () => {
  const services = await renderNote(enzymes, LAPSED);
  await pressButton('Export');
  await pressButton(/^Plain text/);
  expect(services.shareSheet.sharedFiles).toHaveLength(1);
});

test('a translation can be previewed but not applied', async () => {
  await renderNote(enzymes, LAPSED);
  await pressButton('Translate');
  await pressButton('Translate');
  expect(screen.getByText('[es] A catalyst.')).toBeOnTheScreen();
  await pressButton('Replace');
  expect(queryPaywall()).toBeOnTheScreen();
});

test.each([
  ['Move', /^Enzymes, /],
  ['New folder', 'Manage folders'],
  ['Rename Biology', 'Manage folders'],
])('"%s" opens the Paywall', async (buttonName, screenButtonName) => {
  await renderLibrary(content, LAPSED);
  await pressButton(screenButtonName);
  await pressButton(buttonName);
  expect(queryPaywall()).toBeOnTheScreen();
});

test('Move in the list resumes after a renewal', async () => {
  await renderLibrary(content, LAPSED);
  await runRowAction('Enzymes', 'move');
  await subscribeOnPaywall();
  expect(screen.getByText('Move to folder')).toBeOnTheScreen();
});
