import { pressButton } from './renderApp';
import type { TestServices } from './testServices';

type CaptureOption = 'Scan document' | 'Take a photo' | 'Import photos';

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
