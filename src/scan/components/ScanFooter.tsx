import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme';
import { extractText, finishScan } from '../extractText';
import { countPages, type Scan } from '../scan';
import { extractionCancelled, type Extraction } from '../scanSlice';
import { useIsPhoneLandscape } from './useIsPhoneLandscape';

interface ScanFooterProps {
  scan: Scan;
  extraction: Extraction | null;
  language: string;
  onChangeLanguage: () => void;
}

export function ScanFooter({
  scan,
  extraction,
  language,
  onChangeLanguage,
}: ScanFooterProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLandscape = useIsPhoneLandscape();

  function startExtraction(): void {
    void dispatch(extractText(scan, language));
  }

  function cancelExtraction(): void {
    dispatch(extractionCancelled({ scanId: scan.id }));
  }

  if (!extraction) {
    return (
      <Button
        label={t('scan.review.extract')}
        icon={ScanText}
        onPress={startExtraction}
      />
    );
  }
  if (extraction.status === 'running') {
    return (
      <Button
        label={t('common.cancel')}
        tone="neutral"
        onPress={cancelExtraction}
      />
    );
  }
  const hasFailedPages = countPages(scan, 'failed') > 0;
  return (
    <View style={styles.buttons}>
      <Button
        label={t(
          hasFailedPages
            ? 'scan.incomplete.retry'
            : 'scan.incomplete.changeLanguage',
        )}
        onPress={hasFailedPages ? startExtraction : onChangeLanguage}
        style={isLandscape ? styles.button : styles.fullWidthButton}
      />
      <Button
        label={t('scan.incomplete.editPages')}
        tone="neutral"
        onPress={cancelExtraction}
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
