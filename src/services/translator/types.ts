export const TRANSLATION_TIMEOUT_MS = 20_000;
export const MAX_REQUEST_LENGTH = 20_000;

/** The `source` value that has the endpoint detect the language. */
export const AUTO_DETECT = 'auto';

/** Both fields hold BCP-47 tags. */
export interface SourceLanguage {
  tag: string;
  /** Not empty, and excludes `tag`. */
  targetTags: string[];
}

export interface TranslatorCapabilities {
  /** Not empty. */
  languages: SourceLanguage[];
  /** The longest `text` that `translate` accepts; at most `MAX_REQUEST_LENGTH`. */
  maxRequestLength: number;
}

/** Each request rejects after `TRANSLATION_TIMEOUT_MS`. */
export interface Translator {
  /** False in a build without a translation endpoint. */
  isConfigured: boolean;
  /** Sends no note text. */
  getCapabilities(): Promise<TranslatorCapabilities>;
  /** `source` and `target` are BCP-47 tags. `text` must not be blank. */
  translate(
    text: string,
    source: string,
    target: string,
    signal?: AbortSignal,
  ): Promise<string>;
}
