import { fireEventAsync, screen } from '@testing-library/react-native';
import type { Draft } from '../src/drafts/draft';
import { createDraft, seedDrafts } from './drafts';
import { pressButton, renderApp } from './renderApp';
import { createTestServices, type UserState } from './testServices';

/** Launches the app with one stored draft and opens it from Home. */
export async function renderEditor(
  overrides: Partial<Draft> = {},
  userState: UserState = { entitlement: 'active' },
  services = createTestServices(),
) {
  seedDrafts(services, [createDraft(overrides)]);
  await renderApp({ services, ...userState });
  await pressButton(/^Unsaved/);
  return services;
}

export const getBodyInput = () => screen.getByLabelText('Note text');
export const getTitleInput = () => screen.getByLabelText('Title');

export const typeBody = (text: string) =>
  fireEventAsync.changeText(getBodyInput(), text);
export const typeTitle = (text: string) =>
  fireEventAsync.changeText(getTitleInput(), text);

/** From the Editor, as a subscriber: saves to the preselected folder. */
export async function saveNote() {
  await pressButton('Save');
  await pressButton(/^Save to /);
}
