import { fireEventAsync, screen } from '@testing-library/react-native';
import { createDraft, seedDrafts } from './drafts';
import { createFolder, createNote, seedLibrary } from './library';
import { advanceTime, openDeepLink, pressButton, renderApp } from './renderApp';
import type { TestServices } from './testServices';

export interface GatedActionCase {
  name: string;
  /** A free user with remaining quota may perform it. */
  usesQuota?: boolean;
  /** The deep link path of the screen on which the action starts. */
  path: string;
  /** A string or pattern presses the button of that name. */
  steps: (string | RegExp | (() => Promise<unknown>))[];
  expectedPaywallLine: RegExp;
  /** Returns how many times the action has been performed. */
  countEffects: (services: TestServices) => number;
}

/** Includes covered routes, so that a route that opened twice counts twice. */
const countHeadings = (name: string) =>
  screen.queryAllByRole('heading', { name, includeHiddenElements: true })
    .length;

const countLaunches = ({ scanner }: TestServices) => scanner.launchCount;

const RECORD = {
  usesQuota: true,
  expectedPaywallLine: /free recordings are used up/,
  countEffects: () => countHeadings('Record'),
};
const SCAN = {
  usesQuota: true,
  expectedPaywallLine: /free scans are used up/,
  countEffects: () => countHeadings('Scan'),
};
const CAMERA = {
  path: 'scan',
  expectedPaywallLine: /straight from the camera/,
  countEffects: countLaunches,
};
const EDIT = {
  path: 'note/saved',
  expectedPaywallLine: /Keep editing the notes/,
  countEffects: () => countHeadings('Edit note'),
};
const MOVE = {
  expectedPaywallLine: /Move notes into/,
  countEffects: () => countHeadings('Move to folder'),
};
const FOLDERS = { path: 'library', expectedPaywallLine: /its own folder/ };

const swipeToMove = () =>
  fireEventAsync(
    screen.getByRole('button', { name: /^Cellular respiration/ }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'move' } },
  );

export const GATED_ACTIONS: GatedActionCase[] = [
  { ...RECORD, name: 'Record', path: '', steps: [/^Record/] },
  {
    ...RECORD,
    name: 'Record more',
    path: '',
    steps: [/^Unsaved/, 'Add', /^Record more/],
  },
  {
    ...RECORD,
    name: 'Start after a deep link',
    path: 'record',
    steps: ['Start'],
    countEffects: () =>
      screen.queryAllByRole('button', { name: 'Stop' }).length,
  },
  { ...SCAN, name: 'Scan', path: '', steps: [/^Scan/] },
  {
    ...SCAN,
    name: 'Scan pages',
    path: '',
    steps: [/^Unsaved/, 'Add', /^Scan pages/],
  },
  {
    ...SCAN,
    name: 'Import after a deep link',
    path: 'scan',
    steps: [/^Import photos/],
    countEffects: countLaunches,
  },
  { ...CAMERA, name: 'Scan document', steps: [/^Scan document/] },
  { ...CAMERA, name: 'Take a photo', steps: [/^Take a photo/] },
  {
    name: 'Save',
    path: '',
    steps: [/^Unsaved/, 'Save'],
    expectedPaywallLine: /Save this note/,
    countEffects: () => countHeadings('Save to folder'),
  },
  { ...EDIT, name: 'Edit', steps: ['Edit'] },
  { ...EDIT, name: 'Replace', steps: ['Translate', 'Translate', 'Replace'] },
  { ...MOVE, name: 'Move', path: 'note/saved', steps: ['Move'] },
  { ...MOVE, name: 'Swipe to move', path: 'library', steps: [swipeToMove] },
  {
    ...FOLDERS,
    name: 'New folder',
    steps: ['Manage folders', 'New folder'],
    countEffects: () => countHeadings('New folder'),
  },
  {
    ...FOLDERS,
    name: 'Rename folder',
    steps: ['Manage folders', 'Rename Biology'],
    countEffects: () => countHeadings('Rename folder'),
  },
];

/** Launches the app with a draft, a note and a folder, and runs the action's steps. */
export async function attemptAction(
  { path, steps }: GatedActionCase,
  options: Parameters<typeof renderApp>[0] & { services: TestServices },
) {
  seedDrafts(options.services, [createDraft()]);
  await seedLibrary(options.services, {
    folders: [createFolder()],
    notes: [createNote({ id: 'saved' })],
  });
  await renderApp(options);
  await openDeepLink(`sayleaf://${path}`);
  for (const step of steps) {
    await (typeof step === 'function' ? step() : pressButton(step));
  }
  await advanceTime();
  return options.services;
}
