import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { createStyleHook, motion, size, spacing } from '../../theme';
import type { Scan } from '../scan';
import { pageMoved } from '../scanSlice';
import { PageButton } from './PageButton';
import { PAGE_RADIUS, THUMBNAIL_SIZE } from './PageThumbnail';

const COLUMN_GAP = 2;
const COLUMN_WIDTH = THUMBNAIL_SIZE.width + COLUMN_GAP;
/** The number of thumbnails beyond each edge of the window that keep their image. */
const OVERSCAN_COUNT = 3;

interface PageStripProps {
  scan: Scan;
  selectedIndex: number;
  onAdd: () => void;
}

export function PageStrip({
  scan: { id: scanId, pages },
  selectedIndex,
  onAdd,
}: PageStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const visibleCount = Math.ceil(useWindowDimensions().width / COLUMN_WIDTH);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const pageCount = pages.length;

  // Stable, so that a selection or a scroll renders only the buttons that change.
  const movePage = useCallback(
    (fromIndex: number, toIndex: number) => {
      dispatch(pageMoved({ scanId, fromIndex, toIndex }));
      device.playHaptic('impact');
      AccessibilityInfo.announceForAccessibility(
        t('scan.review.pageMoved', { pageNumber: toIndex + 1, pageCount }),
      );
    },
    [device, dispatch, pageCount, scanId, t],
  );

  function scrollToSelectedPage(): void {
    const x = Math.max(0, selectedIndex - 1) * COLUMN_WIDTH;
    scrollViewRef.current?.scrollTo({ x, animated: false });
    scrollViewRef.current?.flashScrollIndicators();
  }

  return (
    <View style={styles.strip}>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        persistentScrollbar
        onContentSizeChange={scrollToSelectedPage}
        onScroll={({ nativeEvent }) =>
          setFirstVisibleIndex(
            Math.floor(nativeEvent.contentOffset.x / COLUMN_WIDTH),
          )
        }
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <Sortable.Grid
          data={pages}
          rows={1}
          rowHeight={THUMBNAIL_SIZE.height}
          columnGap={COLUMN_GAP}
          overDrag="horizontal"
          scrollableRef={scrollViewRef}
          autoScrollDirection="horizontal"
          autoScrollActivationOffset={size.touchTarget}
          autoScrollMaxOverscroll={0}
          activationAnimationDuration={motion.shortMs}
          dropAnimationDuration={motion.mediumMs}
          inactiveItemOpacity={1}
          onDragStart={() => device.playHaptic('impact')}
          onDragEnd={({ fromIndex, toIndex }) => movePage(fromIndex, toIndex)}
          renderItem={({ item, index }) => (
            <PageButton
              scanId={scanId}
              page={item}
              index={index}
              isLast={index === pageCount - 1}
              isSelected={index === selectedIndex}
              hasImage={
                index >= firstVisibleIndex - OVERSCAN_COUNT &&
                index < firstVisibleIndex + visibleCount + OVERSCAN_COUNT
              }
              onMove={movePage}
            />
          )}
        />
      </Animated.ScrollView>
      <IconButton
        icon={Plus}
        color="primary"
        label={t('scan.review.addPages')}
        onPress={onAdd}
        style={styles.addButton}
      />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    // The thumbnails scroll to the edge of the screen.
    marginStart: -spacing.gutter,
  },
  scrollView: { flexGrow: 0 },
  content: {
    paddingStart: spacing.gutter,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.sm,
  },
  addButton: {
    height: THUMBNAIL_SIZE.height - spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: PAGE_RADIUS,
    borderColor: palette.outline,
  },
}));
