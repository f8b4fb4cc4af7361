import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../test/renderApp';

test('acceptance check 11: Denied microphone', async () => {
  const services = await renderApp();
  services.permissions.deniedPermissions.add('microphone');

  await pressButton(/^Record/);

  expect(
    screen.getByRole('heading', { name: 'Microphone is off' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/needs the microphone to turn speech into text/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  await pressButton('Open Settings');
  expect(services.permissions.openSettingsCount).toBe(1);
});
