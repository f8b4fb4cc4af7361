import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, usePalette } from '../theme';

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      size="large"
      color={palette.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xxxl },
});
