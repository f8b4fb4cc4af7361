import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { BAR_MAX_FONT_SCALE, spacing } from '../../theme';
import type { CaptureMethod, Scan } from '../scan';
import { CaptureMethodList } from './CaptureMethodList';
import { PageStrip } from './PageStrip';

interface ReviewFooterProps {
  scan: Scan;
  selectedIndex: number;
  onCapture: (method: CaptureMethod) => void;
  onExtract: () => void;
}

export function ReviewFooter({
  scan,
  selectedIndex,
  onCapture,
  onExtract,
}: ReviewFooterProps): ReactNode {
  const { t } = useTranslation();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  return (
    <View style={styles.footer}>
      <View>
        <PageStrip
          scan={scan}
          selectedIndex={selectedIndex}
          onAdd={() => setIsAddSheetOpen(true)}
        />
        {scan.pages.length > 1 && (
          <Text
            variant="secondary"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.hint}
          >
            {t('scan.review.reorderHint')}
          </Text>
        )}
      </View>
      <Button
        label={t('scan.review.extract')}
        icon={ScanText}
        onPress={onExtract}
      />
      {isAddSheetOpen && (
        <BottomSheet
          title={t('scan.review.addPages')}
          onClose={() => setIsAddSheetOpen(false)}
        >
          <CaptureMethodList
            onSelect={method => {
              setIsAddSheetOpen(false);
              onCapture(method);
            }}
          />
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  hint: { paddingHorizontal: spacing.xs },
});
