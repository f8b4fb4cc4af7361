import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { createNoteHtml } from '../src/export/noteHtml';
import {
  addPageMarginRule,
  PAGE_MARGIN,
  PAPER_DIMENSIONS,
} from '../src/services/pdfRenderer/paper';
import { expect, test } from './preview';

const TITLE = 'Biology <b>L3</b> & C#';
const DATE = 'January 5, 2026';
const MARKUP = '<script>alert("x")</script> &amp; <!-- #1 --> 100%25';
const CHINESE = '细胞呼吸分为三个阶段，每个阶段都释放能量。';
const ARABIC = 'تحتاج كل خلية طاقة';

/** Loads the document that Android's web view prints. */
async function showNote(page: Page, body: string) {
  const createdAt = new Date(DATE).toISOString();
  const content = { title: TITLE, body, language: 'en-US', createdAt };
  await page.setContent(addPageMarginRule(createNoteHtml(content)));
}

/** `pdftotext` is part of poppler-utils. */
async function extractPdfText(page: Page, options: string[] = []) {
  return execFileSync('pdftotext', [...options, '-', '-'], {
    input: await page.pdf({ format: 'A4' }),
    encoding: 'utf8',
  });
}

/** Removes line wrapping and the direction marks that `pdftotext` adds. */
function normalizeText(text: string) {
  return text.normalize('NFKC').replace(/[\s\p{Bidi_Control}]/gu, '');
}

test('the PDF of a long note contains the whole text in order', async ({
  page,
}) => {
  const body = Array.from(
    { length: 1900 },
    (_, index) => `Paragraph ${index}: ${MARKUP}\n${CHINESE}\n${ARABIC}`,
  ).join('\n\n');
  expect(body.length).toBeGreaterThan(200_000);
  await showNote(page, body);
  expect(normalizeText(await extractPdfText(page, ['-layout']))).toBe(
    normalizeText(TITLE + DATE + body),
  );
});

test('a word longer than a page stays inside the margins', async ({ page }) => {
  const body = '0123456789'.repeat(1000);
  const { width, height } = PAPER_DIMENSIONS.a4;
  const cropOptions = `-x ${PAGE_MARGIN} -y ${PAGE_MARGIN} -W ${width - 2 * PAGE_MARGIN} -H ${height - 2 * PAGE_MARGIN}`;
  await showNote(page, body);
  const text = await extractPdfText(page, cropOptions.split(' '));
  expect(normalizeText(text)).toContain(body);
});

test('line breaks, blank lines and indentation are printed', async ({
  page,
}) => {
  await showNote(page, 'First\nSecond\n\n        Indented');
  expect(await extractPdfText(page, ['-layout'])).toMatch(
    /^First\nSecond\n\n+ +Indented$/m,
  );
});

test('each paragraph has its own direction', async ({ page }) => {
  await showNote(page, `${ARABIC}\nGlycolysis`);
  await expect(page.getByText(ARABIC)).toHaveCSS('direction', 'rtl');
  await expect(page.getByText('Glycolysis')).toHaveCSS('direction', 'ltr');
});

test('the page may not load a resource', async ({ page }) => {
  await showNote(page, 'Glycolysis');
  const blockedDirective = await page.evaluate(
    () =>
      new Promise(resolve => {
        document.addEventListener('securitypolicyviolation', event =>
          resolve(event.effectiveDirective),
        );
        new Image().src = 'data:image/png;base64,';
      }),
  );
  expect(blockedDirective).toBe('img-src');
});
