import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { BAR_MAX_FONT_SCALE, spacing } from '../../theme';
import type { GatedAction } from '../access';
import { selectSubscriptionStatus } from '../entitlementSlice';

interface PaywallHeadingProps {
  action: GatedAction;
  hasLogo: boolean;
}

export function PaywallHeading({
  action,
  hasLogo,
}: PaywallHeadingProps): ReactNode {
  const { t } = useTranslation();
  const status = useAppSelector(selectSubscriptionStatus);
  const reason = status === 'unverified' ? status : action;
  return (
    <View style={styles.heading}>
      {hasLogo && <Logo size={64} />}
      <View>
        <Text
          role="heading"
          variant="headline"
          align="center"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {t('subscription.productName')}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {t(`subscription.reasons.${reason}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md },
});
