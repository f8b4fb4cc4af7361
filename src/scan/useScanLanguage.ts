import { useServices } from '../services/ServicesContext';
import { selectSettings } from '../settings/settingsSlice';
import { baseApi } from '../store/baseApi';
import { useAppSelector } from '../store/hooks';
import type { StoreServices } from '../store/types';
import { findMatchingLanguage } from '../utils/languageTag';
import { DEFAULT_SCAN_LANGUAGE } from './scan';

export const { useGetScanLanguagesQuery } = baseApi.injectEndpoints({
  endpoints: builder => ({
    getScanLanguages: builder.query<string[], void>({
      queryFn: (_argument, { extra }) =>
        (extra as StoreServices).ocr.getLanguages().then(
          data => ({ data }),
          () => ({ error: { code: 'scanLanguagesUnavailable' } }),
        ),
    }),
  }),
});

/** Returns the last choice, else the first of the user's languages that the recognizer reads. */
export function useScanLanguage(): { language: string; isLoading: boolean } {
  const { device } = useServices();
  const { scanLanguage, defaultLanguage } = useAppSelector(selectSettings);
  const { data: supportedTags = [], isLoading } = useGetScanLanguagesQuery();
  const preferredTags = [
    scanLanguage,
    defaultLanguage,
    ...device.getLanguageTags(),
    DEFAULT_SCAN_LANGUAGE,
  ].filter(tag => tag !== null);
  const language =
    findMatchingLanguage(preferredTags, supportedTags) ??
    scanLanguage ??
    DEFAULT_SCAN_LANGUAGE;
  return { language, isLoading };
}
