import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { createTestServices } from '../../test/testServices';

describe('unreadable settings', () => {
  function renderWithUnreadableSettings() {
    const services = createTestServices();
    services.settingsStorage.setString('settings', '{');
    return renderApp({ services });
  }

  test('are reported', async () => {
    await renderWithUnreadableSettings();
    expect(screen.getByText(/settings could not be read/)).toBeOnTheScreen();
  });

  test('turn analytics off, since they may have held an opt-out', async () => {
    const services = await renderWithUnreadableSettings();
    expect(services.analytics.events).toEqual([]);
  });
});
