import { fireEventAsync, screen } from '@testing-library/react-native';
import { getBodyInput } from '../../test/editorSteps';
import { pressButton } from '../../test/renderApp';
import { capturePages, renderScan } from '../../test/scanSteps';

test('acceptance check 4: Multi-page order', async () => {
  const services = await renderScan();
  await capturePages(services, ['First', 'Second', 'Third'], 'Scan document');

  await fireEventAsync(
    screen.getByRole('button', { name: 'Page 1' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'moveLater' } },
  );
  await pressButton('Extract text');

  expect(getBodyInput()).toHaveDisplayValue('Second\n\nFirst\n\nThird', {
    normalizer: text => text,
  });
});
