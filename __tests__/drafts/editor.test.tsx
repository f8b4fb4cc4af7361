import { screen } from '@testing-library/react-native';
import { readDrafts } from '../../test/drafts';
import {
  getBodyInput,
  getTitleInput,
  renderEditor,
  typeBody,
  typeTitle,
} from '../../test/editorSteps';
import {
  advanceTime,
  pressButton,
  relaunchApp,
  setForeground,
} from '../../test/renderApp';

describe('title', () => {
  test('follows the body', async () => {
    await renderEditor();
    await typeBody('Osmosis');
    await advanceTime(1000);
    expect(getTitleInput()).toHaveDisplayValue('Osmosis');
  });

  test('stops following the body once edited', async () => {
    await renderEditor();
    await typeTitle('Biology L3');
    await typeBody('Osmosis');
    await advanceTime(1000);
    expect(getTitleInput()).toHaveDisplayValue('Biology L3');
  });

  test('shows how many characters exceed the limit', async () => {
    await renderEditor();
    await typeTitle('x'.repeat(123));
    expect(screen.getByText(/Remove 3 characters/)).toBeOnTheScreen();
  });
});

describe('autosave', () => {
  test('writes once a second during continuous typing', async () => {
    const services = await renderEditor();
    const setString = jest.spyOn(services.draftStorage, 'setString');
    for (let length = 1; length <= 30; length += 1) {
      await typeBody('x'.repeat(length));
      await advanceTime(100);
    }
    expect(setString).toHaveBeenCalledTimes(3);
  });

  test('keeps typed text through a kill', async () => {
    const services = await renderEditor();
    await typeBody('Typed before the kill');
    await advanceTime(1000);
    await relaunchApp(services);
    await pressButton(/^Unsaved recording/);
    expect(getBodyInput()).toHaveDisplayValue('Typed before the kill');
  });

  test('flushes when the app leaves the foreground', async () => {
    const services = await renderEditor();
    await typeBody('Last words');
    await setForeground(services, false);
    expect(readDrafts(services)).toMatchObject([{ body: 'Last words' }]);
  });

  test('flushes before the share sheet opens', async () => {
    const services = await renderEditor();
    await typeBody('Last words');
    await pressButton('Share');
    expect(readDrafts(services)).toMatchObject([{ body: 'Last words' }]);
  });

  test('updates the word count', async () => {
    await renderEditor();
    await typeBody('two words');
    await advanceTime(1000);
    expect(screen.getByText('2 words')).toBeOnTheScreen();
  });
});

describe('autosave on a full disk', () => {
  async function typeOnFullDisk() {
    const services = await renderEditor();
    services.draftStorage.isFull = true;
    await typeBody('Not stored yet');
    await advanceTime(1000);
    return services;
  }

  test('shows a notice', async () => {
    await typeOnFullDisk();
    expect(screen.getByText(/Autosave failed/)).toBeOnTheScreen();
  });

  test('still copies the text', async () => {
    const services = await typeOnFullDisk();
    await pressButton('Copy');
    expect(services.clipboard.text).toBe('Not stored yet');
  });

  test('stores the text once there is space', async () => {
    const services = await typeOnFullDisk();
    services.draftStorage.isFull = false;
    await advanceTime(1000);
    expect(readDrafts(services)).toMatchObject([{ body: 'Not stored yet' }]);
  });
});
