import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppSelector } from '../../store/hooks';
import { selectRecordingOutcome } from '../recordingSlice';
import type { RecordingSetup } from '../useRecordingSetup';
import {
  DownloadLanguageCard,
  NoRecognizerCard,
  PermissionCard,
  UnsupportedLanguageCard,
} from './SetupCards';

interface IdleContentProps {
  setup: RecordingSetup;
  onChooseLanguage: () => void;
}

/** The Record screen before a recording: an invitation to start, or what prevents it. */
export function IdleContent({
  setup,
  onChooseLanguage,
}: IdleContentProps): ReactNode {
  const { t } = useTranslation();
  const outcome = useAppSelector(selectRecordingOutcome);
  // The route is closing; "Ready" would flash during the transition.
  if (outcome?.type === 'captured') {
    return null;
  }
  switch (setup.status) {
    case 'loading':
      return <LoadingState />;
    case 'permissionDenied':
      return <PermissionCard permission={setup.permission} />;
    case 'noRecognizer':
      return <NoRecognizerCard onRetry={setup.reloadLanguages} />;
    case 'unsupported':
      return (
        <UnsupportedLanguageCard
          tag={setup.languageTag}
          onChooseLanguage={onChooseLanguage}
        />
      );
    case 'downloadable':
      return (
        <DownloadLanguageCard
          tag={setup.languageTag}
          onChooseLanguage={onChooseLanguage}
        />
      );
    case 'installed':
      return outcome ? (
        <NoWordsState />
      ) : (
        <EmptyState
          icon={AudioLines}
          title={t('recording.ready.title')}
          message={t('recording.ready.message')}
        />
      );
  }
}

function NoWordsState(): ReactNode {
  const { t } = useTranslation();
  const title = t('recording.noWords.title');
  useAnnouncement(title);
  return (
    <EmptyState
      icon={AudioLines}
      tone="tertiary"
      title={title}
      message={t('recording.noWords.message')}
    />
  );
}
