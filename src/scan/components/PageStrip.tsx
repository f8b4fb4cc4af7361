import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../services/ServicesContext';
import { createStyleHook, motion, size, spacing } from '../../theme';
import type { ScanPage } from '../scan';
import { PageButton, type PageActions } from './PageButton';
import { PAGE_RADIUS, THUMBNAIL_SIZE } from './PageThumbnail';

const COLUMN_GAP = 2;
const COLUMN_WIDTH = THUMBNAIL_SIZE.width + COLUMN_GAP;
/** The number of thumbnails beyond each edge of the window that keep their image. */
const OVERSCAN_COUNT = 3;

interface PageStripProps extends PageActions {
  pages: ScanPage[];
  selectedIndex: number;
  onAdd: () => void;
}

export function PageStrip({
  pages,
  selectedIndex,
  onAdd,
  ...actions
}: PageStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { device } = useServices();
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const visibleCount = Math.ceil(useWindowDimensions().width / COLUMN_WIDTH);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);

  function scrollToSelectedPage(): void {
    const x = Math.max(0, selectedIndex - 1) * COLUMN_WIDTH;
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <View style={styles.strip}>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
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
          onDragEnd={({ fromIndex, toIndex }) =>
            actions.onMove(fromIndex, toIndex)
          }
          renderItem={({ item, index }) => (
            <PageButton
              page={item}
              index={index}
              isLast={index === pages.length - 1}
              isSelected={index === selectedIndex}
              hasImage={
                index >= firstVisibleIndex - OVERSCAN_COUNT &&
                index < firstVisibleIndex + visibleCount + OVERSCAN_COUNT
              }
              {...actions}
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
