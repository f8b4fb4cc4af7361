import NativeClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { createClipboardAdapter } from '../../src/services/clipboard/clipboardAdapter';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
  getString: jest.fn(),
}));

const LONG_TEXT = 'a'.repeat(200_000);
const clipboard = createClipboardAdapter();

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('the text reaches the system clipboard', async () => {
  await clipboard.setText('Glycolysis');
  expect(NativeClipboard.setString).toHaveBeenCalledWith('Glycolysis');
});

test('a long text that Android stored resolves', async () => {
  jest.mocked(NativeClipboard.getString).mockResolvedValue(LONG_TEXT);
  await expect(clipboard.setText(LONG_TEXT)).resolves.toBeUndefined();
});

test('a long text that Android dropped rejects', async () => {
  jest.mocked(NativeClipboard.getString).mockResolvedValue('An earlier copy');
  await expect(clipboard.setText(LONG_TEXT)).rejects.toThrow('length 200000');
});

test('the clipboard is never read on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await clipboard.setText(LONG_TEXT);
  expect(NativeClipboard.getString).not.toHaveBeenCalled();
});
