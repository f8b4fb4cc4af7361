import { generatePDF } from 'react-native-html-to-pdf';
import { createSerialQueue } from '../../utils/serialQueue';
import { PAGE_MARGIN, PAPER_DIMENSIONS, type PaperSize } from './paper';
import type { PdfRenderer } from './types';

// On iOS the library never settles if its web view fails. On Android it rejects after 30 s.
const RENDER_TIMEOUT_MS = 60_000;

function generatePdfFile(html: string, paperSize: PaperSize): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF exceeded ${RENDER_TIMEOUT_MS} ms.`)),
      RENDER_TIMEOUT_MS,
    );
    generatePDF({
      html,
      ...PAPER_DIMENSIONS[paperSize],
      // Only iOS reads these two. Android takes its margins from the CSS @page rule.
      padding: PAGE_MARGIN,
      bgColor: '#FFFFFF',
    })
      .then(({ filePath }) => resolve(filePath), reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createPdfRendererAdapter(): PdfRenderer {
  // The library converts one document at a time.
  const enqueueTask = createSerialQueue();
  return {
    renderPdf: (html, paperSize) =>
      enqueueTask(() => generatePdfFile(html, paperSize)),
  };
}
