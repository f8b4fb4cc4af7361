import { basename } from 'node:path';
import { pressButton } from './renderApp';
import type { TestServices } from './testServices';

export async function exportPdf() {
  await pressButton('Export');
  await pressButton('PDF');
}

export async function exportTxt() {
  await pressButton('Export');
  await pressButton('Plain text (TXT)');
}

/** Presses Translate in the toolbar, then in the sheet. */
export async function startTranslation() {
  await pressButton('Translate');
  await pressButton('Translate');
}

export function readSharedFiles({ shareSheet, fileSystem }: TestServices) {
  return shareSheet.sharedFiles.map(({ path, mimeType }) => ({
    fileName: basename(path),
    mimeType,
    content: fileSystem.files.get(path),
  }));
}
