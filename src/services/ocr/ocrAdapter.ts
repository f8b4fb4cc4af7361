import { TextRecognition } from '../../../modules/text-recognition';
import { composePageText } from '../../scan/layout/pageText';
import type { Ocr } from './types';

export function createOcrAdapter(): Ocr {
  return {
    getLanguages: () => TextRecognition.getSupportedLanguages(),
    async recognize(imageUri, language) {
      return composePageText(
        await TextRecognition.recognizeLines(imageUri, language),
      );
    },
  };
}
