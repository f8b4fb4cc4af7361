import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SectionHeading } from '../components/SectionHeading';
import { Text } from '../components/Text';
import { useServices } from '../services/ServicesContext';
import { AnalyticsRow } from '../settings/components/AnalyticsRow';
import { RestorePurchasesRow } from '../settings/components/RestorePurchasesRow';
import { SubscriptionCard } from '../settings/components/SubscriptionCard';
import { TranscriptionLanguageRow } from '../settings/components/TranscriptionLanguageRow';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSubscriptionStatus } from '../subscription/entitlementSlice';
import { manageSubscription } from '../subscription/purchaseThunks';
import { spacing } from '../theme';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { version } = useServices().config;
  const status = useAppSelector(selectSubscriptionStatus);
  return (
    <Screen
      header={<ScreenHeader title={t('common.tabs.Settings')} variant="tab" />}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <SubscriptionCard />
        <Card style={[styles.rows, styles.purchases]}>
          <RestorePurchasesRow />
          {/* A plan that lapsed after a failed payment is resumed in the store. */}
          {status === 'lapsed' && (
            <ListRow
              icon={CreditCard}
              title={t('settings.manageSubscription')}
              onPress={() => dispatch(manageSubscription())}
            />
          )}
        </Card>
        <SectionHeading>{t('settings.notesHeading')}</SectionHeading>
        <Card style={styles.rows}>
          <TranscriptionLanguageRow />
          <ListRow
            icon={Archive}
            title={t('settings.backup')}
            hasChevron
            onPress={() => navigation.navigate('Backup')}
          />
        </Card>
        <SectionHeading>{t('settings.privacyHeading')}</SectionHeading>
        <Card style={styles.rows}>
          <AnalyticsRow />
          <ListRow
            icon={ShieldCheck}
            title={t('settings.privacy.title')}
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
        <Text
          variant="label"
          color="onSurfaceVariant"
          align="center"
          style={styles.version}
        >
          {t('settings.version', { version })}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  rows: { paddingVertical: spacing.xs },
  purchases: { marginTop: spacing.sm },
  version: { paddingVertical: spacing.xl },
});
