import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconSource } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { useAppDispatch } from '../../store/hooks';
import type { Tone } from '../../theme';
import { manageSubscription, type BillingOutcome } from '../purchaseThunks';

const APPEARANCES: Record<BillingOutcome, { icon: IconSource; tone: Tone }> = {
  pending: { icon: Clock, tone: 'tertiary' },
  suspended: { icon: Info, tone: 'tertiary' },
  cancelled: { icon: Info, tone: 'neutral' },
  nothingToRestore: { icon: Info, tone: 'tertiary' },
  purchaseFailed: { icon: CircleAlert, tone: 'error' },
  restoreFailed: { icon: CircleAlert, tone: 'error' },
  unavailable: { icon: CloudOff, tone: 'error' },
};

export function OutcomeNotice({
  outcome,
}: {
  outcome: BillingOutcome;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const manageButton = {
    label: t('subscription.manage'),
    onPress: () => dispatch(manageSubscription()),
  };
  return (
    <Notice
      message={t(`subscription.outcomes.${outcome}`)}
      button={outcome === 'suspended' ? manageButton : undefined}
      {...APPEARANCES[outcome]}
    />
  );
}
