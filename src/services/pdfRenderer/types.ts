import type { PaperSize } from './paper';

export interface PdfRenderer {
  /**
   * `html` is a complete document without page margins. Resolves to the path of
   * a PDF file in `FileSystem.temporaryDirectory`.
   */
  renderPdf(html: string, paperSize: PaperSize): Promise<string>;
}
