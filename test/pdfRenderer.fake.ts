import type { PaperSize } from '../src/services/pdfRenderer/paper';
import type { PdfRenderer } from '../src/services/pdfRenderer/types';
import type { FakeFileSystem } from './fileSystem.fake';

export interface FakePdfRenderer extends PdfRenderer {
  delayMs: number;
  isFailing: boolean;
  requests: { html: string; paperSize: PaperSize }[];
}

/** The file that it writes contains the HTML. */
export function createFakePdfRenderer(
  fileSystem: FakeFileSystem,
  { delayMs = 0, isFailing = false } = {},
): FakePdfRenderer {
  const renderer: FakePdfRenderer = {
    delayMs,
    isFailing,
    requests: [],
    async renderPdf(html, paperSize) {
      const requestCount = renderer.requests.push({ html, paperSize });
      if (renderer.delayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, renderer.delayMs));
      }
      if (renderer.isFailing) {
        throw new Error('renderPdf failed because isFailing is true.');
      }
      const path = `${fileSystem.temporaryDirectory}/${requestCount}.pdf`;
      await fileSystem.writeTextFile(path, html);
      return path;
    },
  };
  return renderer;
}
