import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { createStyleHook, radius, spacing } from '../../theme';
import type { Plan } from '../plans';

export const PLAN_OPTION_HEIGHT = 64;

interface PlanOptionProps extends TouchableProps {
  plan: Plan;
  isSelected: boolean;
  /** Shares the width with the other plans, so the price is below the name. */
  isInRow: boolean;
}

export function PlanOption({
  plan,
  isSelected,
  isInRow,
  ...props
}: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`subscription.periods.${plan.period}.name`);
  const unit = t(`subscription.periods.${plan.period}.unit`);
  const label = `${name}, ${plan.localizedPrice} ${unit}`;
  const bestValueLabel = t('subscription.bestValue');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={
        plan.isBestValue ? `${label}, ${bestValueLabel}` : label
      }
      style={[
        styles.option,
        isInRow && styles.rowOption,
        isSelected && styles.selected,
      ]}
      {...props}
    >
      <Icon
        source={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
        size={22}
      />
      <View style={styles.labels}>
        <View style={styles.name}>
          <Text variant="title">{name}</Text>
          {plan.isBestValue && <Badge label={bestValueLabel} tone="tertiary" />}
        </View>
        <View style={isInRow ? styles.rowPrice : styles.price}>
          <Text variant="title" align="right">
            {plan.localizedPrice}
          </Text>
          <Text variant="label" color="onSurfaceVariant" align="right">
            {unit}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: palette.surface,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  rowOption: { flex: 1 },
  selected: { borderColor: palette.primary },
  // With large text, the price wraps below the name.
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  price: { flexGrow: 1, maxWidth: '100%' },
  rowPrice: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
}));
