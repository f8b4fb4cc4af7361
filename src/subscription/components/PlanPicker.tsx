import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LoadingState } from '../../components/LoadingState';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme';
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
  if (isLoading) {
    return (
      <Card style={styles.placeholder}>
        <LoadingState />
      </Card>
    );
  }
  if (plans.length === 0) {
    return <StoreUnavailableCard />;
  }
  return (
    <View
      role="radiogroup"
      accessibilityLabel={t('subscription.plans')}
      style={styles.options}
    >
      {plans.map(plan => (
        <PlanOption
          key={plan.productId}
          plan={plan}
          isSelected={plan === selectedPlan}
          disabled={isDisabled}
          onPress={() => onSelect(plan.productId)}
        />
      ))}
    </View>
  );
}

function StoreUnavailableCard(): ReactNode {
  const { t } = useTranslation();
  const title = t('subscription.storeUnavailable.title');
  useAnnouncement(title);
  return (
    <Card style={styles.placeholder}>
      <IconTile icon={CloudOff} tone="neutral" variant="large" />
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
  // As tall as three options, so that nothing moves when the prices arrive.
  placeholder: {
    minHeight: 3 * PLAN_OPTION_HEIGHT + 2 * spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
});
