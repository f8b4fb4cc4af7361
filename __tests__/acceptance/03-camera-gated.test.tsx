import { getBodyInput } from '../../test/editorSteps';
import { queryPaywall } from '../../test/paywallSteps';
import { pressButton } from '../../test/renderApp';
import { importPages, renderScan } from '../../test/scanSteps';

test('acceptance check 3: Camera gated', async () => {
  const services = await renderScan({ entitlement: 'none' });

  await pressButton('Scan document, Pro');

  expect(queryPaywall()).toBeOnTheScreen();
  expect(services.scanner.launchCount).toBe(0);

  await pressButton('Close');
  await importPages(services, ['Glycolysis needs no oxygen.']);

  expect(getBodyInput()).toHaveDisplayValue('Glycolysis needs no oxygen.');
});
