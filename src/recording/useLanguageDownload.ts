import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDownloadSpeechLanguageMutation,
  useGetSpeechLanguagesQuery,
} from './speechLanguageApi';

const POLLING_INTERVAL_MS = 3000;

interface LanguageDownload {
  startDownload: (tag: string) => void;
  /** The language requested last, which the other fields describe. */
  tag: string | undefined;
  message: string;
  isLoading: boolean;
  isError: boolean;
}

/** Calls `onInstalled` when the language requested last is installed. */
export function useLanguageDownload(
  onInstalled?: (tag: string) => void,
): LanguageDownload {
  const { t } = useTranslation();
  const [download, { originalArgs: tag, data, isLoading, isError }] =
    useDownloadSpeechLanguageMutation();
  const isScheduled = data === 'scheduled';
  // Android does not report the end of a scheduled download.
  const { data: languages } = useGetSpeechLanguagesQuery(undefined, {
    pollingInterval: isScheduled ? POLLING_INTERVAL_MS : 0,
  });
  const installedTag = languages?.find(
    language => language.tag === tag && language.availability === 'installed',
  )?.tag;

  const reportInstalled = useEffectEvent((languageTag: string) =>
    onInstalled?.(languageTag),
  );
  useEffect(() => {
    if (installedTag) {
      reportInstalled(installedTag);
    }
  }, [installedTag]);

  const progressKey = isScheduled ? 'downloadScheduled' : 'downloading';
  return {
    startDownload: nextTag => void download(nextTag),
    tag,
    message: t(
      `recording.language.${isError ? 'downloadFailed' : progressKey}`,
    ),
    isLoading,
    isError,
  };
}
