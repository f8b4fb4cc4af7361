export type PaperSize = 'a4' | 'letter';

export interface PdfRenderer {
  /** Resolves to the path of a temporary PDF file. */
  renderPdf(html: string, paperSize: PaperSize): Promise<string>;
}
