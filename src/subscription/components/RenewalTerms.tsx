import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { WebLink } from '../../settings/components/WebLink';
import { spacing } from '../../theme';

/** The disclosures and links that both stores require beside a subscription offer. */
export function RenewalTerms(): ReactNode {
  const { t } = useTranslation();
  const { config, device } = useServices();
  const store = t(`subscription.storeNames.${device.platform}`);
  return (
    <View style={styles.terms}>
      <Text variant="label" color="onSurfaceVariant" align="center">
        {t('subscription.renewalTerms', { store })}
      </Text>
      <View style={styles.links}>
        <WebLink label={t('subscription.terms')} url={config.termsUrl} />
        <WebLink label={t('subscription.privacy')} url={config.privacyUrl} />
      </View>
    </View>
  );
}

// The negative margins absorb the blank part of the links' touch targets.
const styles = StyleSheet.create({
  terms: { marginBottom: -spacing.md },
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: -spacing.sm,
  },
});
