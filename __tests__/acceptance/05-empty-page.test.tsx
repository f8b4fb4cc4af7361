import { getBodyInput } from '../../test/editorSteps';
import { pressButton } from '../../test/renderApp';
import { capturePages, renderScan } from '../../test/scanSteps';

test('acceptance check 5: Empty page', async () => {
  const services = await renderScan();
  await capturePages(services, [''], 'Scan document');

  await pressButton('Extract text');
  await pressButton('Continue');

  expect(getBodyInput()).toHaveDisplayValue('[No text found on page 1]');
});
