import fc from 'fast-check';
import { SAMPLE_LECTURE } from '../../dev/sampleLecture';
import { createIosNormalizer } from '../../src/services/speech/iosNormalizer';
import { joinWords, PARAGRAPH_SEPARATOR } from '../../src/utils/text';
import { transcribeSteps, type Step } from '../../test/speechSteps';

/** Model-written. In Chinese and Japanese, a space marks where a partial result can end. */
const UTTERANCES = {
  English: SAMPLE_LECTURE.flat(),
  Spanish: [
    '¿Qué pasa con el precio?',
    '¿Qué pasa con la demanda cuando sube el precio?',
    'Muy bien.',
    'La demanda baja un 2,5 % y la oferta sube.',
  ],
  French: [
    'Est-ce que c’est clair ?',
    'C’est ce qu’on appelle la « loi de l’offre ».',
    'C’est très important pour l’examen.',
  ],
  Arabic: [
    'ما هي الخلية؟',
    'الخلية هي أصغر وحدة في الكائن الحي.',
    'في الدرس القادم، سندرس النواة.',
  ],
  Hindi: [
    'कोशिका क्या है?',
    'कोशिका जीवन की सबसे छोटी इकाई है।',
    'यह सवाल परीक्षा में आएगा।',
  ],
  Korean: [
    '오늘은 세포 호흡을 배웁니다.',
    '세포 호흡은 세 단계로 이루어집니다.',
    '질문 있는 사람 있나요?',
  ],
  Chinese: [
    '我们 今天 讲 细胞 呼吸。',
    '我们 先 看 第一个 阶段， 也 就是 糖酵解。',
    '大家 有 问题 吗？',
  ],
  Japanese: [
    'それでは 授業を 始めます。',
    'それから 酸素が 放出 されます。',
    'ミトコンドリアは 細胞の 中に あります。',
  ],
};

interface Utterance {
  words: string[];
  pauseMs: number;
  isCumulative: boolean;
  /** Whether each word after the first is misrecognized before it is corrected. */
  hasRevisions: boolean;
  /** iOS 17 repeats the text as a partial result where iOS 18 sends a final one. */
  ending: 'none' | 'repetition' | 'final';
}

function createSteps(utterances: Utterance[]) {
  const steps: Step[] = [];
  let text = '';
  for (const utterance of utterances) {
    steps.push(utterance.pauseMs);
    text = utterance.isCumulative ? text : '';
    for (const [index, word] of utterance.words.entries()) {
      if (utterance.hasRevisions && index > 0) {
        steps.push(joinWords(text, word.slice(0, 2)));
      }
      text = joinWords(text, word);
      steps.push(text);
    }
    if (utterance.ending !== 'none') {
      steps.push(1200, utterance.ending === 'final' ? { final: text } : text);
    }
  }
  return steps;
}

test.each(Object.entries(UTTERANCES))(
  'iOS: any mix of resets, cumulative text, revisions and final results gives the spoken %s text',
  (_language, texts) => {
    const utteranceArbitrary = fc.record<Utterance>({
      words: fc.constantFrom(...texts.map(text => text.split(' '))),
      pauseMs: fc.integer({ min: 1000, max: 8000 }),
      isCumulative: fc.boolean(),
      hasRevisions: fc.boolean(),
      ending: fc.constantFrom('none', 'repetition', 'final'),
    });
    fc.assert(
      fc.property(
        fc.array(utteranceArbitrary, { maxLength: 20, size: 'max' }),
        utterances => {
          const paragraphs = transcribeSteps(
            createIosNormalizer(),
            createSteps(utterances),
          ).split(PARAGRAPH_SEPARATOR);
          expect(paragraphs.reduce(joinWords)).toBe(
            utterances.flatMap(({ words }) => words).reduce(joinWords, ''),
          );
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  },
);
