import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme';
import { isDoubleTap } from '../../utils/doubleTap';
import { finishScan } from '../extractText';
import { countPages, type Scan } from '../scan';
import { extractionCancelled, type Extraction } from '../scanSlice';

interface ExtractionFooterProps {
  scan: Scan;
  status: Extraction['status'];
  onRetry: () => void;
  onChangeLanguage: () => void;
}

/** Needs a new `key` for each `status`. */
export function ExtractionFooter({
  scan,
  status,
  onRetry,
  onChangeLanguage,
}: ExtractionFooterProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [mountTimeMs] = useState(() => performance.now());

  function returnToReview(): void {
    dispatch(extractionCancelled({ scanId: scan.id }));
  }

  // Cancel replaces "Extract text" or Retry, so it receives the second tap of a double tap.
  function cancelExtraction(): void {
    if (!isDoubleTap(mountTimeMs)) {
      returnToReview();
    }
  }

  if (status === 'running') {
    return (
      <Button
        label={t('common.cancel')}
        tone="neutral"
        onPress={cancelExtraction}
      />
    );
  }
  const mainAction =
    countPages(scan, 'failed') > 0
      ? { label: t('scan.incomplete.retry'), onPress: onRetry }
      : {
          label: t('scan.incomplete.changeLanguage'),
          onPress: onChangeLanguage,
        };
  return (
    <View style={styles.buttons}>
      <Button {...mainAction} style={styles.fullWidthButton} />
      <Button
        label={t('scan.incomplete.editPages')}
        tone="neutral"
        onPress={returnToReview}
        style={styles.button}
      />
      <Button
        label={t('scan.incomplete.continue')}
        tone="primary"
        onPress={() => dispatch(finishScan(scan.id))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  fullWidthButton: { width: '100%' },
});
