import { screen } from '@testing-library/react-native';
import { renderEditor } from '../../test/editorSteps';
import {
  advanceTime,
  openDeepLink,
  pressAndroidBack,
  pressButton,
} from '../../test/renderApp';

test('a snackbar shows above an open sheet', async () => {
  await renderEditor();
  await pressButton('Copy');
  await pressButton('Add');
  expect(screen.getByText(/copied/i)).toBeOnTheScreen();
});

test('a snackbar closes after four seconds', async () => {
  await renderEditor();
  await pressButton('Copy');
  await advanceTime(4000);
  expect(screen.queryByText(/copied/i)).toBeNull();
});

test("Android's back button closes only the top overlay", async () => {
  const services = await renderEditor();
  await pressButton('Add');
  await openDeepLink('sayleaf://library');
  await pressAndroidBack(services);
  expect(
    screen.getByRole('heading', { name: 'Add to this note' }),
  ).toBeOnTheScreen();
});

test('the scrim takes no press directly after a sheet opens', async () => {
  await renderEditor();
  await pressButton('Add');
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
});
