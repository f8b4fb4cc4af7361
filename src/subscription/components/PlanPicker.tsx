import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LoadingState } from '../../components/LoadingState';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsPhoneLandscape } from '../../components/useIsPhoneLandscape';
import { BAR_MAX_FONT_SCALE, spacing } from '../../theme';
import type { Plan } from '../plans';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';

interface PlanPickerProps {
  /** Empty if the store is unavailable. */
  plans: Plan[];
  selectedPlan: Plan | undefined;
  isLoading: boolean;
  isDisabled: boolean;
  onSelect: (productId: string) => void;
}

export function PlanPicker({
  plans,
  selectedPlan,
  isLoading,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isLandscape = useIsPhoneLandscape();
  const isRow = isLandscape && fontScale <= BAR_MAX_FONT_SCALE;
  if (isLoading) {
    return (
      <Card style={!isRow && styles.fullHeight}>
        <LoadingState />
      </Card>
    );
  }
  if (plans.length === 0) {
    return <StoreUnavailableCard isCompact={isRow} />;
  }
  return (
    <View
      role="radiogroup"
      accessibilityLabel={t('subscription.plans')}
      style={[styles.options, isRow && styles.row]}
    >
      {plans.map(plan => (
        <PlanOption
          key={plan.productId}
          plan={plan}
          isSelected={plan === selectedPlan}
          isInRow={isRow}
          disabled={isDisabled}
          onPress={() => onSelect(plan.productId)}
        />
      ))}
    </View>
  );
}

function StoreUnavailableCard({
  isCompact,
}: {
  isCompact: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const title = t('subscription.storeUnavailable.title');
  useAnnouncement(title);
  return (
    <Card style={[styles.message, !isCompact && styles.fullHeight]}>
      {!isCompact && (
        <IconTile icon={CloudOff} tone="neutral" variant="large" />
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant" align="center">
        {t('subscription.storeUnavailable.message')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  // As tall as three options, so that nothing moves when the prices arrive.
  fullHeight: { minHeight: 3 * PLAN_OPTION_HEIGHT + 2 * spacing.sm },
  message: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
});
