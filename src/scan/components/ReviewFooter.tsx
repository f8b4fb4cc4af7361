import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useIsPhoneLandscape } from '../../components/useIsPhoneLandscape';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { BAR_MAX_FONT_SCALE, spacing } from '../../theme';
import { deletePage } from '../editScan';
import type { CaptureMethod, Scan } from '../scan';
import { pageMoved, pageSelected } from '../scanSlice';
import { CaptureMethodList } from './CaptureMethodList';
import { PageStrip } from './PageStrip';

interface ReviewFooterProps {
  scan: Scan;
  selectedIndex: number;
  onCapture: (method: CaptureMethod) => void;
  onExtract: () => void;
}

export function ReviewFooter({
  scan: { id: scanId, pages },
  selectedIndex,
  onCapture,
  onExtract,
}: ReviewFooterProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const isLandscape = useIsPhoneLandscape();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const pageCount = pages.length;

  function movePage(fromIndex: number, toIndex: number): void {
    dispatch(pageMoved({ scanId, fromIndex, toIndex }));
    dispatch(pageSelected({ scanId, index: toIndex }));
    device.playHaptic('impact');
    AccessibilityInfo.announceForAccessibility(
      t('scan.review.pageMoved', { pageNumber: toIndex + 1, pageCount }),
    );
  }

  return (
    <View style={[styles.footer, isLandscape && styles.landscapeFooter]}>
      <View style={isLandscape && styles.landscapeStrip}>
        <PageStrip
          pages={pages}
          selectedIndex={selectedIndex}
          onSelect={index => dispatch(pageSelected({ scanId, index }))}
          onMove={movePage}
          onDelete={(page, index) => dispatch(deletePage(scanId, page, index))}
          onAdd={() => setIsAddSheetOpen(true)}
        />
        {pageCount > 1 && !isLandscape && (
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
  landscapeFooter: { flexDirection: 'row', alignItems: 'center' },
  landscapeStrip: { flex: 1 },
  hint: { paddingHorizontal: spacing.xs },
});
