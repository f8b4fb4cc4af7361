import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { createNoteHtml } from '../../src/export/noteHtml';
import { createPdfRendererAdapter } from '../../src/services/pdfRenderer/pdfRendererAdapter';
import { createNote } from '../../test/library';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .mocked(generatePDF)
    .mockReset()
    .mockResolvedValue({ filePath: '/temporary/1.pdf' });
});

function stallNextConversion() {
  jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => {}));
}

async function getConversionOptions(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  await createPdfRendererAdapter().renderPdf(
    createNoteHtml(createNote()),
    'a4',
  );
  return jest.mocked(generatePDF).mock.lastCall?.[0];
}

test.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
] as const)('%s is %i by %i points', async (paperSize, width, height) => {
  await createPdfRendererAdapter().renderPdf('<p>', paperSize);
  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ width, height }),
  );
});

test('iOS gets a white page', async () => {
  expect(await getConversionOptions('ios')).toMatchObject({
    bgColor: '#FFFFFF',
  });
});

test('iOS gets its margins only as padding', async () => {
  const options = await getConversionOptions('ios');
  expect(options?.padding).toBe(54);
  expect(options?.html).not.toContain('@page');
});

test('Android gets its margins as a CSS rule', async () => {
  const options = await getConversionOptions('android');
  expect(options?.html).toContain('@page { margin: 54pt; }');
});

test('a second conversion waits for the first', async () => {
  stallNextConversion();
  const renderer = createPdfRendererAdapter();
  void renderer.renderPdf('first', 'a4');
  void renderer.renderPdf('second', 'a4');
  await jest.advanceTimersByTimeAsync(1000);
  jest.clearAllTimers();
  expect(generatePDF).toHaveBeenCalledTimes(1);
});

test('a stalled conversion times out and the next one runs', async () => {
  stallNextConversion();
  const renderer = createPdfRendererAdapter();
  const results = Promise.allSettled([
    renderer.renderPdf('first', 'a4'),
    renderer.renderPdf('second', 'a4'),
  ]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await results).toMatchObject([
    { status: 'rejected' },
    { status: 'fulfilled', value: '/temporary/1.pdf' },
  ]);
});

test('the patched Android module logs neither its options nor the HTML', () => {
  const source = readFileSync(
    'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
    'utf8',
  );
  expect(source).not.toMatch(/Log\.\w\(.*\$\{?(options|htmlString)/);
});
