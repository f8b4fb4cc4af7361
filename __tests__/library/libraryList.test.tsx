import { fireEvent, screen } from '@testing-library/react-native';
import { createFolder, createNote } from '../../test/library';
import {
  getNoteRow,
  listNoteTitles,
  renderLibrary,
  selectOption,
} from '../../test/librarySteps';
import {
  advanceTime,
  pressButton,
  pressTab,
  relaunchApp,
  setForeground,
} from '../../test/renderApp';

const DAY_MS = 86_400_000;
const biology = createFolder({ name: 'Biology' });
const content = {
  folders: [biology],
  notes: [
    createNote({ title: 'Lecture 10', createdAt: '2026-03-01T18:00:00.000Z' }),
    createNote({ title: 'Lecture 2', createdAt: '2026-03-03T18:00:00.000Z' }),
    createNote({
      title: 'Enzymes',
      body: 'An enzyme is a catalyst.',
      folderId: biology.id,
      durationSec: 2892,
      createdAt: '2026-03-02T18:00:00.000Z',
    }),
  ],
};

test('a row shows the title, snippet, date, language, length and folder', async () => {
  jest.setSystemTime(new Date('2026-03-20T18:00:00Z'));
  await renderLibrary(content);
  expect(getNoteRow('Enzymes')).toHaveTextContent(
    'EnzymesAn enzyme is a catalyst.Mar 2 · English · 48 min · Biology',
  );
});

test.each([
  ['Biology', ['Enzymes']],
  ['Unfiled', ['Lecture 10', 'Lecture 2']],
])('the %s chip lists only its notes', async (chip, expectedTitles) => {
  await renderLibrary(content);
  await selectOption(chip);
  expect(listNoteTitles().sort()).toEqual(expectedTitles);
});

test('notes are listed newest first by default', async () => {
  await renderLibrary(content);
  expect(listNoteTitles()).toEqual(['Lecture 2', 'Enzymes', 'Lecture 10']);
});

test.each([
  ['Oldest', ['Lecture 10', 'Enzymes', 'Lecture 2']],
  ['Title A–Z', ['Enzymes', 'Lecture 2', 'Lecture 10']],
])('the sort order %s survives a relaunch', async (order, expectedTitles) => {
  const services = await renderLibrary(content);
  await pressButton('Sort notes');
  await selectOption(order);
  await relaunchApp(services);
  await pressTab('Library');
  expect(listNoteTitles()).toEqual(expectedTitles);
});

test('"Today" becomes "Yesterday" when the app returns on the next day', async () => {
  const services = await renderLibrary({ notes: [createNote()] });
  await setForeground(services, false);
  jest.setSystemTime(new Date().setHours(12) + DAY_MS);
  await setForeground(services, true);
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

describe('a library of 70 notes', () => {
  const notes = Array.from({ length: 70 }, (_, index) =>
    createNote({
      title: `Note ${index + 1}`,
      createdAt: new Date(Date.UTC(2026, 0, -index)).toISOString(),
    }),
  );

  test('renders only the rows near the viewport', async () => {
    await renderLibrary({ notes });
    expect(listNoteTitles().length).toBeLessThan(20);
  });

  test('loads further pages while scrolling', async () => {
    await renderLibrary({ notes });
    // FlashList's Jest setup gives each row a height of 100.
    for (const y of [2100, 5100, 6100]) {
      fireEvent.scroll(screen.getByTestId('note-list'), {
        nativeEvent: { contentOffset: { x: 0, y } },
      });
      await advanceTime(500);
    }
    expect(listNoteTitles()).toContain('Note 70');
  });
});
