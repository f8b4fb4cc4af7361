import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../test/renderApp';
import { createTestServices } from '../../test/testServices';

async function launchWithUnreadableDatabase() {
  const services = createTestServices();
  const openConnection = jest
    .spyOn(services.sqlite, 'openConnection')
    .mockRejectedValue(new Error('unable to open database file'));
  await renderApp({ services });
  return openConnection;
}

test('launch does not wait for the database', async () => {
  const services = createTestServices();
  services.sqlite.openConnection = () => new Promise(() => {});
  await renderApp({ services });
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a database that cannot be opened is explained', async () => {
  await launchWithUnreadableDatabase();
  expect(
    screen.getByRole('heading', { name: 'Your library could not be opened' }),
  ).toBeOnTheScreen();
});

test('a database with a newer schema is explained', async () => {
  const services = createTestServices();
  const connection = await services.sqlite.openConnection();
  await connection.executeScript('PRAGMA user_version = 1000');
  await renderApp({ services });
  expect(
    screen.getByRole('heading', {
      name: 'Update Sayleaf to open your library',
    }),
  ).toBeOnTheScreen();
});

test('Try again opens the app once the database opens', async () => {
  const openConnection = await launchWithUnreadableDatabase();
  openConnection.mockRestore();
  await pressButton('Try again');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('the user can continue without the library', async () => {
  await launchWithUnreadableDatabase();
  await pressButton('Continue without the library');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
