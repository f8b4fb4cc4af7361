import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { getLanguageName } from '../../i18n/languageNames';
import { SpeechLanguageSheet } from '../../recording/components/SpeechLanguageSheet';
import { findDeviceLanguage } from '../../recording/speechLanguage';
import { useGetSpeechLanguagesQuery } from '../../recording/speechLanguageApi';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, settingsChanged } from '../settingsSlice';

export function TranscriptionLanguageRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { defaultLanguage } = useAppSelector(selectSettings);
  const { data: languages = [] } = useGetSpeechLanguagesQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deviceTag = findDeviceLanguage(
    device.getLanguageTags(),
    languages,
  )?.tag;
  const selectedTag = defaultLanguage ?? deviceTag ?? null;

  function selectLanguage(tag: string): void {
    // Null keeps following the device if its language changes later.
    dispatch(
      settingsChanged({ defaultLanguage: tag === deviceTag ? null : tag }),
    );
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Globe}
        title={t('settings.transcriptionLanguage')}
        subtitle={
          selectedTag === null
            ? t('common.language.phoneLanguage')
            : getLanguageName(selectedTag).native
        }
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SpeechLanguageSheet
          selectedTag={selectedTag}
          onSelect={selectLanguage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
