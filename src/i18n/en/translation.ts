export const translation = {
  translate: 'Translate',
  source: { title: 'Translate from', button: 'Translate from: {{name}}' },
  target: { title: 'Translate to', button: 'Translate to: {{name}}' },
  detectLanguage: 'Detect language',
  availableLanguages: 'Available languages',
  idleTitle: 'Ready to translate',
  idleDescription: 'You will see a preview first.',
  privacy: 'Only this text is sent for translation.',
  translating: 'Translating…',
  singlePartProgress: 'Translating your note',
  progress: 'Translating part {{partNumber}} of {{partCount}}',
  ready: 'The translation is ready.',
  previewTruncated:
    'This preview shows the beginning. Replace and Add below use the whole translation.',
  addBelow: 'Add below',
  replace: 'Replace',
  failures: {
    offline: 'Translation unavailable offline',
    notConfigured: 'Translation is not available in this version',
    requestFailed: 'Translation failed, try again',
  },
  textUnchanged: 'Your text has not changed.',
} as const;
