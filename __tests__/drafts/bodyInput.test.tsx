import { act, screen } from '@testing-library/react-native';
import { Dimensions, useColorScheme, type ScaledSize } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { App } from '../../App';
import { getBodyInput, renderEditor, typeBody } from '../../test/editorSteps';
import { advanceTime } from '../../test/renderApp';
import type { TestServices } from '../../test/testServices';

const INITIAL_WINDOW = Dimensions.get('window');

const changeWindow = (changes: Partial<ScaledSize>) =>
  act(async () =>
    Dimensions.set({ window: { ...INITIAL_WINDOW, ...changes } }),
  );

let services: TestServices;

beforeEach(async () => {
  jest.mocked(useColorScheme).mockReturnValue('light');
  jest.mocked(useKeyboardState).mockReturnValue(true);
  await changeWindow({});
  services = await renderEditor({ body: 'Initial' });
  await typeBody('Typed');
});

test('typing sends no text back to the native input', async () => {
  await advanceTime(1000);
  expect(getBodyInput()).toHaveProp('defaultValue', 'Initial');
});

test('a change of color scheme resets the native input to the typed text', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');
  await screen.rerenderAsync(<App services={services} />);
  expect(getBodyInput()).toHaveProp('defaultValue', 'Typed');
});

test('a change of font scale resets the native input to the typed text', async () => {
  await changeWindow({ fontScale: 1.5 });
  expect(getBodyInput()).toHaveProp('defaultValue', 'Typed');
});

test('the toolbar stays above the keyboard in portrait', () => {
  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
});

test('the toolbar is hidden while the keyboard is open in landscape', async () => {
  await changeWindow({ width: 844, height: 390 });
  expect(screen.queryByRole('button', { name: 'Copy' })).toBeNull();
});
