import Download from 'lucide-react-native/icons/download';
import Globe from 'lucide-react-native/icons/globe';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { getBaseLanguageName } from '../../i18n/languageNames';
import { useServices } from '../../services/ServicesContext';
import { useLanguageDownload } from '../useLanguageDownload';
import type { RecordingPermission } from '../useRecordingPermission';

export function PermissionCard({
  permission,
}: {
  permission: RecordingPermission;
}): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <EmptyState
      isCard
      icon={MicOff}
      tone="error"
      title={t(`recording.permissionDenied.${permission}.title`)}
      message={t(`recording.permissionDenied.${permission}.message`)}
    >
      <Button
        label={t('common.openSettings')}
        onPress={() => void permissions.openSettings()}
      />
    </EmptyState>
  );
}

export function NoRecognizerCard({
  onRetry,
}: {
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <EmptyState
      isCard
      icon={MicOff}
      tone="tertiary"
      title={t('recording.noRecognizer.title')}
      message={t(`recording.noRecognizer.${device.platform}`)}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}

interface LanguageCardProps {
  tag: string;
  onChooseLanguage: () => void;
}

export function UnsupportedLanguageCard({
  tag,
  onChooseLanguage,
}: LanguageCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCard
      icon={Globe}
      tone="tertiary"
      title={t('recording.language.unavailableTitle', {
        name: getBaseLanguageName(tag),
      })}
      message={t('recording.language.unavailableMessage')}
    >
      <Button
        label={t('recording.language.choose')}
        onPress={onChooseLanguage}
      />
    </EmptyState>
  );
}

export function DownloadLanguageCard({
  tag,
  onChooseLanguage,
}: LanguageCardProps): ReactNode {
  const { t } = useTranslation();
  const download = useLanguageDownload();
  return (
    <EmptyState
      isCard
      icon={Download}
      tone={download.isError ? 'error' : 'primary'}
      title={t('recording.language.downloadTitle', {
        name: getBaseLanguageName(tag),
      })}
      message={
        download.tag
          ? download.message
          : t('recording.language.downloadMessage')
      }
    >
      <Button
        label={t('recording.language.download')}
        isBusy={download.isLoading}
        onPress={() => download.startDownload(tag)}
      />
      <Button
        label={t('recording.language.choose')}
        tone="text"
        onPress={onChooseLanguage}
      />
    </EmptyState>
  );
}
