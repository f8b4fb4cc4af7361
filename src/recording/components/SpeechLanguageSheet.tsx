import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import {
  createLanguageOption,
  LanguageSheet,
  type LanguageOption,
} from '../../components/LanguageSheet';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/ServicesContext';
import { selectSettings } from '../../settings/settingsSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing, usePalette } from '../../theme';
import { findDeviceLanguage, groupLanguageTags } from '../speechLanguage';
import { useGetSpeechLanguagesQuery } from '../speechLanguageApi';
import { useLanguageDownload } from '../useLanguageDownload';

interface SpeechLanguageSheetProps {
  selectedTag: string | null;
  /** Receives an installed language, after its download if it needed one. The caller closes the sheet. */
  onSelect: (tag: string) => void;
  onClose: () => void;
}

export function SpeechLanguageSheet({
  selectedTag,
  onSelect,
  onClose,
}: SpeechLanguageSheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { device } = useServices();
  const { recentSpeechLanguages } = useAppSelector(selectSettings);
  const {
    data: languages = [],
    isLoading,
    refetch,
  } = useGetSpeechLanguagesQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const download = useLanguageDownload(onSelect);
  const deviceTag = findDeviceLanguage(
    device.getLanguageTags(),
    languages,
  )?.tag;
  const tags = groupLanguageTags(languages, recentSpeechLanguages, deviceTag);

  function createInstalledOption(tag: string): LanguageOption {
    const option = createLanguageOption(tag);
    return tag === deviceTag
      ? { ...option, subtitle: t('common.language.phoneLanguage') }
      : option;
  }

  // The status replaces the subtitle, because the top of a long list is off screen.
  function createDownloadOption(tag: string): LanguageOption {
    const option = createLanguageOption(tag);
    const isRequested = tag === download.tag;
    const isFailed = isRequested && download.isError;
    return {
      ...option,
      subtitle: isRequested ? download.message : option.subtitle,
      accessibilityHint: t('recording.language.downloadHint'),
      trailing:
        isRequested && download.isLoading ? (
          <ActivityIndicator aria-hidden color={palette.primary} />
        ) : (
          <Icon
            source={isFailed ? CircleAlert : Download}
            color={isFailed ? 'error' : 'primary'}
          />
        ),
    };
  }

  return (
    <LanguageSheet
      title={t('recording.language.title')}
      sections={[
        {
          title: t('recording.language.recent'),
          options: tags.recent.map(createInstalledOption),
        },
        {
          title: t('recording.language.installed'),
          options: tags.installed.map(createInstalledOption),
        },
        {
          title: t('recording.language.downloadable'),
          options: tags.downloadable.map(createDownloadOption),
        },
      ]}
      selectedTag={selectedTag}
      onSelect={tag =>
        tags.downloadable.includes(tag)
          ? download.startDownload(tag)
          : onSelect(tag)
      }
      onClose={onClose}
    >
      {isLoading && <LoadingState />}
      {!isLoading && languages.length === 0 && (
        <Notice
          icon={CircleAlert}
          message={t(`recording.noRecognizer.${device.platform}`)}
          button={{
            label: t('common.tryAgain'),
            onPress: () => void refetch(),
          }}
          style={styles.notice}
        />
      )}
    </LanguageSheet>
  );
}

const styles = StyleSheet.create({ notice: { margin: spacing.lg } });
