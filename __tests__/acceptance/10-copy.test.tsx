import { screen } from '@testing-library/react-native';
import { renderEditor } from '../../test/editorSteps';
import { pressButton } from '../../test/renderApp';

test('acceptance check 10: Copy', async () => {
  const body = 'Glycolysis comes first.\n\n'.repeat(8000);
  const services = await renderEditor({ body }, { entitlement: 'none' });

  await pressButton('Copy');

  expect(services.clipboard.text).toBe(body);
  expect(screen.getByText('Copied to clipboard')).toBeOnTheScreen();
});
