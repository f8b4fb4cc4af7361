import type { SpeechLanguage } from '../services/speech/types';
import { baseApi } from '../store/baseApi';
import type { StoreServices } from '../store/types';

export const speechLanguageApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['SpeechLanguages'] })
  .injectEndpoints({
    endpoints: build => ({
      getSpeechLanguages: build.query<SpeechLanguage[], void>({
        queryFn: (_argument, { extra }) =>
          (extra as StoreServices).speech.getLanguages().then(
            data => ({ data }),
            () => ({ error: { code: 'recognizerUnavailable' } }),
          ),
        providesTags: ['SpeechLanguages'],
      }),
      downloadSpeechLanguage: build.mutation<'installed' | 'scheduled', string>(
        {
          queryFn: (tag, { extra }) =>
            (extra as StoreServices).speech.downloadLanguage(tag).then(
              data => ({ data }),
              () => ({ error: { code: 'downloadFailed' } }),
            ),
          invalidatesTags: ['SpeechLanguages'],
        },
      ),
    }),
  });

export const { useGetSpeechLanguagesQuery, useDownloadSpeechLanguageMutation } =
  speechLanguageApi;
