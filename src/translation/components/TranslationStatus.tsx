import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Languages from 'lucide-react-native/icons/languages';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/LoadingState';
import type { TranslationState } from '../useTranslationRequest';
import { TranslationMessage } from './TranslationMessage';
import { TranslationPreview } from './TranslationPreview';
import { TranslationProgress } from './TranslationProgress';

const FAILURE_TILES = {
  offline: { icon: WifiOff, tone: 'neutral' },
  notConfigured: { icon: CloudOff, tone: 'neutral' },
  requestFailed: { icon: CircleAlert, tone: 'error' },
} as const;

interface TranslationStatusProps {
  state: TranslationState;
  onCancel: () => void;
}

export function TranslationStatus({
  state,
  onCancel,
}: TranslationStatusProps): ReactNode {
  const { t } = useTranslation();
  switch (state.status) {
    case 'connecting':
      return <LoadingState />;
    case 'idle':
      return (
        <TranslationMessage
          icon={Languages}
          tone="primary"
          title={t('translation.idleTitle')}
          description={t('translation.idleDescription')}
        />
      );
    case 'translating':
      return (
        <TranslationProgress
          completedCount={state.completedCount}
          chunkCount={state.chunkCount}
          onCancel={onCancel}
        />
      );
    case 'done':
      return <TranslationPreview text={state.text} />;
    case 'error':
      return (
        <TranslationMessage
          {...FAILURE_TILES[state.failure]}
          title={t(`translation.failures.${state.failure}`)}
          description={t('translation.textUnchanged')}
        />
      );
  }
}
