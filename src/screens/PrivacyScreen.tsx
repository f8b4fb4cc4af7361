import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../components/Card';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SectionHeading } from '../components/SectionHeading';
import { Text } from '../components/Text';
import { useServices } from '../services/ServicesContext';
import { AnalyticsRow } from '../settings/components/AnalyticsRow';
import { PrivacyTopicRow } from '../settings/components/PrivacyTopicRow';
import { WebLink } from '../settings/components/WebLink';
import { PRIVACY_SECTIONS } from '../settings/privacySections';
import { spacing } from '../theme';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { config } = useServices();
  return (
    <Screen header={<ScreenHeader title={t('settings.privacy.title')} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text style={styles.summary}>{t('settings.privacy.summary')}</Text>
        {PRIVACY_SECTIONS.map(({ name, tone, topics }) => (
          <Fragment key={name}>
            <SectionHeading>
              {t(`settings.privacy.sections.${name}`)}
            </SectionHeading>
            <Card style={styles.topics}>
              {topics.map(topic => (
                <PrivacyTopicRow key={topic.name} topic={topic} tone={tone} />
              ))}
            </Card>
          </Fragment>
        ))}
        <Card style={styles.control}>
          <AnalyticsRow />
        </Card>
        <WebLink
          label={t('settings.privacy.policy')}
          url={config.privacyUrl}
          style={styles.control}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  summary: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  topics: { gap: spacing.lg, padding: spacing.lg },
  control: { marginTop: spacing.sm },
});
