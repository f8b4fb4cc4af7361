import type { PdfRenderer } from '../src/services/pdfRenderer/types';
import type { FakeFileSystem } from './fileSystem.fake';

export function createFakePdfRenderer(fileSystem: FakeFileSystem): PdfRenderer {
  return {
    async renderPdf(html) {
      const path = `${fileSystem.temporaryDirectory}/output.pdf`;
      await fileSystem.writeTextFile(path, html);
      return path;
    },
  };
}
