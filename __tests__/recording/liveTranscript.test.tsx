import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import * as textModule from '../../src/components/Text';
import { PARAGRAPH_PAUSE_MS } from '../../src/recording/transcript';
import { lightPalette } from '../../src/theme';
import { emitSpeechEvent, renderRecordScreen } from '../../test/recordingSteps';
import { advanceTime, pressButton } from '../../test/renderApp';

const renderText = jest.spyOn(textModule, 'Text');
const scrollToEnd = jest.spyOn(ScrollView.prototype, 'scrollToEnd');

async function recordParagraphs() {
  const services = await renderRecordScreen();
  await pressButton('Start');
  for (const text of ['First.', 'Second.', 'Third.']) {
    await advanceTime(PARAGRAPH_PAUSE_MS);
    await emitSpeechEvent(services, { type: 'final', text });
  }
  renderText.mockClear();
  scrollToEnd.mockClear();
  return services;
}

function scrollTo(y: number) {
  fireEvent.scroll(screen.getByText('First.'), {
    nativeEvent: {
      contentOffset: { y },
      contentSize: { height: 1500 },
      layoutMeasurement: { height: 500 },
    },
  });
}

const growContent = () =>
  fireEvent(screen.getByText('First.'), 'contentSizeChange', 300, 1600);

test('a partial result renders only the last paragraph', async () => {
  const services = await recordParagraphs();
  await emitSpeechEvent(services, { type: 'partial', text: 'And' });
  expect(renderText.mock.calls.map(([props]) => props.children)).toEqual([
    ['Third. ', expect.anything()],
    'And',
  ]);
});

test('a level renders no text', async () => {
  const { speech } = await recordParagraphs();
  await act(async () => speech.emitLevel(0.5));
  expect(renderText).not.toHaveBeenCalled();
});

test('pending words are tinted', async () => {
  const services = await recordParagraphs();
  await emitSpeechEvent(services, { type: 'partial', text: 'And' });
  expect(screen.getByText('And')).toHaveStyle({ color: lightPalette.primary });
});

test('the transcript follows new words', async () => {
  await recordParagraphs();
  growContent();
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test('scrolling up stops following until "Jump to latest"', async () => {
  await recordParagraphs();
  scrollTo(1000);
  scrollTo(600);
  growContent();
  expect(scrollToEnd).not.toHaveBeenCalled();
  await pressButton('Jump to latest');
  growContent();
  expect(scrollToEnd).toHaveBeenCalledTimes(2);
});
