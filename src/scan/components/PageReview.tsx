import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { createStyleHook, fixedColors, radius, spacing } from '../../theme';
import { deletePage } from '../editScan';
import { getImageUri } from '../pageImages';
import type { CaptureMethod, Scan } from '../scan';
import { pageMoved } from '../scanSlice';
import { CaptureMethodList } from './CaptureMethodList';
import { PagePreview } from './PagePreview';
import { PageStrip } from './PageStrip';
import { useIsPhoneLandscape } from './useIsPhoneLandscape';

const MIN_PREVIEW_HEIGHT = 140;

interface PageReviewProps {
  scan: Scan;
  initialIndex: number;
  onCapture: (method: CaptureMethod) => void;
}

export function PageReview({
  scan: { id: scanId, pages },
  initialIndex,
  onCapture,
}: PageReviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { device, fileSystem } = useServices();
  const isLandscape = useIsPhoneLandscape();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const selectedIndex = Math.min(requestedIndex, pages.length - 1);
  const selectedPage = pages[selectedIndex];

  function movePage(fromIndex: number, toIndex: number): void {
    dispatch(pageMoved({ scanId, fromIndex, toIndex }));
    setRequestedIndex(toIndex);
    device.playHaptic('impact');
    AccessibilityInfo.announceForAccessibility(
      t('scan.review.pageMoved', {
        pageNumber: toIndex + 1,
        pageCount: pages.length,
      }),
    );
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.review,
        isLandscape && styles.landscapeReview,
      ]}
    >
      {selectedPage && (
        <View style={[styles.preview, isLandscape && styles.landscapePreview]}>
          <PagePreview
            key={selectedPage.id}
            imageUri={getImageUri(fileSystem, selectedPage)}
            pageNumber={selectedIndex + 1}
          />
          <IconButton
            icon={Trash}
            color="error"
            label={t('scan.review.deletePage', {
              pageNumber: selectedIndex + 1,
            })}
            onPress={() =>
              dispatch(deletePage(scanId, selectedPage, selectedIndex))
            }
            style={styles.deleteButton}
          />
        </View>
      )}
      <View style={isLandscape && styles.landscapeStrip}>
        <PageStrip
          pages={pages}
          selectedIndex={selectedIndex}
          onSelect={setRequestedIndex}
          onMove={movePage}
          onDelete={(page, index) => dispatch(deletePage(scanId, page, index))}
          onAdd={() => setIsAddSheetOpen(true)}
        />
        <Text variant="secondary" color="onSurfaceVariant" style={styles.hint}>
          {t(
            pages.length > 1
              ? 'scan.review.reorderHint'
              : 'scan.review.addHint',
          )}
        </Text>
      </View>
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
    </ScrollView>
  );
}

const useStyles = createStyleHook(palette => ({
  review: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.sm },
  landscapeReview: { flexDirection: 'row' },
  preview: {
    flexGrow: 1,
    minHeight: MIN_PREVIEW_HEIGHT,
    marginHorizontal: spacing.gutter,
    borderRadius: radius.largeCard,
    backgroundColor: palette.surfaceContainer,
  },
  landscapePreview: { marginEnd: 0 },
  landscapeStrip: { width: '58%' },
  deleteButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    backgroundColor: palette.surface,
    boxShadow: `0 1px 4px ${fixedColors.shadow}`,
  },
  hint: { paddingHorizontal: spacing.xl },
}));
