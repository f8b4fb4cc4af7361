import { screen } from '@testing-library/react-native';
import { resolveLanguageChoice } from '../../src/recording/speechLanguage';
import type { SpeechLanguage } from '../../src/services/speech/types';
import {
  emitSpeechEvent,
  renderRecordScreen,
  startSpeaking,
} from '../../test/recordingSteps';
import { advanceTime, pressButton, pressByRole } from '../../test/renderApp';
import { createTestServices } from '../../test/testServices';

const LANGUAGES: SpeechLanguage[] = [
  ...'cmn-Hans-CN cmn-Hant-TW de-AT de-DE en-AU en-GB en-US'
    .split(' ')
    .map(tag => ({ tag, availability: 'installed' as const })),
  { tag: 'en-IN', availability: 'downloadable' },
  { tag: 'ja-JP', availability: 'downloadable' },
];

async function chooseLanguage(name: RegExp) {
  await pressButton(/^Language:/);
  await pressByRole('radio', name);
}

test.each([
  [['en-GB'], 'en-GB'],
  [['en-TW'], 'en-US'],
  [['de-LU'], 'de-DE'],
  [['en-IN'], 'en-US'],
  [['zh-Hant-US'], 'cmn-Hant-TW'],
  [['cy-GB', 'en-GB'], 'en-GB'],
  [['ja-JP', 'en-US'], 'ja-JP'],
])('the device languages %j select %s', (deviceTags, expected) => {
  expect(resolveLanguageChoice(null, deviceTags, LANGUAGES).tag).toBe(expected);
});

test('the Settings default precedes the device language', async () => {
  const { speech } = await renderRecordScreen({
    settings: { defaultLanguage: 'es-ES' },
  });
  await pressButton('Start');
  expect(speech.startedTags).toEqual(['es-ES']);
});

test('an unsupported language offers the supported list', async () => {
  const { speech } = await renderRecordScreen({
    settings: { defaultLanguage: 'th-TH' },
  });
  expect(screen.getByText('Thai isn’t available')).toBeOnTheScreen();
  await pressButton('Choose language');
  await pressByRole('radio', /Español/);
  await pressButton('Start');
  expect(speech.startedTags).toEqual(['es-ES']);
});

test('a phone without a recognizer explains it and can try again', async () => {
  const services = createTestServices();
  jest.spyOn(services.speech, 'getLanguages').mockResolvedValueOnce([]);
  await renderRecordScreen({ services });
  expect(screen.getByText('Speech to text isn’t set up')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('a failing language query is not repeated by itself', async () => {
  const services = createTestServices();
  const getLanguages = jest
    .spyOn(services.speech, 'getLanguages')
    .mockRejectedValue(new Error());
  await renderRecordScreen({ services });
  await advanceTime(1000);
  expect(screen.getByText('Speech to text isn’t set up')).toBeOnTheScreen();
  expect(getLanguages).toHaveBeenCalledTimes(1);
});

test('the language chosen last is listed first', async () => {
  await renderRecordScreen();
  await chooseLanguage(/Español/);
  await pressButton(/^Language:/);
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/Español/);
});

test('a downloadable language is selected after its download', async () => {
  const { speech } = await renderRecordScreen();
  await chooseLanguage(/Deutsch/);
  await pressButton('Start');
  expect(speech.startedTags).toEqual(['de-DE']);
});

test('a failed download is reported in its row', async () => {
  const { speech } = await renderRecordScreen();
  jest.spyOn(speech, 'downloadLanguage').mockRejectedValue(new Error());
  await chooseLanguage(/Deutsch/);
  expect(
    screen.getByRole('radio', { name: /Deutsch.*Download failed/ }),
  ).toBeOnTheScreen();
});

test('Start appears when a scheduled download has finished', async () => {
  const { speech } = await renderRecordScreen({
    settings: { defaultLanguage: 'de-DE' },
  });
  jest.spyOn(speech, 'downloadLanguage').mockResolvedValueOnce('scheduled');
  await pressButton('Download');
  expect(screen.getByText(/Download requested/)).toBeOnTheScreen();
  await speech.downloadLanguage('de-DE');
  await advanceTime(4000);
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('changing the language during a recording keeps the text', async () => {
  const services = await renderRecordScreen();
  await startSpeaking(services, 'Repeat after me.');
  await chooseLanguage(/Español/);
  await emitSpeechEvent(services, { type: 'final', text: 'Buenos días.' });
  expect(services.speech.startedTags).toEqual(['en-US', 'es-ES']);
  expect(screen.getByText('Repeat after me. Buenos días.')).toBeOnTheScreen();
});

test('a recording paused for a missing model resumes in another language', async () => {
  const services = await renderRecordScreen();
  await pressButton('Start');
  await emitSpeechEvent(services, {
    type: 'error',
    code: 'languageUnavailable',
  });
  await pressButton('Change');
  await pressByRole('radio', /Español/);
  expect(services.speech.startedTags).toEqual(['en-US', 'es-ES']);
});
