import { screen } from '@testing-library/react-native';
import * as draftTitle from '../../src/drafts/draftTitle';
import { getBodyInput, renderEditor, typeBody } from '../../test/editorSteps';
import { advanceTime, pressButton } from '../../test/renderApp';

async function crashEditor() {
  await renderEditor();
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => undefined);
  const failingFunction = jest
    .spyOn(draftTitle, 'createDefaultTitle')
    .mockImplementation(() => {
      throw new Error('Injected render error');
    });
  await typeBody('Typed before the error');
  await advanceTime(1000);
  failingFunction.mockRestore();
}

test('a render error shows the recovery screen', async () => {
  await crashEditor();
  expect(
    screen.getByRole('heading', { name: 'Something went wrong' }),
  ).toBeOnTheScreen();
});

test('"Try again" returns to the app with the draft intact', async () => {
  await crashEditor();
  await pressButton('Try again');
  await pressButton(/^Unsaved/);
  expect(getBodyInput()).toHaveDisplayValue('Typed before the error');
});
