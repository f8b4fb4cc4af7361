import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { selectSettings } from '../settings/settingsSlice';
import { useAppSelector } from '../store/hooks';
import { resolveLanguageChoice, type LanguageChoice } from './speechLanguage';
import { useGetSpeechLanguagesQuery } from './speechLanguageApi';
import {
  useRecordingPermission,
  type RecordingPermission,
} from './useRecordingPermission';

/** A recording can start only with the status `installed`. */
export type RecordingSetup =
  | { status: 'loading' }
  | { status: 'permissionDenied'; permission: RecordingPermission }
  | { status: 'noRecognizer'; reloadLanguages: () => void }
  | { status: LanguageChoice['availability']; languageTag: string };

/** Without `chosenTag`, the language is the Settings default, or else the device's. */
export function useRecordingSetup(chosenTag: string | null): RecordingSetup {
  const { device } = useServices();
  const { defaultLanguage } = useAppSelector(selectSettings);
  const { isChecking, deniedPermission } = useRecordingPermission();
  const {
    data: languages = [],
    isFetching,
    refetch,
  } = useGetSpeechLanguagesQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  // Languages are installed and removed in the system settings.
  useEffect(
    () =>
      device.addForegroundListener(isInForeground => {
        if (isInForeground) {
          void refetch();
        }
      }),
    [device, refetch],
  );

  if (deniedPermission) {
    return { status: 'permissionDenied', permission: deniedPermission };
  }
  if (isChecking || (isFetching && languages.length === 0)) {
    return { status: 'loading' };
  }
  if (languages.length === 0) {
    return { status: 'noRecognizer', reloadLanguages: () => void refetch() };
  }
  const { tag, availability } = resolveLanguageChoice(
    chosenTag ?? defaultLanguage,
    device.getLanguageTags(),
    languages,
  );
  return { status: availability, languageTag: tag };
}
