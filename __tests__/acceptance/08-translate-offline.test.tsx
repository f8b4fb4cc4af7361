import { screen } from '@testing-library/react-native';
import { getBodyInput, renderEditor } from '../../test/editorSteps';
import { pressButton } from '../../test/renderApp';

test('acceptance check 8: Translate offline', async () => {
  const services = await renderEditor({ body: 'Glycolysis comes first.' });
  services.network.isOnline = false;

  await pressButton('Translate');

  expect(screen.getByText('Translation unavailable offline')).toBeOnTheScreen();
  expect(services.translator.requests).toEqual([]);
  await pressButton('Dismiss');
  expect(getBodyInput()).toHaveDisplayValue('Glycolysis comes first.');
});
