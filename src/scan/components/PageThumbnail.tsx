import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import {
  BAR_MAX_FONT_SCALE,
  createStyleHook,
  fixedColors,
  radius,
  spacing,
  tones,
  usePalette,
} from '../../theme';
import { getImageUri } from '../pageImages';
import type { ScanPage } from '../scan';

/** Includes the selection outline. */
export const THUMBNAIL_SIZE = { width: 76, height: 98 };
export const PAGE_RADIUS = 8;
const OUTLINE_WIDTH = 2;
const BADGE_SIZE = 22;

const STATUS_BADGES = {
  pending: null,
  done: { icon: Check, ...tones.primary },
  empty: { icon: Minus, ...tones.tertiary },
  failed: { icon: TriangleAlert, ...tones.error },
};

interface PageThumbnailProps {
  page: ScanPage;
  pageNumber: number;
  isSelected: boolean;
  /** False for a page outside the viewport, which releases its bitmap. */
  hasImage?: boolean;
}

export function PageThumbnail({
  page,
  pageNumber,
  isSelected,
  hasImage = true,
}: PageThumbnailProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { fileSystem } = useServices();
  const statusBadge = STATUS_BADGES[page.status];
  return (
    <View style={[styles.outline, isSelected && styles.selectedOutline]}>
      <View style={styles.paper}>
        {hasImage && (
          <Image
            source={{ uri: getImageUri(fileSystem, page) }}
            resizeMethod="resize"
            style={styles.image}
          />
        )}
        <View
          style={[
            styles.badge,
            styles.number,
            isSelected && styles.selectedNumber,
          ]}
        >
          <Text
            variant="labelStrong"
            color={isSelected ? 'onPrimary' : 'onSurface'}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {pageNumber}
          </Text>
        </View>
        {statusBadge && (
          <View
            style={[
              styles.badge,
              styles.status,
              { backgroundColor: palette[statusBadge.background] },
            ]}
          >
            <Icon
              source={statusBadge.icon}
              color={statusBadge.foreground}
              size={14}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  outline: {
    ...THUMBNAIL_SIZE,
    padding: OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radius.chip,
    borderColor: 'transparent',
  },
  selectedOutline: { borderColor: palette.primary },
  paper: {
    flex: 1,
    borderRadius: PAGE_RADIUS,
    backgroundColor: fixedColors.paper,
    boxShadow: `0 1px 4px ${fixedColors.shadow}`,
  },
  image: { flex: 1, borderRadius: PAGE_RADIUS },
  badge: {
    position: 'absolute',
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
  number: {
    left: spacing.xs,
    bottom: spacing.xs,
    backgroundColor: palette.surfaceContainer,
  },
  selectedNumber: { backgroundColor: palette.primary },
  status: { top: spacing.xs, right: spacing.xs },
}));
