import { generatePDF } from 'react-native-html-to-pdf';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout';
import { createSerialQueue } from '../../utils/serialQueue';
import { PAGE_MARGIN, PAPER_DIMENSIONS } from './paper';
import type { PdfRenderer } from './types';

// On iOS the library never settles if its web view fails. On Android it rejects after 30 s.
const RENDER_TIMEOUT_MS = 60_000;

export function createPdfRendererAdapter(): PdfRenderer {
  // The library converts one document at a time.
  const enqueueTask = createSerialQueue();
  return {
    async renderPdf(html, paperSize) {
      const options = {
        html,
        ...PAPER_DIMENSIONS[paperSize],
        // Only iOS reads these two. Android takes its margins from the CSS @page rule.
        padding: PAGE_MARGIN,
        bgColor: '#FFFFFF',
      };
      const { filePath } = await enqueueTask(() =>
        rejectAfterTimeout(generatePDF(options), RENDER_TIMEOUT_MS),
      );
      return filePath;
    },
  };
}
