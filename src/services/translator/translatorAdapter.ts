import axios, { type AxiosRequestConfig } from 'axios';
import { fetch } from 'expo/fetch';
import * as v from 'valibot';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout';
import type { AppConfig } from '../config/types';
import { getLanguageCode } from './languageCodes';
import {
  MAX_REQUEST_LENGTH,
  TRANSLATION_TIMEOUT_MS,
  type Translator,
} from './types';

const languagesSchema = v.pipe(
  v.array(v.object({ code: v.string(), targets: v.array(v.string()) })),
  v.mapItems(({ code, targets }) => ({
    tag: code,
    targetTags: targets.filter(target => target !== code),
  })),
  v.filterItems(({ targetTags }) => targetTags.length > 0),
  v.nonEmpty(),
);

const settingsSchema = v.object({ charLimit: v.number() });

const translationSchema = v.object({
  // Replace would erase the note with a blank translation.
  translatedText: v.pipe(v.string(), v.trim(), v.nonEmpty()),
});

/**
 * Status 307 or 308 would resend the note to another address, and a cookie
 * would identify the user. React Native's XMLHttpRequest always follows
 * redirects, and axios cannot set `credentials` on React Native's Request.
 */
const fetchWithoutRedirectsOrCookies: typeof fetch = request =>
  fetch(request, { redirect: 'manual', credentials: 'omit' });

/** A client for LibreTranslate's HTTP protocol. */
export function createTranslatorAdapter({
  translationUrl,
  translationApiKey,
}: Pick<AppConfig, 'translationUrl' | 'translationApiKey'>): Translator {
  async function sendRequest<Schema extends v.GenericSchema>(
    request: AxiosRequestConfig,
    responseSchema: Schema,
  ): Promise<v.InferOutput<Schema>> {
    if (translationUrl === null) {
      throw new Error('translationUrl is not configured.');
    }
    const response = axios.request<unknown>({
      ...request,
      baseURL: translationUrl,
      timeout: TRANSLATION_TIMEOUT_MS,
      adapter: 'fetch',
      env: { fetch: fetchWithoutRedirectsOrCookies },
      // Keeps the note out of the system's HTTP cache.
      headers: { 'Cache-Control': 'no-store' },
    });
    // `timeout` aborts the request, but on Android, Expo's fetch never settles
    // the read of an interrupted response body.
    const { data } = await rejectAfterTimeout(response, TRANSLATION_TIMEOUT_MS);
    // The message of a validation error would quote the response.
    const result = v.safeParse(responseSchema, data);
    if (!result.success) {
      throw new Error(`The response to ${request.url} is malformed.`);
    }
    return result.output;
  }

  /** `charLimit` is -1 without a limit. A server may omit this route. */
  function getMaxRequestLength(): Promise<number> {
    return sendRequest({ url: '/frontend/settings' }, settingsSchema).then(
      ({ charLimit }) =>
        charLimit > 0
          ? Math.min(charLimit, MAX_REQUEST_LENGTH)
          : MAX_REQUEST_LENGTH,
      () => MAX_REQUEST_LENGTH,
    );
  }

  return {
    isConfigured: translationUrl !== null,
    async getCapabilities() {
      const [languages, maxRequestLength] = await Promise.all([
        sendRequest({ url: '/languages' }, languagesSchema),
        getMaxRequestLength(),
      ]);
      return { languages, maxRequestLength };
    },
    async translate(text, source, target, signal) {
      const data = {
        q: text,
        source: getLanguageCode(source),
        target: getLanguageCode(target),
        format: 'text',
        api_key: translationApiKey ?? undefined,
      };
      const { translatedText } = await sendRequest(
        { method: 'post', url: '/translate', data, signal },
        translationSchema,
      );
      return translatedText;
    },
  };
}
