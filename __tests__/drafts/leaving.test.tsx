import { screen } from '@testing-library/react-native';
import { readDrafts } from '../../test/drafts';
import { getBodyInput, renderEditor, typeBody } from '../../test/editorSteps';
import {
  advanceTime,
  openDeepLink,
  pressAndroidBack,
  pressButton,
} from '../../test/renderApp';
import type { TestServices } from '../../test/testServices';

const getConfirmation = () =>
  screen.getByRole('heading', { name: 'Leave without saving?' });

test.each<[string, (services: TestServices) => Promise<void>]>([
  ['the header button', () => pressButton('Back')],
  ["Android's back button", pressAndroidBack],
  ['a deep link to a tab', () => openDeepLink('sayleaf://library')],
  ['a deep link to Record', () => openDeepLink('sayleaf://record')],
])('%s asks before it closes the editor', async (_name, leaveEditor) => {
  await leaveEditor(await renderEditor());
  expect(getConfirmation()).toBeOnTheScreen();
});

test('a deep link asks even if the Paywall covers the editor', async () => {
  await renderEditor({}, { entitlement: 'none' });
  await pressButton('Save');
  await openDeepLink('sayleaf://library');
  expect(getConfirmation()).toBeOnTheScreen();
});

test('a confirmed deep link opens its screen', async () => {
  await renderEditor();
  await openDeepLink('sayleaf://library');
  await pressButton('Keep as draft');
  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});

test('"Keep as draft" keeps the latest keystrokes', async () => {
  await renderEditor();
  await typeBody('Kept');
  await pressButton('Back');
  await pressButton('Keep as draft');
  await pressButton(/^Unsaved recording/);
  expect(getBodyInput()).toHaveDisplayValue('Kept');
});

test('"Discard" removes the stored draft', async () => {
  const services = await renderEditor();
  await typeBody('Discarded');
  await pressButton('Back');
  await pressButton('Discard');
  await advanceTime(2000);
  expect(readDrafts(services)).toEqual([]);
});

test('"Cancel" stays in the editor', async () => {
  await renderEditor();
  await pressButton('Back');
  await pressButton('Cancel');
  expect(getBodyInput()).toBeOnTheScreen();
});

test("Android's back button closes an open sheet before the editor", async () => {
  const services = await renderEditor();
  await pressButton('Add');
  await pressAndroidBack(services);
  expect(getBodyInput()).toBeOnTheScreen();
});
