import { screen } from '@testing-library/react-native';
import { queryPaywall } from '../../test/paywallSteps';
import { recordText } from '../../test/recordingSteps';
import { pressButton, renderApp } from '../../test/renderApp';

test('acceptance check 1: Free recording limit', async () => {
  const services = await renderApp();
  for (const text of ['First session', 'Second session', 'Third session']) {
    await pressButton(/^Record/);
    await recordText(services, text);
    await pressButton(/^(Back|Close)$/);
    await pressButton('Discard');
  }

  await pressButton(/^Record/);
  expect(queryPaywall()).toBeOnTheScreen();

  await pressButton('Close');
  expect(screen.getByText('0 recordings left')).toBeOnTheScreen();
});
