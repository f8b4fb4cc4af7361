import { screen } from '@testing-library/react-native';
import { getBodyInput, renderEditor } from '../../test/editorSteps';
import { advanceTime, pressButton } from '../../test/renderApp';
import { startTranslation } from '../../test/sharingSteps';

const OFFLINE_MESSAGE = 'Translation unavailable offline';
const FAILURE_MESSAGE = 'Translation failed, try again';

test.each(['timeout', 'error'] as const)(
  'outcome %s shows the failure and leaves the text unchanged',
  async outcome => {
    const services = await renderEditor({ body: 'Cells' });
    services.translator.outcome = outcome;
    await startTranslation();
    await advanceTime(20_000);
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    await pressButton('Dismiss');
    expect(getBodyInput()).toHaveDisplayValue('Cells');
  },
);

test('offline, not even the language list is requested', async () => {
  const services = await renderEditor();
  const getCapabilities = jest.spyOn(services.translator, 'getCapabilities');
  services.network.isOnline = false;
  await pressButton('Translate');
  expect(getCapabilities).not.toHaveBeenCalled();
});

test('Try again after opening offline reconnects without sending text', async () => {
  const services = await renderEditor();
  services.network.isOnline = false;
  await pressButton('Translate');
  services.network.isOnline = true;
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Translate' })).toBeEnabled();
  expect(services.translator.requests).toEqual([]);
});

test('connectivity is checked each time that the sheet opens', async () => {
  const services = await renderEditor();
  await pressButton('Translate');
  await pressButton('Dismiss');
  services.network.isOnline = false;
  await pressButton('Translate');
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test('a connection lost while the sheet is open is reported as offline', async () => {
  const services = await renderEditor();
  await pressButton('Translate');
  services.network.isOnline = false;
  await pressButton('Translate');
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test('a language list that cannot be loaded shows the failure', async () => {
  const services = await renderEditor();
  jest
    .spyOn(services.translator, 'getCapabilities')
    .mockRejectedValue(new Error());
  await pressButton('Translate');
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test.each([
  [true, 'Translation is not available in this version'],
  [false, OFFLINE_MESSAGE],
])(
  'without an endpoint, isOnline %s shows "%s"',
  async (isOnline, expectedMessage) => {
    const services = await renderEditor();
    services.translator.isConfigured = false;
    services.network.isOnline = isOnline;
    await pressButton('Translate');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

test.each([
  ['success', true],
  ['error', false],
] as const)(
  'outcome %s is tracked as isSuccessful %s',
  async (outcome, isSuccessful) => {
    const services = await renderEditor();
    services.translator.outcome = outcome;
    await startTranslation();
    expect(services.analytics.events.at(-1)).toEqual({
      name: 'translation_finished',
      props: { isSuccessful },
    });
  },
);
