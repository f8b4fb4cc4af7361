import { act } from '@testing-library/react-native';
import type { SpeechEvent } from '../src/services/speech/types';
import { advanceTime, openDeepLink, pressButton, renderApp } from './renderApp';
import type { TestServices } from './testServices';

export async function renderRecordScreen(
  options?: Parameters<typeof renderApp>[0],
) {
  const services = await renderApp(options);
  await openDeepLink('sayleaf://record');
  return services;
}

export async function emitSpeechEvent(
  services: TestServices,
  event: SpeechEvent,
) {
  await act(async () => services.speech.emitEvent(event));
  await advanceTime();
}

/** From an idle Record screen: starts a recording and leaves `text` as its partial result. */
export async function startSpeaking(services: TestServices, text: string) {
  await pressButton('Start');
  await emitSpeechEvent(services, { type: 'partial', text });
}

/** From an idle Record screen: Start, speak, Stop. */
export async function recordText(services: TestServices, text: string) {
  await startSpeaking(services, text);
  await pressButton('Stop');
}
