import { createAppStore } from '../../src/store/createAppStore';
import type { AppStore } from '../../src/store/types';
import { createFolder, seedLibrary } from '../library';
import {
  createServicesAfterKill,
  createTestServices,
  seedUserState,
  type TestServices,
} from '../testServices';
import {
  createFaultInjector,
  type Fault,
  type FaultInjector,
} from './faultInjection';

/** Not imported from the app, so that a slower autosave fails the test. */
const MAX_LOSS_MS = 1000;

export const FOLDER_IDS = ['biology', 'economics'];

export interface NoteState {
  /** Every word that any acknowledged save contained; commands never delete words. */
  words: string[];
  folderId: string | null;
  isDeleted: boolean;
}

interface AppProcess {
  services: TestServices;
  injector: FaultInjector;
  store: AppStore;
}

/** The running app and the model of what it must not lose. */
export interface Simulation extends AppProcess {
  wordCount: number;
  /** The time at which each word was entered, until the user discards it. */
  entryTimeByWord: Map<string, number>;
  acknowledgedNotes: Map<string, NoteState>;
}

async function launchProcess(
  services: TestServices,
  fault: Fault | null,
): Promise<AppProcess> {
  const injector = createFaultInjector(services);
  injector.nextFault = fault;
  const store = createAppStore(injector.services);
  await jest.advanceTimersByTimeAsync(0);
  return { services, injector, store };
}

export async function startSimulation(): Promise<Simulation> {
  jest.clearAllTimers();
  const services = createTestServices();
  await seedUserState(services, { entitlement: 'active' });
  await seedLibrary(services, {
    folders: FOLDER_IDS.map(id => createFolder({ id, name: id })),
  });
  return {
    ...(await launchProcess(services, null)),
    wordCount: 0,
    entryTimeByWord: new Map(),
    acknowledgedNotes: new Map(),
  };
}

/** A kill may lose the words of the last second; each failed write in that time extends it by one retry. */
export async function relaunchProcess(
  simulation: Simulation,
  fault: Fault | null = null,
) {
  const { entryTimeByWord, injector, services } = simulation;
  let cutoffMs = (injector.killedAtMs ?? Date.now()) - MAX_LOSS_MS;
  for (const failedAtMs of injector.failureTimesMs) {
    if (failedAtMs >= cutoffMs) {
      cutoffMs = failedAtMs - MAX_LOSS_MS;
    }
  }
  for (const [word, enteredAtMs] of entryTimeByWord) {
    if (enteredAtMs >= cutoffMs) {
      entryTimeByWord.delete(word);
    }
  }
  jest.clearAllTimers();
  Object.assign(
    simulation,
    await launchProcess(createServicesAfterKill(services), fault),
  );
}

/** Returns a word that occurs nowhere else in the simulation. */
export function createWord(simulation: Simulation) {
  simulation.wordCount += 1;
  return `word${simulation.wordCount}`;
}

export function listWords(text: string): string[] {
  return text.match(/word\d+/g) ?? [];
}

/** After a kill the store keeps running, but the user sees none of its results. */
export function isProcessAlive({ injector }: Simulation) {
  return injector.killedAtMs === null;
}

export function recordEnteredText(simulation: Simulation, text: string) {
  if (isProcessAlive(simulation)) {
    listWords(text).forEach(word =>
      simulation.entryTimeByWord.set(word, Date.now()),
    );
  }
}
