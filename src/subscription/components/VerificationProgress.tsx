import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

/** Replaces the offer until the store reports whether the cached plan renewed. */
export function VerificationProgress(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader variant="close" />}>
      <EmptyState
        icon={RefreshCw}
        title={t('subscription.verification.title')}
        message={t('subscription.verification.message')}
      >
        <LoadingState />
      </EmptyState>
    </Screen>
  );
}
