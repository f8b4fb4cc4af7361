import { screen } from '@testing-library/react-native';
import { createNote } from '../../test/library';
import {
  listNoteTitles,
  openNote,
  renderLibrary,
} from '../../test/librarySteps';
import { pressButton, pressTab } from '../../test/renderApp';

async function renderHome(noteCount: number) {
  const notes = Array.from({ length: noteCount }, (_, index) =>
    createNote({
      title: `Lecture ${index + 1}`,
      createdAt: new Date(Date.UTC(2026, index)).toISOString(),
    }),
  );
  await renderLibrary({ notes });
  await pressTab('Home');
}

test('Home lists the three newest notes', async () => {
  await renderHome(4);
  expect(listNoteTitles()).toEqual(['Lecture 4', 'Lecture 3', 'Lecture 2']);
});

test('Home has no Recent section without notes', async () => {
  await renderHome(0);
  expect(screen.queryByRole('heading', { name: 'Recent' })).toBeNull();
});

test('a recent note opens Note Detail', async () => {
  await renderHome(1);
  await openNote('Lecture 1');
  expect(screen.getByRole('heading', { name: 'Lecture 1' })).toBeOnTheScreen();
});

test('"See all" opens Library', async () => {
  await renderHome(1);
  await pressButton('See all');
  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});
