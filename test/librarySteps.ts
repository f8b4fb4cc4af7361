import { fireEvent, screen } from '@testing-library/react-native';
import type { Note } from '../src/library/types';
import { createNote, seedLibrary, type LibraryContent } from './library';
import {
  advanceTime,
  openDeepLink,
  pressButton,
  pressByRole,
  pressTab,
  renderApp,
} from './renderApp';
import {
  createTestServices,
  type TestServices,
  type UserState,
} from './testServices';

export const SEARCH_DEBOUNCE_MS = 200;
const ROW_REMOVAL_MS = 300;

const NOTE_ROW_LABEL = /^(.*), (?:Recording|Scan|Imported photos), /;

/** Stores `content` and opens Library, by default as a subscriber. */
export async function renderLibrary(
  content: LibraryContent = {},
  userState: UserState = { entitlement: 'active' },
  services = createTestServices(),
) {
  await seedLibrary(services, content);
  await renderApp({ services, ...userState });
  await pressTab('Library');
  return services;
}

export async function renderNote(
  overrides: Partial<Note> = {},
  userState?: UserState,
) {
  const note = createNote(overrides);
  const services = await renderLibrary({ notes: [note] }, userState);
  await openDeepLink(`sayleaf://note/${note.id}`);
  return services;
}

/** Returns the titles of the rendered rows. They are in list order until the list recycles a row. */
export function listNoteTitles() {
  return screen
    .queryAllByLabelText(NOTE_ROW_LABEL)
    .map(row => NOTE_ROW_LABEL.exec(String(row.props.accessibilityLabel))?.[1]);
}

export function getNoteRow(title: string) {
  return screen.getByLabelText(new RegExp(`^${title}, `));
}

export const openNote = (title: string) =>
  pressButton(new RegExp(`^${title}, `));

/** Selects a folder chip or an option of the open sheet. */
export const selectOption = (name: string) => pressByRole('radio', name);

export const waitForRowRemoval = () => advanceTime(ROW_REMOVAL_MS);

/** Runs a swipe action as a screen reader does. */
export async function runRowAction(
  title: string,
  actionName: 'move' | 'delete',
) {
  fireEvent(getNoteRow(title), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await waitForRowRemoval();
}

/** Replaces the text of the visible search field and waits for its results. */
export async function enterSearchText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
  await advanceTime();
}

export async function submitFolderName(
  name: string,
  buttonName: 'Create' | 'Rename' = 'Create',
) {
  fireEvent.changeText(screen.getByLabelText('Folder name'), name);
  await pressButton(buttonName);
}

/** Call before rendering. Every SQL read awaits the returned mock first. */
export function interceptQueries({ sqlite }: TestServices) {
  const beforeQuery = jest.fn<Promise<void>, []>();
  const { openConnection } = sqlite;
  sqlite.openConnection = async () => {
    const connection = await openConnection();
    return {
      ...connection,
      async queryRows(sql, parameters) {
        await beforeQuery();
        return connection.queryRows(sql, parameters);
      },
    };
  };
  return beforeQuery;
}
