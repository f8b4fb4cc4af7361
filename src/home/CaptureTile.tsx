import Mic from 'lucide-react-native/icons/mic';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { openCapture, type CaptureKind } from '../drafts/openCapture';
import { useQuotaLabels } from '../drafts/useQuotaLabels';
import { useAppDispatch } from '../store/hooks';
import {
  radius,
  size,
  spacing,
  toStateLayerColor,
  tones,
  usePalette,
} from '../theme';
import { CaptureArtwork } from './CaptureArtwork';

const APPEARANCE = {
  record: { icon: Mic, ...tones.filled },
  scan: { icon: ScanText, ...tones.secondary },
};

interface CaptureTileProps {
  kind: CaptureKind;
  /** Half width, to leave room for drafts and recent notes. */
  isCompact: boolean;
}

export function CaptureTile({ kind, isCompact }: CaptureTileProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const quotaLabel = useQuotaLabels()?.[kind];
  const { icon, background, foreground } = APPEARANCE[kind];
  const title = t(`home.${kind}.title`);
  const description = t(
    `home.${kind}.${isCompact ? 'shortDescription' : 'description'}`,
  );

  return (
    <Touchable
      accessibilityLabel={title}
      aria-valuetext={quotaLabel}
      accessibilityHint={description}
      onPress={() => void dispatch(openCapture(kind))}
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        { backgroundColor: palette[background] },
      ]}
    >
      <View style={styles.row}>
        <View
          style={[
            styles.icon,
            { backgroundColor: toStateLayerColor(palette[foreground]) },
          ]}
        >
          <Icon source={icon} color={foreground} size={30} />
        </View>
        {!isCompact && (
          <CaptureArtwork kind={kind} color={palette[foreground]} />
        )}
      </View>
      <View style={styles.labels}>
        <View style={styles.row}>
          <Text
            variant={isCompact ? 'largeTitle' : 'headline'}
            color={foreground}
          >
            {title}
          </Text>
          {!isCompact && quotaLabel !== undefined && (
            <Badge label={quotaLabel} tone="surface" />
          )}
        </View>
        <Text variant={isCompact ? 'secondary' : 'body'} color={foreground}>
          {isCompact ? (quotaLabel ?? description) : description}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radius.largeCard,
  },
  compactTile: { flexBasis: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  icon: {
    width: size.primaryButton,
    height: size.primaryButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  labels: { gap: spacing.xs },
});
