import type { NoteContent } from '../library/types';
import type { FileSystem } from '../services/fileSystem/types';
import type { Services } from '../services/types';
import { createFileName } from './fileName';
import { createNoteHtml } from './noteHtml';
import { createNoteText } from './noteText';
import { getPaperSize } from './paperSize';

export const MIME_TYPES = { pdf: 'application/pdf', txt: 'text/plain' };

export type ExportFormat = keyof typeof MIME_TYPES;

function getExportDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/exports`;
}

/** Resolves to the path of the new file. */
export async function writeExportFile(
  content: NoteContent,
  format: ExportFormat,
  { device, fileSystem, pdfRenderer }: Services,
): Promise<string> {
  // Another app may still be reading an earlier export with the same name.
  const outputDirectory = `${getExportDirectory(fileSystem)}/${device.createUuid()}`;
  const outputPath = `${outputDirectory}/${createFileName(content, format)}`;
  await fileSystem.createDirectory(outputDirectory);
  if (format === 'txt') {
    await fileSystem.writeTextFile(outputPath, createNoteText(content));
  } else {
    const temporaryPath = await pdfRenderer.renderPdf(
      createNoteHtml(content),
      getPaperSize(device.getRegionCode()),
    );
    await fileSystem.moveFile(temporaryPath, outputPath);
  }
  return outputPath;
}

/** Also removes the renderer's output of an export that was interrupted. */
export async function removeExportFiles(fileSystem: FileSystem): Promise<void> {
  await fileSystem.removePath(getExportDirectory(fileSystem));
  const { temporaryDirectory } = fileSystem;
  for (const fileName of await fileSystem.listDirectory(temporaryDirectory)) {
    if (fileName.endsWith('.pdf')) {
      await fileSystem.removePath(`${temporaryDirectory}/${fileName}`);
    }
  }
}
