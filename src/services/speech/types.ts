export interface SpeechLanguage {
  tag: string;
  availability: 'installed' | 'downloadable';
}

export interface Speech {
  /** Lists on-device languages only. */
  getLanguages(): Promise<SpeechLanguage[]>;
}
