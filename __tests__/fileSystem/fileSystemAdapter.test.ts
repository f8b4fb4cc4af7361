import {
  exists,
  mkdir,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { createFileSystemAdapter } from '../../src/services/fileSystem/fileSystemAdapter';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/app/tmp/',
  exists: jest.fn(),
  mkdir: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const fileSystem = createFileSystemAdapter();

beforeEach(() => jest.clearAllMocks());

test('the temporary directory has no trailing slash', () => {
  expect(fileSystem.temporaryDirectory).toBe('/app/tmp');
});

test('a new directory is excluded from backups', async () => {
  await fileSystem.createDirectory('/app/scans');
  expect(mkdir).toHaveBeenCalledWith('/app/scans', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test.each([
  [true, ['page.jpg']],
  [false, []],
])(
  'listing a directory whose existence is %s gives %j',
  async (isPresent, expectedNames) => {
    jest.mocked(exists).mockResolvedValue(isPresent);
    jest.mocked(readdir).mockResolvedValue(['page.jpg']);
    expect(await fileSystem.listDirectory('/app/scans')).toEqual(expectedNames);
  },
);

test('an existing path is unlinked', async () => {
  jest.mocked(exists).mockResolvedValue(true);
  await fileSystem.removePath('/app/scans');
  expect(unlink).toHaveBeenCalledWith('/app/scans');
});

test('a missing path is not unlinked, because the library would reject', async () => {
  jest.mocked(exists).mockResolvedValue(false);
  await fileSystem.removePath('/app/scans');
  expect(unlink).not.toHaveBeenCalled();
});

test('text is written as UTF-8', async () => {
  await fileSystem.writeTextFile('/app/note.txt', '细胞');
  expect(writeFile).toHaveBeenCalledWith('/app/note.txt', '细胞', 'utf8');
});

test('a file URI encodes reserved characters', () => {
  expect(fileSystem.getFileUri('/My App/#1 100%.jpg')).toBe(
    'file:///My%20App/%231%20100%25.jpg',
  );
});
