const PAGE_WIDTH = 900;
const PAGE_HEIGHT = 1220;
const MARGIN = 84;
const LINE_HEIGHT = 50;

const SAMPLE_PAGES = [
  `Handout 3: Respiration
Cells turn glucose into energy that they can use. It
happens in three stages, and each one hands its
products to the next.

Glycolysis comes first. It takes place outside the
mitochondria and needs no oxygen. One glucose
molecule gives two pyruvate and two ATP.

Before the seminar, sketch a mitochondrion and
label the place where each stage happens.`,
  `The Krebs cycle
Pyruvate moves into the mitochondria, where the
cycle strips it of electrons and releases its carbon
as carbon dioxide.

Each turn of the cycle gives:
1. Three NADH
2. One ATP
3. Two molecules of carbon dioxide`,
  `Electron transport
The electrons pass along a chain of proteins in the
inner membrane. Each step pumps protons across
it, and their return drives ATP synthase.

Oxygen accepts the electrons at the end of the
chain and forms water. This will be on the exam.`,
];

export const SAMPLE_PAGE_COUNT = SAMPLE_PAGES.length;

/** Resolves to a PNG image. `pageIndex` wraps around after the last page. */
export function drawSamplePage(pageIndex: number): Promise<Blob> {
  const canvas = new OffscreenCanvas(PAGE_WIDTH, PAGE_HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context.');
  }
  context.fillStyle = '#FDFCF8';
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  context.fillStyle = '#222222';
  SAMPLE_PAGES[pageIndex % SAMPLE_PAGE_COUNT]
    ?.split('\n')
    .forEach((line, index) => {
      const isTitle = index === 0;
      context.font = isTitle ? 'bold 46px serif' : '32px serif';
      const baseline = MARGIN + LINE_HEIGHT * (isTitle ? 1.4 : index + 2);
      context.fillText(line, MARGIN, baseline, PAGE_WIDTH - 2 * MARGIN);
    });
  return canvas.convertToBlob();
}
