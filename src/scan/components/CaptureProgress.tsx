import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../components/LoadingState';
import { Text } from '../../components/Text';

/** Stays behind the camera or picker, and after it while the images are copied or downloaded. */
export function CaptureProgress(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.progress}>
      <LoadingState />
      <Text color="onSurfaceVariant" align="center">
        {t('scan.addingPages')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { marginVertical: 'auto' } });
