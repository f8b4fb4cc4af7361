import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { createDocumentPickerAdapter } from '../../src/services/documentPicker/documentPickerAdapter';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(() =>
    Promise.resolve([{ uri: 'content://files/7', size: 4096 }]),
  ),
}));

const sourceUri = 'content://files/7';
const { pickFile } = createDocumentPickerAdapter();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(keepLocalCopy).mockResolvedValue([
    {
      status: 'success',
      sourceUri,
      localUri: 'file:///my%20cache/uuid/document',
    },
  ]);
});

async function saveSelectedFile() {
  const file = await pickFile();
  await file?.saveCopy('/cache/restore.sqlite');
}

test('a cancelled picker resolves to null', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await pickFile()).toBeNull();
});

test('the size is known before anything is copied', async () => {
  expect(await pickFile()).toMatchObject({ byteCount: 4096 });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('a file that iOS has already copied has no size to refuse it by', async () => {
  (pick as jest.Mock).mockResolvedValueOnce([
    { uri: 'file:///tmp/Inbox/backup', size: 3e9 },
  ]);
  expect(await pickFile()).toMatchObject({ byteCount: null });
});

test('the copy is moved from its decoded path', async () => {
  await saveSelectedFile();
  expect(moveFile).toHaveBeenCalledWith(
    '/my cache/uuid/document',
    '/cache/restore.sqlite',
  );
});

test('the intermediate directory is removed even if the move fails', async () => {
  jest.mocked(moveFile).mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(saveSelectedFile()).rejects.toThrow('ENOSPC');
  expect(unlink).toHaveBeenCalledWith('/my cache/uuid');
});

test('a failed copy rejects', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'error', sourceUri, copyError: 'No data was copied' },
    ]);
  await expect(saveSelectedFile()).rejects.toThrow('could not copy');
});
