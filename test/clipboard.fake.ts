import type { Clipboard } from '../src/services/clipboard/types';

export interface FakeClipboard extends Clipboard {
  text: string | null;
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: null,
    async setText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
