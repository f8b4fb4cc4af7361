import { screen } from '@testing-library/react-native';
import { readDrafts } from '../../test/drafts';
import { renderEditor } from '../../test/editorSteps';
import { advanceTime, pressButton } from '../../test/renderApp';
import { startTranslation } from '../../test/sharingSteps';
import type { TestServices } from '../../test/testServices';

const REQUEST_DURATION_MS = 1000;
const FIRST = 'a'.repeat(15_000);
const SECOND = 'b'.repeat(15_000);
const THIRD = 'c'.repeat(15_000);
const EXPECTED_TRANSLATION = `[es] ${FIRST}\n\n[es] ${SECOND}\n\n\n  [es] ${THIRD}`;

async function startThreePartTranslation() {
  const services = await renderEditor({
    body: `${FIRST}\n\n${SECOND}\n\n\n  ${THIRD}`,
  });
  services.translator.delayMs = REQUEST_DURATION_MS;
  await startTranslation();
  return services;
}

const listSentTexts = (services: TestServices) =>
  services.translator.requests.map(request => request.text);

test('a long text is sent in parts that end at paragraph breaks', async () => {
  const services = await startThreePartTranslation();
  await advanceTime(3 * REQUEST_DURATION_MS);
  expect(listSentTexts(services)).toEqual([FIRST, SECOND, THIRD]);
});

test('the parts are joined in order with their original separators', async () => {
  const services = await startThreePartTranslation();
  await advanceTime(3 * REQUEST_DURATION_MS);
  await pressButton('Replace');
  expect(readDrafts(services)[0]?.body).toBe(EXPECTED_TRANSLATION);
});

test('the sheet shows which part is being translated', async () => {
  await startThreePartTranslation();
  await advanceTime(REQUEST_DURATION_MS);
  expect(screen.getByText('Translating part 2 of 3')).toBeOnTheScreen();
});

test('the screen stays awake until the last part is translated', async () => {
  const services = await startThreePartTranslation();
  expect(services.device.isScreenKeptAwake).toBe(true);
  await advanceTime(3 * REQUEST_DURATION_MS);
  expect(services.device.isScreenKeptAwake).toBe(false);
});

test.each(['Cancel', 'Dismiss'])('%s sends no further part', async name => {
  const services = await startThreePartTranslation();
  await pressButton(name);
  await advanceTime(3 * REQUEST_DURATION_MS);
  expect(listSentTexts(services)).toEqual([FIRST]);
});

test('Cancel returns to the Translate button', async () => {
  await startThreePartTranslation();
  await pressButton('Cancel');
  expect(screen.getByRole('button', { name: 'Translate' })).toBeEnabled();
});

test('nothing can be applied if one part fails', async () => {
  const services = await startThreePartTranslation();
  services.translator.outcome = 'error';
  await advanceTime(3 * REQUEST_DURATION_MS);
  expect(screen.getByText('Translation failed, try again')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Replace' })).toBeNull();
});

describe('Try again after the second part failed', () => {
  async function retryTranslation() {
    const services = await startThreePartTranslation();
    services.translator.outcome = 'error';
    await advanceTime(3 * REQUEST_DURATION_MS);
    services.translator.outcome = 'success';
    await pressButton('Try again');
    await advanceTime(3 * REQUEST_DURATION_MS);
    return services;
  }

  test('does not resend the first part', async () => {
    const services = await retryTranslation();
    expect(listSentTexts(services)).toEqual([FIRST, SECOND, SECOND, THIRD]);
  });

  test('gives the whole translation', async () => {
    const services = await retryTranslation();
    await pressButton('Replace');
    expect(readDrafts(services)[0]?.body).toBe(EXPECTED_TRANSLATION);
  });
});

test('a lower limit of the endpoint makes smaller parts', async () => {
  const services = await renderEditor({ body: 'One two. Three four.' });
  services.translator.capabilities.maxRequestLength = 12;
  await startTranslation();
  expect(listSentTexts(services)).toEqual(['One two.', 'Three four.']);
});

test('the translated parts of a Chinese paragraph are joined with a space', async () => {
  const services = await renderEditor({ body: '细胞呼吸。释放能量。' });
  services.translator.capabilities.maxRequestLength = 6;
  jest
    .spyOn(services.translator, 'translate')
    .mockResolvedValueOnce('Cells respire.')
    .mockResolvedValueOnce('Energy is released.');
  await startTranslation();
  expect(
    screen.getByText('Cells respire. Energy is released.'),
  ).toBeOnTheScreen();
});

test('a blank part is not sent', async () => {
  const services = await renderEditor({ body: `One${'\n'.repeat(50_000)}Two` });
  await startTranslation();
  expect(listSentTexts(services)).toEqual(['One', 'Two']);
});

test('the preview of 100 short paragraphs is complete', async () => {
  await renderEditor({ body: `${'Item\n\n'.repeat(99)}Last item` });
  await startTranslation();
  expect(screen.getByText('Last item')).toBeOnTheScreen();
});

test('the preview of 200,000 characters shows only the beginning', async () => {
  await renderEditor({ body: 'word '.repeat(40_000) });
  await startTranslation();
  expect(screen.getAllByText(/^.{0,800} word$/)).toHaveLength(20);
  expect(
    screen.getByText(/This preview shows the beginning/),
  ).toBeOnTheScreen();
});
