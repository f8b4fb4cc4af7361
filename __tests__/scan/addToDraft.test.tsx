import { readDrafts } from '../../test/drafts';
import { getBodyInput, renderEditor, saveNote } from '../../test/editorSteps';
import { readNotes } from '../../test/library';
import { pressButton, pressTab, relaunchApp } from '../../test/renderApp';
import { capturePages } from '../../test/scanSteps';

async function openScanFromEditor() {
  await pressButton('Add');
  await pressButton(/^Scan pages/);
}

async function renderEditorWithUnfinishedScan() {
  const services = await renderEditor({ body: 'Lecture' });
  await openScanFromEditor();
  await capturePages(services, ['Whiteboard']);
  await pressButton('Back');
  await pressButton('Keep for later');
  return services;
}

async function finishScanFromHome() {
  await pressTab('Home');
  await pressButton(/^Unfinished scan/);
  await pressButton('Extract text');
}

test('Add continues the unfinished scan of the draft and returns to its Editor', async () => {
  await renderEditorWithUnfinishedScan();
  await openScanFromEditor();
  await pressButton('Extract text');
  expect(getBodyInput()).toHaveDisplayValue('Lecture\n\nWhiteboard');
});

test('continuing from Home appends to the draft', async () => {
  const services = await renderEditorWithUnfinishedScan();
  await relaunchApp(services);
  await finishScanFromHome();
  expect(getBodyInput()).toHaveDisplayValue('Lecture\n\nWhiteboard');
});

test('a scan whose draft was saved first becomes a separate note', async () => {
  const services = await renderEditorWithUnfinishedScan();
  await saveNote();
  await finishScanFromHome();
  await saveNote();
  expect(await readNotes(services)).toMatchObject([
    { body: 'Lecture' },
    { body: 'Whiteboard' },
  ]);
});

test('a scan whose draft was discarded becomes a new draft', async () => {
  const services = await renderEditorWithUnfinishedScan();
  await pressButton('Back');
  await pressButton('Discard');
  await finishScanFromHome();
  expect(readDrafts(services)).toMatchObject([{ body: 'Whiteboard' }]);
});
