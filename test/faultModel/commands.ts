import { createAutosave } from '../../src/drafts/autosave';
import { getNoteId } from '../../src/drafts/draft';
import { draftRemoved } from '../../src/drafts/draftsSlice';
import { editNote } from '../../src/drafts/editNote';
import { openCapture, type CaptureKind } from '../../src/drafts/openCapture';
import { saveDraft } from '../../src/drafts/saveDraft';
import { libraryApi } from '../../src/library/libraryApi';
import { recordingStopped } from '../../src/recording/recordingSlice';
import { startRecording } from '../../src/recording/recordingThunks';
import { capturePages } from '../../src/scan/capturePages';
import { extractText, finishScan } from '../../src/scan/extractText';
import { createScan } from '../../src/scan/scan';
import { selectScan, selectUnfinishedScans } from '../../src/scan/scanSlice';
import {
  createWord,
  FOLDER_IDS,
  isProcessAlive,
  listWords,
  recordEnteredText,
  relaunchProcess,
  type NoteState,
  type Simulation,
} from './simulation';

/** `choice` selects the draft, note, folder and amount of text. */
type Command = (simulation: Simulation, choice: number) => Promise<void>;

const { endpoints } = libraryApi;
// The long pause starts a new paragraph, which a recording stores separately.
const WORD_INTERVALS_MS = [300, 700, 5000, 100, 5000, 400];

function selectItem<Item>(items: Item[], choice: number) {
  return items[choice % items.length];
}

const selectDraft = ({ store }: Simulation, choice: number) =>
  selectItem(Object.values(store.getState().drafts), choice)?.draft;
const selectFolderId = (choice: number) =>
  selectItem([null, ...FOLDER_IDS], choice) ?? null;

async function enterWords(
  simulation: Simulation,
  choice: number,
  enterWord: (word: string) => void,
) {
  for (const intervalMs of WORD_INTERVALS_MS.slice(
    choice % WORD_INTERVALS_MS.length,
  )) {
    const word = createWord(simulation);
    recordEnteredText(simulation, word);
    enterWord(word);
    await jest.advanceTimersByTimeAsync(intervalMs);
  }
}

/** Resolves to the id of the draft to append to, for every second choice. */
async function openCaptureTarget(
  simulation: Simulation,
  choice: number,
  kind: CaptureKind,
) {
  const draftId =
    choice % 2 === 0 ? selectDraft(simulation, choice / 2)?.id : undefined;
  await simulation.store.dispatch(openCapture(kind, draftId));
  return draftId;
}

async function extractScan(simulation: Simulation, scanId: string) {
  const { dispatch, getState } = simulation.store;
  const scan = selectScan(getState(), scanId);
  if (scan?.pages.length) {
    await dispatch(extractText(scan, 'en-US'));
    dispatch(finishScan(scanId));
    selectScan(getState(), scanId)?.pages.forEach(page =>
      recordEnteredText(simulation, page.text),
    );
  }
}

async function changeNote(
  simulation: Simulation,
  choice: number,
  changes: Partial<NoteState>,
  mutateNote: (noteId: string) => Promise<{ error?: unknown }>,
) {
  const mustBeDeleted = changes.isDeleted === false;
  const candidates = [...simulation.acknowledgedNotes].filter(
    ([, note]) => note.isDeleted === mustBeDeleted,
  );
  const [noteId, note] = selectItem(candidates, choice) ?? [];
  if (noteId && note && !(await mutateNote(noteId)).error) {
    Object.assign(note, changes);
  }
}

export const COMMANDS = {
  async record(simulation, choice) {
    const { services, store } = simulation;
    const draftId = await openCaptureTarget(simulation, choice, 'record');
    await store.dispatch(
      startRecording({ language: 'en-US', draftId, isScreenOpen: () => true }),
    );
    await enterWords(simulation, choice, text =>
      services.speech.emitEvent({ type: 'final', text }),
    );
    store.dispatch(recordingStopped('user'));
  },
  async scan(simulation, choice) {
    const { services, store } = simulation;
    const draftId = await openCaptureTarget(simulation, choice, 'scan');
    const scan = createScan(services.device.createUuid(), draftId ?? null);
    services.scanner.nextImages = [
      createWord(simulation),
      createWord(simulation),
    ];
    await store.dispatch(
      capturePages(scan, choice % 3 === 0 ? 'import' : 'document'),
    );
    await extractScan(simulation, scan.id);
  },
  async continueScan(simulation, choice) {
    const scan = selectItem(
      selectUnfinishedScans(simulation.store.getState()),
      choice,
    );
    await extractScan(simulation, scan?.id ?? '');
  },
  async editDraft(simulation, choice) {
    const draft = selectDraft(simulation, choice);
    if (draft) {
      const autosave = createAutosave(simulation.store, draft.id);
      let { body } = draft;
      await enterWords(simulation, choice, word => {
        body += ` ${word}`;
        autosave.queueChanges({ body });
      });
      autosave.flushChanges();
    }
  },
  async editNote({ acknowledgedNotes, store }, choice) {
    const noteId = selectItem([...acknowledgedNotes.keys()], choice) ?? '';
    const { data: note, isError } = await store.dispatch(
      endpoints.getNote.initiate(noteId, { subscribe: false }),
    );
    if (note && !isError) {
      await store.dispatch(editNote(note));
    }
  },
  async saveDraft(simulation, choice) {
    const { acknowledgedNotes, store } = simulation;
    const draft = selectDraft(simulation, choice);
    const folderId = selectFolderId(choice);
    if (draft && (await store.dispatch(saveDraft(draft, folderId))) === null) {
      const noteId = getNoteId(draft);
      const words = new Set([
        ...(acknowledgedNotes.get(noteId)?.words ?? []),
        ...listWords(draft.body),
      ]);
      acknowledgedNotes.set(noteId, {
        words: [...words],
        folderId,
        isDeleted: false,
      });
    }
  },
  async discardDraft(simulation, choice) {
    const draft = selectDraft(simulation, choice);
    if (draft && isProcessAlive(simulation)) {
      listWords(draft.body).forEach(word =>
        simulation.entryTimeByWord.delete(word),
      );
      simulation.store.dispatch(draftRemoved({ draftId: draft.id }));
    }
  },
  moveNote(simulation, choice) {
    const folderId = selectFolderId(choice);
    return changeNote(simulation, choice, { folderId }, noteId =>
      simulation.store.dispatch(
        endpoints.moveNote.initiate({ noteId, folderId }),
      ),
    );
  },
  deleteNote: (simulation, choice) =>
    changeNote(simulation, choice, { isDeleted: true }, noteId =>
      simulation.store.dispatch(endpoints.deleteNote.initiate(noteId)),
    ),
  restoreNote: (simulation, choice) =>
    changeNote(simulation, choice, { isDeleted: false }, noteId =>
      simulation.store.dispatch(endpoints.restoreNote.initiate(noteId)),
    ),
  relaunch: simulation =>
    relaunchProcess(simulation, simulation.injector.nextFault),
} satisfies Record<string, Command>;
