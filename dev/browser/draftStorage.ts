import { createKeyValueStorageAdapter } from '../../src/services/keyValueStorage/keyValueStorageAdapter';
import type { KeyValueStorage } from '../../src/services/keyValueStorage/types';
import { createDraft, seedDrafts } from '../../test/drafts';
import { createFakeKeyValueStorage } from '../../test/keyValueStorage.fake';
import sampleNotes from '../sampleNotes.json';
import { getPreviewOption } from './previewOptions';

const LECTURE_TEXT = sampleNotes[0]?.paragraphs.slice(0, 4).join('\n\n') ?? '';
const OVERLONG_BODY_LENGTH = 201_234;

/** MMKV, or in-memory storage for `draft=sample|overlong|damaged` and `disk=full`. */
export function createBrowserDraftStorage(): KeyValueStorage {
  const draftOption = getPreviewOption('draft');
  const isFull = getPreviewOption('disk') === 'full';
  if (!draftOption && !isFull) {
    return createKeyValueStorageAdapter('drafts');
  }

  const draftStorage = createFakeKeyValueStorage();
  if (draftOption) {
    const body =
      draftOption === 'overlong'
        ? ''.padEnd(OVERLONG_BODY_LENGTH, `${LECTURE_TEXT}\n\n`)
        : LECTURE_TEXT;
    seedDrafts({ draftStorage }, [createDraft({ body, durationSec: 2892 })]);
  }
  if (draftOption === 'damaged') {
    draftStorage.setString(
      'draft/damaged',
      '{"version":1,"value":{"body":"Glycolysis comes',
    );
  }
  draftStorage.isFull = isFull;
  return draftStorage;
}
