import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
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

test('an unknown link leaves the open screen', async () => {
  await renderApp();
  await pressTab('Settings');
  await openDeepLink('sayleaf://unknown');
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

describe('a link that launches the app', () => {
  function launchWithLink(url: string) {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
    return renderApp();
  }

  test('opens its screen', async () => {
    await launchWithLink('sayleaf://record');
    expect(screen.getByRole('heading', { name: 'Record' })).toBeOnTheScreen();
  });

  test('has Home below its screen', async () => {
    await pressAndroidBack(await launchWithLink('sayleaf://record'));
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('opens Home if it names a route without a path', async () => {
    await launchWithLink('sayleaf://Editor');
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
