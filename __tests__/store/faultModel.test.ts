import fc from 'fast-check';
import { createDatabase } from '../../src/library/database';
import { selectScans } from '../../src/scan/scanSlice';
import { COMMANDS } from '../../test/faultModel/commands';
import {
  isProcessAlive,
  listWords,
  relaunchProcess,
  startSimulation,
  type Simulation,
} from '../../test/faultModel/simulation';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 300);

jest.setTimeout(Math.max(120_000, SEQUENCE_COUNT * 1000));
jest.useFakeTimers();

const stepArbitrary = fc.record({
  command: fc.constantFrom(
    ...(Object.keys(COMMANDS) as (keyof typeof COMMANDS)[]),
    // Repeated, so that these commands are chosen more often.
    'editDraft',
    'editDraft',
    'editNote',
    'saveDraft',
  ),
  choice: fc.nat(11),
  fault: fc.option(
    fc.record({
      kind: fc.constantFrom('failure', 'kill'),
      // Typing makes few storage calls, so a high callIndex never reaches it.
      callIndex: fc.oneof(fc.nat(2), fc.nat(14)),
    }),
    { freq: 3 },
  ),
});

/** Runs random command sequences and checks `assertInvariant` after a final relaunch. */
function checkSequences(
  assertInvariant: (simulation: Simulation) => Promise<void>,
) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      async steps => {
        const simulation = await startSimulation();
        for (const { command, choice, fault } of steps) {
          simulation.injector.nextFault = fault;
          await COMMANDS[command](simulation, choice);
          await jest.advanceTimersByTimeAsync(choice * 150);
          if (!isProcessAlive(simulation)) {
            await relaunchProcess(simulation);
          }
        }
        await relaunchProcess(simulation);
        await assertInvariant(simulation);
      },
    ),
    { seed: 1, numRuns: SEQUENCE_COUNT, unbiased: true },
  );
}

function readNoteRows({ services }: Simulation) {
  return createDatabase(services.sqlite).runExclusive(connection =>
    connection.queryRows<{
      id: string;
      body: string;
      folderId: string | null;
      deletedAt: string | null;
    }>(
      'SELECT id, body, folderId, deletedAt FROM notes JOIN noteBodies USING (noteKey)',
    ),
  );
}

function listDrafts({ store }: Simulation) {
  return Object.values(store.getState().drafts).map(entry => entry.draft);
}

test('no acknowledged note is lost or changed', () =>
  checkSequences(async simulation => {
    const rows = await readNoteRows(simulation);
    const storedNotes = new Map(
      rows.map(({ id, body, folderId, deletedAt }) => [
        id,
        { words: listWords(body), folderId, isDeleted: deletedAt !== null },
      ]),
    );
    expect(storedNotes).toEqual(simulation.acknowledgedNotes);
  }));

test('no saved text is duplicated', () =>
  checkSequences(async simulation => {
    const words = (await readNoteRows(simulation)).flatMap(row =>
      listWords(row.body),
    );
    expect(words).toEqual([...new Set(words)]);
  }));

test('no draft loses more than its last second', () =>
  checkSequences(async simulation => {
    const texts = [
      ...(await readNoteRows(simulation)),
      ...listDrafts(simulation),
    ];
    const words = texts.flatMap(({ body }) => listWords(body));
    expect(words).toEqual(
      expect.arrayContaining([...simulation.entryTimeByWord.keys()]),
    );
  }));

test('no image is orphaned after a relaunch', () =>
  checkSequences(async ({ services: { fileSystem }, store }) => {
    const referencedPaths = selectScans(store.getState())
      .flatMap(scan => scan.pages)
      .map(page => `${fileSystem.documentDirectory}/${page.imagePath}`);
    expect(referencedPaths).toEqual(
      expect.arrayContaining([...fileSystem.files.keys()]),
    );
  }));
