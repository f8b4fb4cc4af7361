import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import type { CaptureMethod } from '../scan';
import type { FailedCapture } from '../usePageCapture';

const FALLBACK_METHODS: Record<CaptureMethod, CaptureMethod> = {
  document: 'photo',
  photo: 'import',
  import: 'import',
};

interface CaptureFailureCardProps extends FailedCapture {
  onCapture: (method: CaptureMethod) => void;
  onDismiss: () => void;
}

export function CaptureFailureCard({
  method,
  status,
  onCapture,
  onDismiss,
}: CaptureFailureCardProps): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const isDenied = status === 'denied';
  const cause = isDenied ? status : method;
  const fallbackMethod = FALLBACK_METHODS[method];
  return (
    <EmptyState
      isCard
      icon={method === 'import' ? ImageOff : CameraOff}
      tone={isDenied ? 'error' : 'tertiary'}
      title={t(`scan.failure.${cause}.title`)}
      message={t(`scan.failure.${cause}.message`)}
    >
      <View style={styles.buttons}>
        {isDenied ? (
          <Button
            label={t('common.openSettings')}
            onPress={() => void permissions.openSettings()}
          />
        ) : (
          <Button
            label={t(`scan.methods.${fallbackMethod}.title`)}
            onPress={() => onCapture(fallbackMethod)}
          />
        )}
        <Button
          label={t('scan.failure.notNow')}
          tone="text"
          onPress={onDismiss}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  buttons: { flexShrink: 1, gap: spacing.xs, marginBottom: -spacing.lg },
});
