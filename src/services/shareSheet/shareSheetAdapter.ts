import Share from 'react-native-share';
import type { ShareSheet } from './types';

function createFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function createShareSheetAdapter(): ShareSheet {
  return {
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
    async shareFile(path, mimeType) {
      const { success } = await Share.open({
        url: createFileUrl(path),
        type: mimeType,
        failOnCancel: false,
      });
      return { isShared: success };
    },
  };
}
