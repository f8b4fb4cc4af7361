import { screen } from '@testing-library/react-native';
import { emitSpeechEvent } from '../../test/recordingSteps';
import { advanceTime, pressButton, renderApp } from '../../test/renderApp';

test('acceptance check 2: Free session length', async () => {
  const services = await renderApp();
  await pressButton(/^Record/);
  await pressButton('Start');
  const sentences = Array.from(
    { length: 20 },
    (_, index) => `Sentence ${index + 1}.`,
  );

  for (const text of sentences) {
    await emitSpeechEvent(services, { type: 'final', text });
    await advanceTime(2900);
  }
  expect(screen.getByRole('timer')).toHaveTextContent('0:59');
  await advanceTime(1000);

  expect(services.speech.isRunning()).toBe(false);
  expect(
    await screen.findByDisplayValue(sentences.join(' ')),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Free recordings stop at 60 seconds.'),
  ).toBeOnTheScreen();
  await pressButton('Get Pro');
  expect(
    await screen.findByRole('button', { name: /^Subscribe for/ }),
  ).toBeOnTheScreen();
});
