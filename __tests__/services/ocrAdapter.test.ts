import { TextRecognition } from '../../modules/text-recognition';
import { createOcrAdapter } from '../../src/services/ocr/ocrAdapter';
import { parseLayout } from '../../test/pageLayouts';

jest.mock('../../modules/text-recognition', () => ({
  TextRecognition: {
    getSupportedLanguages: jest.fn(),
    recognizeLines: jest.fn(),
  },
}));

const IMAGE_URI = 'file:///pages/1.jpeg';
const nativeModule = jest.mocked(TextRecognition);
const ocr = createOcrAdapter();

beforeEach(() => {
  nativeModule.getSupportedLanguages.mockResolvedValue([
    'en-US',
    'zh-Hans',
    'zh-Hant',
    'vi-VT',
  ]);
  nativeModule.recognizeLines.mockReset().mockResolvedValue([]);
});

test('lists languages with their script and without their region', async () => {
  expect(await ocr.getLanguages()).toEqual(['en', 'zh-Hans', 'zh-Hant', 'vi']);
});

test('lists a language once when the engine has several variants of it', async () => {
  nativeModule.getSupportedLanguages.mockResolvedValue([
    'ar-SA',
    'ars-SA',
    'no-NO',
    'nn-NO',
    'nb-NO',
  ]);

  expect(await ocr.getLanguages()).toEqual(['ar', 'nb']);
});

test.each([
  ['vi', 'vi-VT'],
  ['en-GB', 'en-US'],
  ['zh-Hant', 'zh-Hant'],
])(
  'passes the language %s to the engine as %s',
  async (language, expectedTag) => {
    await ocr.recognize(IMAGE_URI, language);

    expect(nativeModule.recognizeLines).toHaveBeenCalledWith(
      IMAGE_URI,
      expectedTag,
    );
  },
);

test('rejects a language that the engine cannot read', async () => {
  await expect(ocr.recognize(IMAGE_URI, 'he')).rejects.toThrow(
    'does not support language he',
  );
});

test('resolves to the text in reading order', async () => {
  nativeModule.recognizeLines.mockResolvedValue(
    parseLayout('Rivers carry sediment from the moun-\ntains.').reverse(),
  );

  expect(await ocr.recognize(IMAGE_URI, 'en')).toBe(
    'Rivers carry sediment from the mountains.',
  );
});

test('resolves to an empty text for a blank page', async () => {
  expect(await ocr.recognize(IMAGE_URI, 'en')).toBe('');
});

test('rejects when the image cannot be decoded', async () => {
  nativeModule.recognizeLines.mockRejectedValue(
    new Error('imageUri could not be decoded.'),
  );

  await expect(ocr.recognize(IMAGE_URI, 'en')).rejects.toThrow(
    'could not be decoded',
  );
});
