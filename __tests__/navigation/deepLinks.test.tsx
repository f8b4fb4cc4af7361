import { screen } from '@testing-library/react-native';
import {
  openDeepLink,
  pressAndroidBack,
  pressTab,
  renderApp,
} from '../../test/renderApp';

test('a tab opens its screen', async () => {
  await renderApp();
  await pressTab('Settings');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test.each([
  ['sayleaf://record', 'Record'],
  ['sayleaf://scan', 'Scan'],
  ['sayleaf://library', 'Library'],
])('%s opens %s', async (url, title) => {
  await renderApp();
  await openDeepLink(url);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('going back from a linked screen opens Home', async () => {
  const services = await renderApp();
  await openDeepLink('sayleaf://record');
  await pressAndroidBack(services);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
