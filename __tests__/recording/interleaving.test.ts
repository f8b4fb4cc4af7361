import fc from 'fast-check';
import {
  recordingLanguageChanged,
  recordingPaused,
  recordingResumed,
  recordingStopped,
} from '../../src/recording/recordingSlice';
import { STOP_TIMEOUT_MS } from '../../src/recording/watchdog';
import {
  appBackgrounded,
  appForegrounded,
} from '../../src/store/lifecycleSlice';
import {
  advanceTimers,
  getDrafts,
  getDraftsAfterKill,
  startStoreRecording,
} from '../../test/recordingStore';

const STEP_WEIGHTS = {
  partial: 12,
  final: 6,
  revision: 2,
  segmentEnd: 2,
  interruption: 1,
  transientError: 2,
  fatalError: 1,
  pause: 2,
  resume: 8,
  stop: 1,
  callStart: 1,
  callEnd: 1,
  background: 1,
  foreground: 1,
  languageChange: 1,
  slowRecognizer: 2,
  fastRecognizer: 2,
};
type StepName = keyof typeof STEP_WEIGHTS;
/** With a null delay, the next step runs before any promise settles. */
type Step = [StepName, delayMs: number | null];

const stepsArbitrary = fc.array(
  fc.tuple(
    fc.oneof(
      ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
        arbitrary: fc.constant(name as StepName),
        weight,
      })),
    ),
    fc.constantFrom(null, null, 0, 0, 200, 200, 1500, 5000, 61_000),
  ),
  { maxLength: 80, size: 'max' },
);

/** Every delivered word is unique, so both a lost and a repeated word are detectable. */
async function playSteps(steps: Step[], entitlement: 'active' | 'none') {
  const context = await startStoreRecording({ entitlement });
  const { speech, recordingSession, store } = context;
  const deliveredWords: string[] = [];
  let utterance = { runCount: 0, startIndex: 0 };

  function emitResult(type: 'partial' | 'final', isRevision = false) {
    if (!speech.isRunning()) {
      return;
    }
    if (utterance.runCount !== speech.startedTags.length) {
      utterance = {
        runCount: speech.startedTags.length,
        startIndex: deliveredWords.length,
      };
    }
    if (isRevision && deliveredWords.length > utterance.startIndex) {
      deliveredWords.pop();
    }
    // Long words make paragraphs reach their length limit.
    deliveredWords.push(
      (isRevision ? 'revised' : 'word'.repeat(25)) + deliveredWords.length,
    );
    speech.emitEvent({
      type,
      text: deliveredWords.slice(utterance.startIndex).join(' '),
    });
    if (type === 'final') {
      utterance.startIndex = deliveredWords.length;
    }
  }

  const actions: Record<StepName, () => unknown> = {
    partial: () => emitResult('partial'),
    final: () => emitResult('final'),
    revision: () => emitResult('partial', true),
    segmentEnd: () => speech.emitEvent({ type: 'segmentEnd' }),
    interruption: () => speech.emitEvent({ type: 'interruption' }),
    transientError: () =>
      speech.emitEvent({ type: 'error', code: 'transient' }),
    fatalError: () =>
      speech.emitEvent({ type: 'error', code: 'recognizerUnavailable' }),
    pause: () => store.dispatch(recordingPaused('user')),
    resume: () => store.dispatch(recordingResumed()),
    stop: () => store.dispatch(recordingStopped('user')),
    callStart: () => recordingSession.setMicrophoneAvailable(false),
    callEnd: () => recordingSession.setMicrophoneAvailable(true),
    background: () => store.dispatch(appBackgrounded()),
    foreground: () => store.dispatch(appForegrounded()),
    languageChange: () => store.dispatch(recordingLanguageChanged('es-ES')),
    slowRecognizer: () =>
      Object.assign(speech, { startResponse: null, stopResponse: null }),
    fastRecognizer: () =>
      Object.assign(speech, {
        startResponse: { type: 'start' },
        stopResponse: { type: 'segmentEnd' },
      }),
  };
  for (const [name, delayMs] of steps) {
    actions[name]();
    if (delayMs !== null) {
      await advanceTimers(delayMs);
    }
  }
  return { ...context, deliveredWords };
}

const listWords = (drafts: { body: string }[]) =>
  drafts.flatMap(draft => draft.body.split(/\s+/));

test('no interleaving loses or repeats a delivered word', async () => {
  await fc.assert(
    fc.asyncProperty(
      stepsArbitrary,
      fc.constantFrom('active', 'active', 'none'),
      async (steps, entitlement) => {
        const { store, deliveredWords } = await playSteps(steps, entitlement);
        store.dispatch(recordingStopped('user'));
        await advanceTimers(STOP_TIMEOUT_MS);
        expect(listWords(getDrafts(store))).toEqual(deliveredWords);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('no interleaving leaves the microphone open after Stop', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const { speech, recordingSession } = await playSteps(
        [...steps, ['stop', STOP_TIMEOUT_MS]],
        'active',
      );
      expect(speech.isRunning()).toBe(false);
      expect(recordingSession.isActive).toBe(false);
    }),
    { seed: 2 },
  );
});

test('a kill one second after any interleaving loses no word', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const { services, deliveredWords } = await playSteps(steps, 'active');
      await advanceTimers(1000);
      expect(listWords(getDraftsAfterKill(services))).toEqual(deliveredWords);
    }),
    { seed: 3 },
  );
});
