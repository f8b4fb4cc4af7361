import { readFileSync } from 'node:fs';
import Share from 'react-native-share';
import { createShareSheetAdapter } from '../../src/services/shareSheet/shareSheetAdapter';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const shareSheet = createShareSheetAdapter();

beforeEach(() => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
});

test('text is shared as the message', async () => {
  await shareSheet.shareText('Glycolysis');
  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Glycolysis',
    failOnCancel: false,
  });
});

test('a path becomes a percent-encoded file URL', async () => {
  await shareSheet.shareFile('/cache/C# 100% 细.txt', 'text/plain');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/C%23%20100%25%20%E7%BB%86.txt',
    type: 'text/plain',
    failOnCancel: false,
  });
});

test.each([true, false])(
  'success %s is reported as isShared',
  async success => {
    jest.mocked(Share.open).mockResolvedValue({ success, message: '' });
    expect(await shareSheet.shareFile('/cache/a.txt', 'text/plain')).toEqual({
      isShared: success,
    });
  },
);

// Android delivers no broadcast that names a class to a receiver registered at run time.
test('the patched Android module names no class in its chooser callback', () => {
  const source = readFileSync(
    'node_modules/react-native-share/android/src/main/java/cl/json/social/TargetChosenReceiver.java',
    'utf8',
  );
  expect(source).not.toContain('setClass(');
});
