import type { PaperSize } from './paper';

export interface PdfRenderer {
  /** Resolves to the path of a PDF file in `FileSystem.temporaryDirectory`. */
  renderPdf(html: string, paperSize: PaperSize): Promise<string>;
}
