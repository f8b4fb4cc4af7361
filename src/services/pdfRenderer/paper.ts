// Lengths are in points (1/72 inch). Android's renderer accepts only integers.
export const PAPER_DIMENSIONS = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
export const PAGE_MARGIN = 54;

export type PaperSize = keyof typeof PAPER_DIMENSIONS;

export function addPageMarginRule(html: string): string {
  const style = `<style>@page { margin: ${PAGE_MARGIN}pt; }</style>`;
  return html.replace('</head>', `${style}</head>`);
}
