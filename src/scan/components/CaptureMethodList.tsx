import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../store/hooks';
import { selectIsPro } from '../../subscription/entitlementSlice';
import { createStyleHook, radius, spacing } from '../../theme';
import { CAPTURE_METHODS, type CaptureMethod } from '../scan';

const METHOD_ICONS = { document: ScanLine, photo: Camera, import: Images };
const MIN_REGULAR_WINDOW_HEIGHT = 700;
/** At font scale 1. In a narrower window, the labels need the icon's space. */
const MIN_WINDOW_WIDTH_FOR_ICON = 260;

interface CaptureMethodListProps {
  onSelect: (method: CaptureMethod) => void;
}

export function CaptureMethodList({
  onSelect,
}: CaptureMethodListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPro = useAppSelector(selectIsPro);
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = height < MIN_REGULAR_WINDOW_HEIGHT;
  const hasIcon = width >= MIN_WINDOW_WIDTH_FOR_ICON * fontScale;

  return CAPTURE_METHODS.map(method => {
    const title = t(`scan.methods.${method}.title`);
    const subtitle = t(`scan.methods.${method}.subtitle`);
    const usesCamera = method !== 'import';
    const isLocked = usesCamera && !isPro;
    return (
      <Touchable
        key={method}
        accessibilityLabel={isLocked ? `${title}, ${t('common.pro')}` : title}
        accessibilityHint={subtitle}
        onPress={() => onSelect(method)}
        style={[styles.row, isCompact && styles.compactRow]}
      >
        {hasIcon && (
          <IconTile
            icon={METHOD_ICONS[method]}
            tone={usesCamera ? 'secondary' : 'tertiary'}
            variant={isCompact ? 'medium' : 'large'}
          />
        )}
        <View style={styles.labels}>
          <Text variant="title">{title}</Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </Text>
        </View>
        {isLocked ? (
          <Badge label={t('common.pro')} icon={Lock} tone="tertiary" />
        ) : (
          <Icon source={ChevronRight} color="onSurfaceVariant" size={20} />
        )}
      </Touchable>
    );
  });
}

const useStyles = createStyleHook(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  compactRow: { gap: spacing.md, paddingVertical: spacing.md },
  labels: { flex: 1 },
}));
