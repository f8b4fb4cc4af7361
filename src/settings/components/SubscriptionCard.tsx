import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectEntitlement,
  selectSubscriptionStatus,
  type SubscriptionStatus,
} from '../../subscription/entitlementSlice';
import { paywallRequested } from '../../subscription/paywallSlice';
import { manageSubscription } from '../../subscription/purchaseThunks';
import {
  selectRemainingRecordingCount,
  selectRemainingScanCount,
} from '../../subscription/quotaSlice';
import { spacing, tones, usePalette } from '../../theme';

function useStatusText(status: SubscriptionStatus): string {
  const { t } = useTranslation();
  const { period } = useAppSelector(selectEntitlement);
  const recordingCount = useAppSelector(selectRemainingRecordingCount);
  const scanCount = useAppSelector(selectRemainingScanCount);
  if (status === 'free') {
    return [
      t('common.recordingsLeft', { count: recordingCount }),
      t('common.scansLeft', { count: scanCount }),
    ].join('\n');
  }
  if (status === 'active' && period !== null) {
    return t('settings.plan.activePeriod', {
      period: t(`subscription.periods.${period}.name`),
    });
  }
  return t(`settings.plan.${status}`);
}

export function SubscriptionCard(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSubscriptionStatus);
  const statusText = useStatusText(status);
  const isPro = status === 'active' || status === 'verifying';
  const { background, foreground } = isPro ? tones.primary : tones.tertiary;

  const buttonProps = isPro
    ? {
        label: t('subscription.manage'),
        accessibilityLabel: t('settings.manageSubscription'),
        onPress: () => dispatch(manageSubscription()),
      }
    : {
        label: t(`subscription.statusButtons.${status}`),
        onPress: () => dispatch(paywallRequested('upgrade')),
      };

  return (
    <Card style={[styles.card, { backgroundColor: palette[background] }]}>
      <Logo size={48} />
      <View style={styles.content}>
        <View accessible style={styles.labels}>
          <Text variant="title" color={foreground}>
            {t(
              status === 'free'
                ? 'settings.plan.free'
                : 'subscription.productName',
            )}
          </Text>
          <Text variant="secondary" color={foreground}>
            {statusText}
          </Text>
        </View>
        <Button tone="text" textColor={foreground} isCompact {...buttonProps} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.xl,
  },
  // With large text, the button wraps below the labels.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  labels: { flexGrow: 1, maxWidth: '100%' },
});
