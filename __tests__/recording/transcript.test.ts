import {
  EMPTY_TRANSCRIPT,
  getTranscriptText,
  MAX_PARAGRAPH_LENGTH,
  PARAGRAPH_PAUSE_MS,
  reduceTranscript,
} from '../../src/recording/transcript';

function transcribeUtterances(utterances: string[], intervalMs = 1000) {
  return getTranscriptText(
    utterances.reduce(
      (transcript, text, index) =>
        reduceTranscript(
          transcript,
          { type: 'final', text },
          index * intervalMs,
        ),
      EMPTY_TRANSCRIPT,
    ),
  );
}

test.each([
  ['English', ['It rains.', 'We stay.'], 'It rains. We stay.'],
  ['Chinese', ['今天下雨。', '我们不去'], '今天下雨。我们不去'],
  ['Japanese', ['雨です', 'ここにいます'], '雨ですここにいます'],
  ['Korean', ['비가 와요', '여기 있어요'], '비가 와요 여기 있어요'],
])('joins %s utterances', (_language, utterances, expected) => {
  expect(transcribeUtterances(utterances)).toBe(expected);
});

test('a long pause starts a paragraph', () => {
  expect(transcribeUtterances(['One.', 'Two.'], PARAGRAPH_PAUSE_MS)).toBe(
    'One.\n\nTwo.',
  );
});

test('a pause is measured from the last word, not from a late final result', () => {
  let transcript = reduceTranscript(
    EMPTY_TRANSCRIPT,
    { type: 'partial', text: 'One' },
    0,
  );
  transcript = reduceTranscript(
    transcript,
    { type: 'final', text: 'One.' },
    PARAGRAPH_PAUSE_MS,
  );
  transcript = reduceTranscript(
    transcript,
    { type: 'partial', text: 'Two' },
    PARAGRAPH_PAUSE_MS,
  );
  expect(getTranscriptText(transcript)).toBe('One.\n\nTwo');
});

test.each([
  ['sentences', 'The rate rises with heat.', /heat\.$/],
  ['words without punctuation', 'mitochondria', /mitochondria$/],
  ['characters without spaces', '𠮷', /^(𠮷)+$/u],
])('long speech is divided between %s', (_name, utterance, pattern) => {
  const paragraphs = transcribeUtterances(
    Array<string>(700).fill(utterance),
  ).split('\n\n');
  for (const paragraph of paragraphs) {
    expect(paragraph.length).toBeLessThanOrEqual(MAX_PARAGRAPH_LENGTH);
    expect(paragraph).toMatch(pattern);
  }
});
