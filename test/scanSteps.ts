import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from './renderApp';
import type { TestServices } from './testServices';

type CaptureOption = 'Scan document' | 'Take a photo' | 'Import photos';

/** Launches the app and opens Scan from Home. */
export async function renderScan(
  options: Parameters<typeof renderApp>[0] = { entitlement: 'active' },
) {
  const services = await renderApp(options);
  await pressButton('Scan');
  return services;
}

export const queryHeading = (name: string) =>
  screen.queryByRole('heading', { name });

/** The content of every file on the device, in any directory. */
export const listFileContents = (services: TestServices) => [
  ...services.fileSystem.files.values(),
];

export const createPageTexts = (pageCount: number) =>
  Array.from({ length: pageCount }, (_value, index) => `Text ${index + 1}`);

/** Presses a capture option, which returns one image for each of `pageTexts`. */
export async function capturePages(
  services: TestServices,
  pageTexts: (string | null)[],
  option: CaptureOption = 'Import photos',
) {
  services.scanner.nextImages = pageTexts;
  await pressButton(new RegExp(`^${option}`));
}

/**
 * Goes from the Scan options to the Editor. If every text is empty, Scan
 * stops at "No text found" and the caller presses "Continue".
 */
export async function importPages(services: TestServices, pageTexts: string[]) {
  await capturePages(services, pageTexts);
  await pressButton('Extract text');
}
