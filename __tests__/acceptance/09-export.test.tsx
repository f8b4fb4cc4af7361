import { renderEditor } from '../../test/editorSteps';
import { exportPdf, exportTxt, readSharedFiles } from '../../test/sharingSteps';

test('acceptance check 9: Export', async () => {
  const services = await renderEditor({
    title: 'Biology L3',
    body: 'Glycolysis comes first.',
    createdAt: '2026-01-05T18:00:00.000Z',
  });

  await exportTxt();
  await exportPdf();

  expect(readSharedFiles(services)).toMatchObject([
    {
      fileName: 'Biology L3 2026-01-05.txt',
      mimeType: 'text/plain',
      content: 'Biology L3\n\nGlycolysis comes first.',
    },
    { fileName: 'Biology L3 2026-01-05.pdf', mimeType: 'application/pdf' },
  ]);
  expect(services.pdfRenderer.requests[0]?.html).toContain(
    'Glycolysis comes first.',
  );
});
