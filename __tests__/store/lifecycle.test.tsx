import { screen } from '@testing-library/react-native';
import { readDrafts } from '../../test/drafts';
import { renderEditor, typeBody } from '../../test/editorSteps';
import { pressButton, renderApp, setForeground } from '../../test/renderApp';

test('autosave is throttled again after Android recreates the activity', async () => {
  const services = await renderEditor({ body: 'Initial' });
  await setForeground(services, false);
  await screen.unmountAsync();
  await setForeground(services, true);
  await renderApp({ services });
  await pressButton(/^Unsaved/);
  await typeBody('Typed');
  expect(readDrafts(services)).toMatchObject([{ body: 'Initial' }]);
});
