import { selectDraftEntry } from '../../src/drafts/draftsSlice';
import { selectScan } from '../../src/scan/scanSlice';
import { createAppStore } from '../../src/store/createAppStore';
// Released format: never edit this fixture. Migrate its records instead.
import records from '../../test/fixtures/mmkv-v1.json';
import { createFakeKeyValueStorage } from '../../test/keyValueStorage.fake';
import { createTestServices } from '../../test/testServices';

jest.useFakeTimers({ now: new Date('2027-01-09') });

function loadState() {
  const createStorage = (values: Record<string, string>) =>
    createFakeKeyValueStorage({ values: new Map(Object.entries(values)) });
  return createAppStore({
    ...createTestServices(),
    settingsStorage: createStorage(records.settings),
    draftStorage: createStorage(records.drafts),
  }).getState();
}

const parseValue = (json: string) =>
  (JSON.parse(json) as { value: object }).value;

test.each(['settings', 'quota', 'entitlement'] as const)(
  'the version 1 %s record opens whole',
  name => {
    expect(loadState()[name]).toMatchObject(parseValue(records.settings[name]));
  },
);

test('a version 1 draft opens whole', () => {
  expect(selectDraftEntry(loadState(), 'edit')?.draft).toMatchObject(
    parseValue(records.drafts['draft/edit']),
  );
});

test('a version 1 scan opens whole', () => {
  expect(selectScan(loadState(), 'handout')).toMatchObject(
    parseValue(records.drafts['scan/handout']),
  );
});

test('a version 1 recording becomes a draft', () => {
  expect(selectDraftEntry(loadState(), 'lecture')?.draft).toMatchObject({
    body: 'Glycolysis comes first.\n\nThe pyruvate then',
    durationSec: 42,
  });
});
