import { Platform } from 'react-native';
import { generatePDF, type PDFOptions } from 'react-native-html-to-pdf';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout';
import { createSerialQueue } from '../../utils/serialQueue';
import { addPageMarginRule, PAGE_MARGIN, PAPER_DIMENSIONS } from './paper';
import type { PdfRenderer } from './types';

// On iOS the library never settles if its web view fails. On Android it rejects after 30 s.
const RENDER_TIMEOUT_MS = 60_000;

/**
 * Android ignores `padding`. On iOS, a CSS page margin is either ignored or
 * subtracted from the area inside `padding`, depending on the WebKit version.
 */
function getPlatformOptions(html: string): PDFOptions {
  return Platform.OS === 'ios'
    ? { html, padding: PAGE_MARGIN, bgColor: '#FFFFFF' }
    : { html: addPageMarginRule(html) };
}

export function createPdfRendererAdapter(): PdfRenderer {
  // The library converts one document at a time.
  const enqueueTask = createSerialQueue();
  return {
    async renderPdf(html, paperSize) {
      const options = {
        ...getPlatformOptions(html),
        ...PAPER_DIMENSIONS[paperSize],
      };
      const { filePath } = await enqueueTask(() =>
        rejectAfterTimeout(generatePDF(options), RENDER_TIMEOUT_MS),
      );
      return filePath;
    },
  };
}
