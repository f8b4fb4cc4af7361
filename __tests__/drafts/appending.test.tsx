import { screen } from '@testing-library/react-native';
import {
  appendCapture,
  createDraftFromCapture,
  type Capture,
} from '../../src/drafts/draft';
import { createDraft, readDrafts } from '../../test/drafts';
import { getBodyInput, renderEditor, typeBody } from '../../test/editorSteps';
import { queryPaywall } from '../../test/paywallSteps';
import { recordText } from '../../test/recordingSteps';
import { advanceTime, pressButton, relaunchApp } from '../../test/renderApp';
import { importPages } from '../../test/scanSteps';

describe('appendCapture', () => {
  const capture: Capture = {
    id: 'capture',
    draftId: 'draft',
    text: 'Handout',
    source: 'scan',
    language: 'de',
    pageCount: 2,
    durationSec: 30,
    createdAt: '2026-09-01T10:00:00.000Z',
  };

  test('sums duration and page count', () => {
    const draft = createDraft({ durationSec: 60, pageCount: 1 });
    expect(appendCapture(draft, capture)).toMatchObject({
      durationSec: 90,
      pageCount: 3,
    });
  });

  test('keeps the first source', () => {
    expect(
      appendCapture(createDraft({ source: 'voice' }), capture).source,
    ).toBe('voice');
  });

  test('ignores a capture that the draft already contains', () => {
    const draft = createDraftFromCapture(capture);
    expect(appendCapture(draft, capture)).toEqual(draft);
  });
});

describe('Add', () => {
  test('appends a recording to the typed text', async () => {
    const services = await renderEditor();
    await typeBody('Lecture');
    await pressButton('Add');
    await pressButton(/^Record more/);
    await recordText(services, 'Questions');
    expect(readDrafts(services)).toMatchObject([
      { body: 'Lecture\n\nQuestions' },
    ]);
  });

  test('shows an appended scan in the editor', async () => {
    const services = await renderEditor({ body: 'Lecture' });
    await pressButton('Add');
    await pressButton(/^Scan pages/);
    await importPages(services, ['Whiteboard']);
    expect(getBodyInput()).toHaveDisplayValue('Lecture\n\nWhiteboard');
  });

  test('says where the text was added', async () => {
    const services = await renderEditor();
    await pressButton('Add');
    await pressButton(/^Scan pages/);
    await importPages(services, ['Whiteboard']);
    expect(screen.getByText(/added at the end/)).toBeOnTheScreen();
  });

  test('opens the Paywall when the quota is used up', async () => {
    await renderEditor({}, { quota: { recordingsUsed: 3 } });
    await pressButton('Add');
    await pressButton(/^Record more/);
    expect(queryPaywall()).toBeOnTheScreen();
  });
});

describe('translation', () => {
  async function translateDraft(buttonName: string) {
    const services = await renderEditor(
      { body: 'Lecture' },
      { settings: { translationTarget: 'es' } },
    );
    await pressButton('Translate');
    await pressButton('Translate');
    await pressButton(buttonName);
    return services;
  }

  test('"Add below" appends it under a divider', async () => {
    const services = await translateDraft('Add below');
    expect(readDrafts(services)).toMatchObject([
      { body: 'Lecture\n\n————————\n\n[es] Lecture' },
    ]);
  });

  test('"Replace" swaps the text', async () => {
    await translateDraft('Replace');
    expect(getBodyInput()).toHaveDisplayValue('[es] Lecture');
  });

  test('"Replace" can be undone after a relaunch', async () => {
    await relaunchApp(await translateDraft('Replace'));
    await pressButton(/^Unsaved/);
    await pressButton('Undo');
    expect(getBodyInput()).toHaveDisplayValue('Lecture');
  });

  test('Undo keeps typing that awaits the autosave', async () => {
    await translateDraft('Replace');
    await typeBody('[es] Lecture, edited');
    await pressButton('Undo');
    expect(getBodyInput()).toHaveDisplayValue('[es] Lecture, edited');
  });

  test('Undo is withdrawn when it would discard later typing', async () => {
    await translateDraft('Replace');
    await typeBody('[es] Lecture, edited');
    await advanceTime(1000);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
