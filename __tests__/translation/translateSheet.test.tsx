import { act, fireEvent, screen } from '@testing-library/react-native';
import { getBodyInput, renderEditor, typeBody } from '../../test/editorSteps';
import {
  advanceTime,
  pressButton,
  pressByRole,
  relaunchApp,
} from '../../test/renderApp';
import { startTranslation } from '../../test/sharingSteps';

async function selectTarget(name: RegExp) {
  await pressButton(/^Translate to/);
  await pressByRole('radio', name);
}

test('opening the sheet and choosing a language sends no text', async () => {
  const services = await renderEditor();
  await pressButton('Translate');
  await selectTarget(/French/);
  expect(services.translator.requests).toEqual([]);
});

test('Translate sends the current body without the title', async () => {
  const services = await renderEditor({ title: 'Biology', language: 'de-DE' });
  await typeBody('Zellen');
  await startTranslation();
  expect(services.translator.requests).toEqual([
    { text: 'Zellen', source: 'de', target: 'en' },
  ]);
});

test('a preview does not change the note', async () => {
  await renderEditor({ body: 'Cells' });
  await startTranslation();
  expect(screen.getByText('[es] Cells')).toBeOnTheScreen();
  await pressButton('Dismiss');
  expect(getBodyInput()).toHaveDisplayValue('Cells');
});

test('a free user can replace the text with its translation', async () => {
  await renderEditor({ body: 'Cells' }, { entitlement: 'none' });
  await startTranslation();
  await pressButton('Replace');
  expect(getBodyInput()).toHaveDisplayValue('[es] Cells');
});

test('Add below is confirmed', async () => {
  await renderEditor();
  await startTranslation();
  await pressButton('Add below');
  expect(screen.getByText(/Translation added below/)).toBeOnTheScreen();
});

test('a double tap on Add below appends the translation once', async () => {
  await renderEditor({ body: 'Cells' });
  await startTranslation();
  const button = screen.getByRole('button', { name: 'Add below' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(getBodyInput()).toHaveDisplayValue(/^Cells\s+—+\s+\[es\] Cells$/);
});

test('a double tap on Translate neither repeats nor cancels the request', async () => {
  const services = await renderEditor({ body: 'Cells' });
  services.translator.delayMs = 2000;
  await startTranslation();
  await pressButton('Translating…');
  await advanceTime(2000);
  expect(services.translator.requests).toHaveLength(1);
  expect(screen.getByText('[es] Cells')).toBeOnTheScreen();
});

test('the source can be left to detection', async () => {
  const services = await renderEditor();
  await pressButton('Translate');
  await pressButton('Translate from: English');
  await pressByRole('radio', 'Detect language');
  await pressButton('Translate');
  expect(services.translator.requests).toMatchObject([{ source: 'auto' }]);
});

test('the target is remembered after a relaunch', async () => {
  const services = await renderEditor();
  await pressButton('Translate');
  await selectTarget(/Japanese/);
  await relaunchApp(services);
  await pressButton(/^Unsaved/);
  await pressButton('Translate');
  expect(
    screen.getByRole('button', { name: 'Translate to: Japanese' }),
  ).toBeOnTheScreen();
});

test('choosing another target discards the preview', async () => {
  await renderEditor({ body: 'Cells' });
  await startTranslation();
  await selectTarget(/French/);
  expect(screen.queryByText('[es] Cells')).toBeNull();
});

test('choosing the same target keeps the preview', async () => {
  await renderEditor({ body: 'Cells' });
  await startTranslation();
  await selectTarget(/Spanish/);
  expect(screen.getByText('[es] Cells')).toBeOnTheScreen();
});
