import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { BAR_MAX_FONT_SCALE, spacing } from '../../theme';
import type { GatedAction } from '../access';

interface PaywallHeadingProps {
  action: GatedAction;
  hasLogo: boolean;
}

export function PaywallHeading({
  action,
  hasLogo,
}: PaywallHeadingProps): ReactNode {
  const { t } = useTranslation();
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
          {t(`subscription.reasons.${action}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md },
});
