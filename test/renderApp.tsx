import {
  act,
  renderAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { App } from '../App';
import {
  createServicesAfterKill,
  createTestServices,
  seedUserState,
  type TestServices,
  type UserState,
} from './testServices';

setUpTests();

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];
let backListeners: BackListener[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, listener) => {
      backListeners.unshift(listener);
      return {
        remove: () =>
          (backListeners = backListeners.filter(other => other !== listener)),
      };
    });
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Renders the whole app on fake timers, with the real navigator, store, strings and SQL. */
export async function renderApp({
  services = createTestServices(),
  ...userState
}: UserState & { services?: TestServices } = {}) {
  await seedUserState(services, userState);
  await renderAsync(<App services={services} />);
  await advanceTime();
  return services;
}

/** Kills the process, with no chance to flush, and launches the app again. */
export async function relaunchApp(services: TestServices) {
  const nextServices = createServicesAfterKill(services);
  await screen.unmountAsync();
  jest.clearAllTimers();
  return renderApp({ services: nextServices });
}

/** The default duration lets pending promises, queries and animation frames finish. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressByRole(role: string, name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await userEvent.press(element);
  await advanceTime();
}

export const pressButton = (name: string | RegExp) =>
  pressByRole('button', name);
export const pressTab = (name: string) => pressByRole('tab', name);

/** An open sheet or dialog receives the press before the navigator. */
export async function pressAndroidBack(services: TestServices) {
  await act(
    async () =>
      services.device.pressBackButton() ||
      backListeners.some(listener =>
        listener({ type: 'hardwareBackPress', timeStamp: 0 }),
      ),
  );
  await advanceTime();
}

export async function openDeepLink(url: string) {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  await act(async () => listener?.({ url }));
  await advanceTime();
}

export async function setForeground(
  services: TestServices,
  isInForeground: boolean,
) {
  await act(async () => services.device.setForeground(isInForeground));
  await advanceTime();
}
