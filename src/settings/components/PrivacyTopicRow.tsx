import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { spacing, type Tone } from '../../theme';
import type { PrivacyTopic } from '../privacySections';

interface PrivacyTopicRowProps {
  topic: PrivacyTopic;
  tone: Tone;
}

/** Renders nothing for a topic of the other platform. */
export function PrivacyTopicRow({
  topic,
  tone,
}: PrivacyTopicRowProps): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices().device;
  if (topic.platform && topic.platform !== platform) {
    return null;
  }
  const store = t(`subscription.storeNames.${platform}`);
  return (
    <View accessible style={styles.row}>
      <IconTile icon={topic.icon} tone={tone} />
      <View style={styles.labels}>
        <Text variant="title">
          {t(`settings.privacy.topics.${topic.name}.title`)}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {t(`settings.privacy.topics.${topic.name}.body`, { store })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  labels: { flex: 1 },
});
