import { draftRemoved } from '../../src/drafts/draftsSlice';
import { recordingStopped } from '../../src/recording/recordingSlice';
import { PARAGRAPH_PAUSE_MS } from '../../src/recording/transcript';
import { createAppStore } from '../../src/store/createAppStore';
import { appBackgrounded } from '../../src/store/lifecycleSlice';
import {
  advanceTimers,
  getDrafts,
  getDraftsAfterKill,
  startStoreRecording,
} from '../../test/recordingStore';
import {
  createServicesAfterKill,
  type TestServices,
} from '../../test/testServices';

async function speakParagraphs(services: TestServices, paragraphs: string[]) {
  for (const text of paragraphs) {
    services.speech.emitEvent({ type: 'final', text });
    await advanceTimers(PARAGRAPH_PAUSE_MS);
  }
}

function findKey(services: TestServices, suffix: string) {
  return [...services.draftStorage.values.keys()].find(key =>
    key.endsWith(suffix),
  )!;
}

test('the first word is stored at once', async () => {
  const { services, speech } = await startStoreRecording();
  speech.emitEvent({ type: 'partial', text: 'Today' });
  expect(getDraftsAfterKill(services)).toMatchObject([
    { body: 'Today', source: 'voice', language: 'en-US' },
  ]);
});

test('a kill during continuous speech loses at most one second', async () => {
  const { services, speech } = await startStoreRecording();
  for (let wordCount = 1; wordCount <= 30; wordCount += 1) {
    speech.emitEvent({ type: 'partial', text: 'word '.repeat(wordCount) });
    const storedWords = getDraftsAfterKill(services)[0]!.body.split(' ');
    expect(wordCount - storedWords.length).toBeLessThanOrEqual(5);
    await advanceTimers(200);
  }
});

test('backgrounding stores the latest words', async () => {
  const { services, speech, store } = await startStoreRecording();
  speech.emitEvent({ type: 'partial', text: 'Today' });
  speech.emitEvent({ type: 'partial', text: 'Today we begin' });
  store.dispatch(appBackgrounded());
  expect(getDraftsAfterKill(services)).toMatchObject([
    { body: 'Today we begin' },
  ]);
});

test('a finished paragraph is not written again', async () => {
  const { services, draftStorage } = await startStoreRecording();
  await speakParagraphs(services, ['First.', 'Second.']);
  const setString = jest.spyOn(draftStorage, 'setString');
  await speakParagraphs(services, ['Third.']);
  expect(setString.mock.calls.join()).toContain('Third.');
  expect(setString.mock.calls.join()).not.toContain('First.');
});

test.each([
  ['paragraph/1', 'First.\n\nThird.'],
  ['tail', 'First.\n\nSecond.'],
])(
  'a corrupt %s record is preserved and hides no other text',
  async (suffix, body) => {
    const { services } = await startStoreRecording();
    await speakParagraphs(services, ['First.', 'Second.', 'Third.']);
    const nextServices = createServicesAfterKill(services);
    const key = findKey(services, suffix);
    nextServices.draftStorage.values.set(key, '{"version');
    expect(getDrafts(createAppStore(nextServices))).toMatchObject([{ body }]);
    expect(nextServices.draftStorage.values.get(key)).toBe('{"version');
  },
);

test('a kill between a paragraph write and the tail write repeats nothing', async () => {
  const { services, draftStorage } = await startStoreRecording();
  await speakParagraphs(services, ['First.']);
  const tailKey = findKey(services, 'tail');
  const staleTail = draftStorage.values.get(tailKey)!;
  await speakParagraphs(services, ['Second.']);
  draftStorage.values.set(tailKey, staleTail);
  expect(getDraftsAfterKill(services)).toMatchObject([{ body: 'First.' }]);
});

test('a kill between the draft write and the record removal repeats nothing', async () => {
  const { services, draftStorage, store } = await startStoreRecording();
  await speakParagraphs(services, ['First.']);
  jest.spyOn(draftStorage, 'removeKeys').mockImplementation();
  store.dispatch(recordingStopped('user'));
  await advanceTimers();
  expect(getDraftsAfterKill(services)).toMatchObject([{ body: 'First.' }]);
});

test('recovery never gives a new draft the id of a saved note', async () => {
  const { services } = await startStoreRecording({ draftId: 'saved-note' });
  await speakParagraphs(services, ['An addition.']);
  const [draft] = getDraftsAfterKill(services);
  expect(draft?.body).toBe('An addition.');
  expect(draft?.id).not.toBe('saved-note');
});

describe('when the draft cannot be written at Stop', () => {
  async function stopOnFullDisk() {
    const context = await startStoreRecording();
    await speakParagraphs(context.services, ['First.', 'Second.']);
    context.draftStorage.isFull = true;
    context.store.dispatch(recordingStopped('user'));
    await advanceTimers();
    return context;
  }

  test('the text survives a kill', async () => {
    const { services } = await stopOnFullDisk();
    expect(getDraftsAfterKill(services)).toMatchObject([
      { body: 'First.\n\nSecond.' },
    ]);
  });

  test('discarding the draft removes the text', async () => {
    const { store, draftStorage } = await stopOnFullDisk();
    store.dispatch(draftRemoved({ draftId: getDrafts(store)[0]!.id }));
    expect(draftStorage.values.size).toBe(0);
  });
});
