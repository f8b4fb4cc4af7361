import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { openWebPage } from '../../settings/openWebPage';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme';

/** The disclosures and links that both stores require beside a subscription offer. */
export function RenewalTerms(): ReactNode {
  const { t } = useTranslation();
  const { config, device } = useServices();
  const store = t(`subscription.storeNames.${device.platform}`);
  return (
    <View>
      <Text variant="label" color="onSurfaceVariant" align="center">
        {t('subscription.renewalTerms', { store })}
      </Text>
      <View style={styles.links}>
        <LegalLink label={t('subscription.terms')} url={config.termsUrl} />
        <LegalLink label={t('subscription.privacy')} url={config.privacyUrl} />
      </View>
    </View>
  );
}

interface LegalLinkProps {
  label: string;
  url: string | null;
}

function LegalLink({ label, url }: LegalLinkProps): ReactNode {
  const dispatch = useAppDispatch();
  if (url === null) {
    return null;
  }
  return (
    <Button
      role="link"
      label={label}
      tone="text"
      isCompact
      onPress={() => dispatch(openWebPage(url))}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center' },
  // The touch target overlaps the adjacent text and padding.
  link: { marginVertical: -spacing.md },
});
