import type { ShareSheet } from '../src/services/shareSheet/types';

export interface FakeShareSheet extends ShareSheet {
  sharedTexts: string[];
  sharedFiles: { path: string; mimeType: string }[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sharedTexts: [],
    sharedFiles: [],
    async shareText(text) {
      shareSheet.sharedTexts.push(text);
    },
    async shareFile(path, mimeType) {
      shareSheet.sharedFiles.push({ path, mimeType });
      return { isShared: true };
    },
  };
  return shareSheet;
}
